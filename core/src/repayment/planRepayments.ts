import { createStepBudget } from './partition/stepBudget.ts';
import type { PersonBalance, RepaymentPlan } from './repaymentTypes.ts';
import { searchPlan } from './searchPlan.ts';

/**
 * Returns the shortest plan found for `balances`, largest transfer first. The result does not depend
 * on their order. Throws a RangeError unless they are safe integers that sum to zero.
 */
export function planRepayments(balances: readonly PersonBalance[]): RepaymentPlan {
  return searchPlan(balances, createStepBudget());
}
