import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';
import { affectsBalances } from '../expenses/expenseStatus.ts';
import type { Transfer } from './repaymentTypes.ts';
import { getPaymentTransfer } from './transfers.ts';

/** The point at which an entry began to count in balances. */
interface HistoryPosition {
  timestamp: string;
  index: number;
}

function comparePositions(left: HistoryPosition, right: HistoryPosition): number {
  return compareStrings(left.timestamp, right.timestamp) || left.index - right.index;
}

/**
 * Maps each currency to the payments that follow its last expense or IOU, oldest first. `expenses`
 * is in creation order. An online payment is positioned at its confirmation (`updatedAt`), because
 * the plans that members saw while it was pending did not include it.
 */
export function listTrailingPayments(expenses: readonly Expense[]): Map<string, Transfer[]> {
  const lastDebtPositions = new Map<string, HistoryPosition>();
  const payments: (HistoryPosition & { payment: Expense })[] = [];
  // A running maximum, so that a device's clock cannot override the creation order.
  let timestamp = '';
  expenses.forEach((expense, index) => {
    if (!affectsBalances(expense)) return;
    if (expense.createdAt > timestamp) timestamp = expense.createdAt;
    if (expense.kind !== 'payment') {
      lastDebtPositions.set(expense.currency, { timestamp, index });
    } else if (expense.paymentStatus === 'confirmed' && expense.updatedAt > timestamp) {
      payments.push({ payment: expense, timestamp: expense.updatedAt, index });
    } else {
      payments.push({ payment: expense, timestamp, index });
    }
  });

  const trailingPayments = payments.filter((position) => {
    const lastDebtPosition = lastDebtPositions.get(position.payment.currency);
    return !lastDebtPosition || comparePositions(position, lastDebtPosition) > 0;
  });
  const transfersByCurrency = new Map<string, Transfer[]>();
  for (const { payment } of trailingPayments.sort(comparePositions)) {
    const transfers = transfersByCurrency.get(payment.currency) ?? [];
    transfers.push(getPaymentTransfer(payment));
    transfersByCurrency.set(payment.currency, transfers);
  }
  return transfersByCurrency;
}
