import type { BudgetKey, SaveBudgetRequest } from '@tallygrove/core/api/budgetSchemas';
import type { Session } from '../../session/openSession';
import { requestAndSync } from '../../session/requestAndSync';

function getBudgetUrl({ currency, categoryId }: BudgetKey): string {
  return `/budgets/${currency}/${categoryId}`;
}

export async function saveBudget(
  session: Session,
  budget: BudgetKey & SaveBudgetRequest,
): Promise<void> {
  const data: SaveBudgetRequest = { monthlyLimitMinor: budget.monthlyLimitMinor };
  await requestAndSync(session, { method: 'PUT', url: getBudgetUrl(budget), data });
}

export async function deleteBudget(session: Session, budget: BudgetKey): Promise<void> {
  await requestAndSync(session, { method: 'DELETE', url: getBudgetUrl(budget) });
}
