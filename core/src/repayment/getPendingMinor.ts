import type { Expense } from '../api/expenseSchemas.ts';
import { sumBy } from '../money/sumBy.ts';
import type { TransferParties } from './repaymentTypes.ts';
import { getPaymentTransfer, hasSameParties } from './transfers.ts';

/** Returns the sum of the online payments for a transfer that await the provider's confirmation. */
export function getPendingMinor(
  expenses: readonly Expense[],
  currency: string,
  parties: TransferParties,
): number {
  const pendingPayments = expenses.filter(
    (expense) =>
      expense.paymentStatus === 'pending' &&
      expense.deletedAt === null &&
      expense.currency === currency &&
      hasSameParties(getPaymentTransfer(expense), parties),
  );
  return sumBy(pendingPayments, ({ amountMinor }) => amountMinor);
}
