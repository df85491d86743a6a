import type { Budget } from '../api/userSchemas.ts';
import { getMonthRange } from '../dates/dateRangePresets.ts';
import { calculateTotals, type TotalsGroup } from '../totals/calculateTotals.ts';

const NEAR_LIMIT_FRACTION = 0.85;

export type BudgetStatus = 'withinLimit' | 'nearLimit' | 'exceeded';

export interface BudgetProgress {
  budget: Budget;
  myShareMinor: number;
  /** Negative when the limit is exceeded. */
  remainingMinor: number;
  /** `myShareMinor` divided by the limit. Not clamped. */
  fraction: number;
  status: BudgetStatus;
}

function getBudgetStatus(fraction: number): BudgetStatus {
  if (fraction > 1) return 'exceeded';
  return fraction >= NEAR_LIMIT_FRACTION ? 'nearLimit' : 'withinLimit';
}

/** Compares each budget with the user's share of its category and currency in `monthKey`. */
export function calculateBudgetProgress(
  budgets: readonly Budget[],
  groups: readonly TotalsGroup[],
  monthKey: string,
): BudgetProgress[] {
  const allTotals = calculateTotals(groups, getMonthRange(monthKey));
  return budgets.map((budget) => {
    const totals = allTotals.find(({ currency }) => currency === budget.currency);
    const category = totals?.categories.find(({ categoryId }) => categoryId === budget.categoryId);
    const myShareMinor = category?.myShareMinor ?? 0;
    const fraction = myShareMinor / budget.monthlyLimitMinor;
    return {
      budget,
      myShareMinor,
      remainingMinor: budget.monthlyLimitMinor - myShareMinor,
      fraction,
      status: getBudgetStatus(fraction),
    };
  });
}
