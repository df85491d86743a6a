import { sumBy } from '../money/sumBy.ts';
import type { CategoryTotal } from '../totals/calculateTotals.ts';

export interface CategorySlice extends CategoryTotal {
  /** Of the sum of the positive categories. Zero when refunds equal or exceed the expenses. */
  fraction: number;
}

export function listCategorySlices(categories: readonly CategoryTotal[]): CategorySlice[] {
  const positiveTotalMinor = sumBy(categories, ({ spentMinor }) => Math.max(0, spentMinor));
  return categories.map((category) => ({
    ...category,
    fraction: category.spentMinor > 0 ? category.spentMinor / positiveTotalMinor : 0,
  }));
}
