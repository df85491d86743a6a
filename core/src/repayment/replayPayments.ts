import { applyPayment, type BalanceMap, listOpenBalances, revertPayment } from './balanceMap.ts';
import { FAST_SEARCH_SIZE } from './partition/partitionAmounts.ts';
import { PLAN_STEP_LIMIT, runWithStepLimit, type StepBudget } from './partition/stepBudget.ts';
import { planRepayments } from './planRepayments.ts';
import type { PersonBalance, RepaymentPlan, Transfer } from './repaymentTypes.ts';
import { searchPlan } from './searchPlan.ts';
import { hasSameParties } from './transfers.ts';

const REPLAY_STEP_LIMIT = 6 * PLAN_STEP_LIMIT;
/** The cost of a planner call outside its search: sorting, bounds and the greedy rule. */
const OVERHEAD_STEPS_PER_BALANCE = 600;

function planWithinBudget(balances: readonly PersonBalance[], budget: StepBudget): RepaymentPlan {
  const plan = runWithStepLimit(budget, PLAN_STEP_LIMIT, (planBudget) =>
    searchPlan(balances, planBudget),
  );
  budget.remainingSteps -= balances.length * OVERHEAD_STEPS_PER_BALANCE;
  return plan;
}

/**
 * Reverts the payments that need a replay and returns them. A payment above its sender's debt or its
 * recipient's credit matches no transfer of any plan, so the replay starts after the last such one.
 */
function rewindPayments(balances: BalanceMap, payments: readonly Transfer[]): Transfer[] {
  const revertedPayments: Transfer[] = [];
  for (const payment of [...payments].reverse()) {
    const senderMinor = balances.get(payment.fromPersonId) ?? 0;
    const recipientMinor = balances.get(payment.toPersonId) ?? 0;
    if (senderMinor > 0 || recipientMinor < 0) break;
    revertPayment(balances, payment);
    revertedPayments.push(payment);
  }
  return revertedPayments.reverse();
}

/** A lower bound on a plan's length: every debtor pays and every creditor receives at least once. */
function boundTransferCount(openBalances: readonly PersonBalance[]): number {
  const debtorCount = openBalances.filter(({ balanceMinor }) => balanceMinor < 0).length;
  return Math.max(debtorCount, openBalances.length - debtorCount);
}

/** Returns the plan that follows `plan` after `payment`, which `balances` already includes. */
function advancePlan(
  plan: RepaymentPlan,
  payment: Transfer,
  balances: BalanceMap,
  budget: StepBudget,
): RepaymentPlan {
  const openBalances = listOpenBalances(balances);
  const match = plan.transfers.find((transfer) => hasSameParties(transfer, payment));
  if (!match || payment.amountMinor > match.amountMinor)
    return planWithinBudget(openBalances, budget);

  const unpaidMinor = match.amountMinor - payment.amountMinor;
  const transfers = plan.transfers
    .map((transfer) => (transfer === match ? { ...match, amountMinor: unpaidMinor } : transfer))
    .filter(({ amountMinor }) => amountMinor > 0);
  // A shorter plan for the rest, plus the paid transfer, would be shorter than the minimum.
  if (plan.isMinimal && unpaidMinor === 0) return { transfers, isMinimal: true };
  if (transfers.length === boundTransferCount(openBalances)) return { transfers, isMinimal: true };
  if (openBalances.length > FAST_SEARCH_SIZE) return { transfers, isMinimal: false };

  const newPlan = planWithinBudget(openBalances, budget);
  return newPlan.transfers.length < transfers.length
    ? newPlan
    : { transfers, isMinimal: newPlan.isMinimal };
}

/**
 * Plans the balances as they were before `payments`, then applies each payment to its transfer.
 * `currentBalances` includes the payments. A replay that exceeds its step limit is replaced by a new
 * plan for `currentBalances`.
 */
export function replayPayments(
  currentBalances: BalanceMap,
  payments: readonly Transfer[],
): RepaymentPlan {
  const budget = { remainingSteps: REPLAY_STEP_LIMIT };
  const balances = new Map(currentBalances);
  const revertedPayments = rewindPayments(balances, payments);
  let plan = planWithinBudget(listOpenBalances(balances), budget);
  for (const payment of revertedPayments) {
    if (budget.remainingSteps < PLAN_STEP_LIMIT)
      return planRepayments(listOpenBalances(currentBalances));
    applyPayment(balances, payment);
    plan = advancePlan(plan, payment, balances, budget);
  }
  return plan;
}
