import { compareStrings } from '../compareStrings.ts';
import type { DateRange } from '../dates/calendarDate.ts';
import type { CsvRow } from './csvImportTypes.ts';
import { getUnassignedMinor } from './getUnassignedMinor.ts';

export interface CsvImportSummary {
  rowCount: number;
  /** Rows whose net amounts do not determine who paid the whole cost. */
  inferredPayerRowCount: number;
  dateRange: DateRange;
  /** The currency with the most rows is first. `balancesMinor` follows `memberNames`. */
  balances: { currency: string; balancesMinor: number[] }[];
}

/** Sums each member's column per currency. */
export function sumNetAmounts(rows: readonly CsvRow[]): Map<string, number[]> {
  const sumsByCurrency = new Map<string, number[]>();
  for (const { currency, netAmountsMinor } of rows) {
    const sumsMinor = sumsByCurrency.get(currency);
    sumsByCurrency.set(
      currency,
      netAmountsMinor.map((netMinor, index) => netMinor + (sumsMinor?.[index] ?? 0)),
    );
  }
  return sumsByCurrency;
}

export function summarizeCsvImport(rows: readonly CsvRow[]): CsvImportSummary {
  const rowCountByCurrency = new Map<string, number>();
  const getRowCount = (currency: string): number => rowCountByCurrency.get(currency) ?? 0;
  for (const { currency } of rows) rowCountByCurrency.set(currency, getRowCount(currency) + 1);
  const dates = rows.map(({ date }) => date).sort(compareStrings);

  return {
    rowCount: rows.length,
    inferredPayerRowCount: rows.filter((row) => getUnassignedMinor(row) > 0).length,
    dateRange: { from: dates[0] ?? null, to: dates.at(-1) ?? null },
    balances: [...sumNetAmounts(rows)]
      .map(([currency, balancesMinor]) => ({ currency, balancesMinor }))
      .sort((left, right) => getRowCount(right.currency) - getRowCount(left.currency)),
  };
}
