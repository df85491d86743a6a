import { MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '@tallygrove/core/dates/calendarDate';
import { type KeyboardEvent, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../theme/ThemeContext';
import { FONT_FAMILIES } from '../theme/tokens';
import { Button } from './Button';
import type { DatePickerProps } from './datePickerProps';
import { useFieldStyles } from './Field';
import { Sheet } from './Sheet';

export function DatePicker({
  title,
  value,
  isOpen,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (!inputRef.current?.reportValidity()) return;
    onClose();
    onSelect(inputRef.current.value);
  }

  function confirmOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    // The focus returns to the opening button, which the same keystroke would press.
    event.preventDefault();
    confirmDate();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('shared.done')} onPress={confirmDate} />}
    >
      <View style={fieldStyles.frame}>
        <input
          ref={inputRef}
          type="date"
          required
          aria-label={title}
          defaultValue={value}
          min={MIN_CALENDAR_DATE}
          max={MAX_CALENDAR_DATE}
          onKeyDown={confirmOnEnter}
          style={{
            flex: 1,
            height: 50,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.text,
            fontFamily: FONT_FAMILIES.body,
            fontSize: 16,
          }}
        />
      </View>
    </Sheet>
  );
}
