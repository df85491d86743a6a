import type { DateRange } from '@tallygrove/core/dates/calendarDate';
import type { ReactNode } from 'react';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/layout';
import { DateRangeChip } from './DateRangeChip';

export interface TotalsFilterChipsProps {
  dateRange: DateRange;
  onChangeDateRange: (dateRange: DateRange) => void;
  currencies: string[];
  currency: string | undefined;
  onChangeCurrency: (currency: string) => void;
}

/** The date range, and a chip for each currency when there are several. */
export function TotalsFilterChips({
  dateRange,
  onChangeDateRange,
  currencies,
  currency,
  onChangeCurrency,
}: TotalsFilterChipsProps): ReactNode {
  return (
    <Row wraps style={{ rowGap: 0 }}>
      <DateRangeChip value={dateRange} onChange={onChangeDateRange} />
      {currencies.length > 1 &&
        currencies.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === currency}
            onPress={() => onChangeCurrency(option)}
          />
        ))}
    </Row>
  );
}
