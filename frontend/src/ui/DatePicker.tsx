import DateTimePicker from '@react-native-community/datetimepicker';
import {
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
  toCalendarDate,
  toLocalDate,
} from '@tallygrove/core/dates/calendarDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useColors, useThemeName } from '../theme/ThemeContext';
import { Button } from './Button';
import type { DatePickerProps } from './datePickerProps';
import { Sheet } from './Sheet';

const DATE_BOUNDS = {
  minimumDate: toLocalDate(MIN_CALENDAR_DATE),
  maximumDate: toLocalDate(MAX_CALENDAR_DATE),
};

function AndroidDateDialog({ value, onSelect, onClose }: DatePickerProps): ReactNode {
  // The library reopens its dialog, discarding the user's selection, whenever a handler changes.
  const [handlers] = useState(() => ({
    onDismiss: onClose,
    onValueChange(_event: unknown, date: Date): void {
      onClose();
      onSelect(toCalendarDate(date));
    },
  }));
  return (
    <DateTimePicker
      testID="date-picker"
      mode="date"
      value={toLocalDate(value)}
      {...DATE_BOUNDS}
      {...handlers}
    />
  );
}

/** The system's date dialog on Android, and its calendar in a sheet on iOS. */
export function DatePicker(props: DatePickerProps): ReactNode {
  const { title, value, isOpen, onSelect, onClose } = props;
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const themeName = useThemeName();
  if (Platform.OS === 'android') return isOpen && <AndroidDateDialog {...props} />;

  function confirmDate(): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('shared.done')} onPress={confirmDate} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="inline"
        value={toLocalDate(value)}
        {...DATE_BOUNDS}
        locale={i18n.language}
        themeVariant={themeName}
        accentColor={colors.primary}
        onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}
