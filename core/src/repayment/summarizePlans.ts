import type { Expense } from '../api/expenseSchemas.ts';
import { sumBy } from '../money/sumBy.ts';
import { countDirectPayments } from './directDebts.ts';
import type { CurrencyPlan } from './repaymentTypes.ts';

interface PlanSummary {
  transferCount: number;
  /** The payments needed without a plan, in the unsettled currencies. */
  directCount: number;
  isMinimal: boolean;
}

/** Sums a group's plans over its currencies. */
export function summarizePlans(
  expenses: readonly Expense[],
  plans: readonly CurrencyPlan[],
): PlanSummary {
  return {
    transferCount: sumBy(plans, ({ transfers }) => transfers.length),
    directCount: sumBy(plans, ({ currency }) => countDirectPayments(expenses, currency)),
    isMinimal: plans.every(({ isMinimal }) => isMinimal),
  };
}
