import { sumBy } from '../money/sumBy.ts';
import type { CsvRow } from './csvImportTypes.ts';

/**
 * Returns the part of the absolute cost that members paid for themselves, which the net amounts do
 * not assign to anyone. It is negative when the net amounts exceed the cost.
 */
export function getUnassignedMinor(row: Pick<CsvRow, 'amountMinor' | 'netAmountsMinor'>): number {
  return (
    Math.abs(row.amountMinor) - sumBy(row.netAmountsMinor, (netMinor) => Math.max(netMinor, 0))
  );
}
