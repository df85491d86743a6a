import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatDay } from '../i18n/useFormatDay';
import { Chip } from '../ui/Chip';
import { DatePicker } from '../ui/DatePicker';
import { useSheetState } from '../ui/useSheetState';

export function DateChip({
  value,
  onChange,
}: {
  value: string;
  onChange: (calendarDate: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const picker = useSheetState();
  const formatDay = useFormatDay();
  return (
    <>
      <Chip
        icon={Calendar}
        label={formatDay(value)}
        accessibilityLabel={`${t('shared.date')}: ${formatDay(value)}`}
        onPress={picker.open}
      />
      <DatePicker
        title={t('shared.date')}
        value={value}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onSelect={onChange}
      />
    </>
  );
}
