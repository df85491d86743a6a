import type { Expense } from '../api/expenseSchemas.ts';

/** True for non-deleted expenses, IOUs, and recorded or confirmed payments. */
export function affectsBalances({
  deletedAt,
  paymentStatus,
}: Pick<Expense, 'deletedAt' | 'paymentStatus'>): boolean {
  return deletedAt === null && paymentStatus !== 'pending' && paymentStatus !== 'failed';
}

/** True for the entries that totals, charts and budgets count: no IOUs and no payments. */
export function isSpending({ kind, deletedAt }: Pick<Expense, 'kind' | 'deletedAt'>): boolean {
  return kind === 'expense' && deletedAt === null;
}

/** The content of a payment made through a hosted checkout is fixed by that checkout. */
export function isEditable({ paymentStatus }: Pick<Expense, 'paymentStatus'>): boolean {
  return paymentStatus === null || paymentStatus === 'recorded';
}

/** A pending payment can still be confirmed by the provider, so it is cancelled, not deleted. */
export function isDeletable({ paymentStatus }: Pick<Expense, 'paymentStatus'>): boolean {
  return paymentStatus !== 'pending';
}
