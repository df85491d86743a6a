import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Expense } from '../api/expenseSchemas.ts';
import { toLocalDate } from '../dates/calendarDate.ts';
import type { Transfer } from './repaymentTypes.ts';
import { getPaymentTransfer, hasSameParties } from './transfers.ts';

const DUPLICATE_WINDOW_DAYS = 3;

export interface PaymentDraft extends Transfer {
  date: string;
  /** Set when editing, so that a payment is not its own duplicate. */
  id?: string;
}

/**
 * Returns the latest recorded, pending or confirmed payment with the parties and amount of `draft`,
 * dated at most DUPLICATE_WINDOW_DAYS from it.
 */
export function findDuplicatePayment(
  expenses: readonly Expense[],
  currency: string,
  draft: PaymentDraft,
): Expense | undefined {
  const draftDate = toLocalDate(draft.date);
  return expenses
    .filter(
      (expense) =>
        expense.kind === 'payment' &&
        expense.id !== draft.id &&
        expense.deletedAt === null &&
        expense.paymentStatus !== 'failed' &&
        expense.currency === currency &&
        expense.amountMinor === draft.amountMinor &&
        hasSameParties(getPaymentTransfer(expense), draft) &&
        Math.abs(differenceInCalendarDays(toLocalDate(expense.date), draftDate)) <=
          DUPLICATE_WINDOW_DAYS,
    )
    .pop();
}
