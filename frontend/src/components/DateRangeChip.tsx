import { type DateRange, getToday } from '@tallygrove/core/dates/calendarDate';
import { listDateRangePresets } from '@tallygrove/core/dates/dateRangePresets';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { useFormatters } from '../i18n/useFormatters';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { useSheetState } from '../ui/useSheetState';
import { DateRangeFields, type DateRangeProps } from './DateRangeFields';

export function useDateRangeLabel(range: DateRange): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { from, to } = range;
  const preset = listDateRangePresets(getToday()).find((candidate) =>
    shallow(candidate.range, range),
  );
  if (preset) return t(`shared.dateRange.${preset.name}`);
  if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
  if (from) return t('shared.dateRange.since', { date: formatDate(from) });
  return to ? t('shared.dateRange.until', { date: formatDate(to) }) : t('shared.dateRange.all');
}

/** A filter chip that opens the date range in a sheet. */
export function DateRangeChip({ value, onChange }: DateRangeProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();
  const label = useDateRangeLabel(value);
  const title = t('shared.dateRange.label');
  return (
    <>
      <Chip
        icon={CalendarRange}
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={value.from !== null || value.to !== null}
        onPress={sheet.open}
      />
      <Sheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button label={t('shared.done')} onPress={sheet.close} />}
      >
        <DateRangeFields value={value} onChange={onChange} />
      </Sheet>
    </>
  );
}
