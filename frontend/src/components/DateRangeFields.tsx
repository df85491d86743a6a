import { type DateRange, getToday } from '@tallygrove/core/dates/calendarDate';
import { listDateRangePresets } from '@tallygrove/core/dates/dateRangePresets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';
import { useFormatters } from '../i18n/useFormatters';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/layout';
import { DateField } from './DateField';

export interface DateRangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function BoundField({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Column style={{ flexGrow: 1, flexBasis: 150 }}>
      <DateField
        label={label}
        value={value}
        valueText={value ? formatDate(value) : t('shared.dateRange.any')}
        onChange={onChange}
      />
    </Column>
  );
}

/** Presets and two date fields. Choosing a bound beyond the other one clears the other. */
export function DateRangeFields({ value, onChange }: DateRangeProps): ReactNode {
  const { t } = useTranslation();
  const { from, to } = value;
  return (
    <Column gap="md">
      <Row wraps role="radiogroup" aria-label={t('shared.dateRange.label')} style={{ rowGap: 0 }}>
        {listDateRangePresets(getToday()).map(({ name, range }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`shared.dateRange.${name}`)}
            isSelected={shallow(range, value)}
            onPress={() => onChange(range)}
          />
        ))}
      </Row>
      <Row wraps align="flex-start">
        <BoundField
          label={t('shared.dateRange.from')}
          value={from}
          onChange={(date) => onChange({ from: date, to: to && to >= date ? to : null })}
        />
        <BoundField
          label={t('shared.dateRange.to')}
          value={to}
          onChange={(date) => onChange({ from: from && from <= date ? from : null, to: date })}
        />
      </Row>
    </Column>
  );
}
