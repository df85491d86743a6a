import type {
  CreateSettlementRequest,
  Expense,
  ExpenseContent,
} from '@tallygrove/core/api/expenseSchemas';
import { isEditable } from '@tallygrove/core/expenses/expenseStatus';
import type { Mutation } from '@tallygrove/core/sync/mutations';
import type { SignedInParams } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { isRefused, type QueueEntry } from '../../sync/queueEntry';
import {
  buildNewPaymentValues,
  type PaymentFormValues,
  toPaymentFormValues,
} from './paymentFormValues';

/** The payment that the form writes. */
export interface PaymentTarget {
  paymentId: string;
  initialValues: PaymentFormValues;
  /** For an edit, the payment as it was when the form opened. */
  openedPayment?: Expense;
  /** The refused queue entry that the form corrects. */
  queueEntryId?: string;
  /** All payments of that entry, when it is a settlement. */
  settlementPayments?: CreateSettlementRequest['payments'];
}

function findEditTarget(
  view: GroupView,
  paymentId: string,
  content?: ExpenseContent,
): PaymentTarget | undefined {
  const payment = view.expenses.find(({ id }) => id === paymentId);
  if (payment?.kind !== 'payment' || payment.deletedAt || !isEditable(payment)) return undefined;
  return {
    paymentId,
    openedPayment: payment,
    initialValues: toPaymentFormValues(content ?? payment),
  };
}

function findMutationTarget(view: GroupView, mutation: Mutation): PaymentTarget | undefined {
  if (mutation.type === 'updateExpense') return findEditTarget(view, mutation.id, mutation.content);
  if (mutation.type !== 'createExpense' && mutation.type !== 'createSettlement') return undefined;

  const payments = mutation.type === 'createSettlement' ? mutation.payments : [mutation];
  const payment = payments.find(({ groupId }) => groupId === view.group.id);
  if (payment?.content.kind !== 'payment') return undefined;
  return {
    paymentId: payment.id,
    initialValues: toPaymentFormValues(payment.content),
    settlementPayments: mutation.type === 'createSettlement' ? payments : undefined,
  };
}

/** Returns undefined when `params` name a payment or a queue entry that cannot be edited. */
export function findPaymentTarget(
  view: GroupView,
  queueEntries: QueueEntry[],
  params: SignedInParams['PaymentForm'],
  newPaymentId: string,
): PaymentTarget | undefined {
  const { queueEntryId, expenseId } = params;
  if (queueEntryId) {
    const entry = queueEntries.filter(isRefused).find(({ id }) => id === queueEntryId);
    const target = entry && findMutationTarget(view, entry.mutation);
    return target && { ...target, queueEntryId };
  }
  if (expenseId) return findEditTarget(view, expenseId);
  return { paymentId: newPaymentId, initialValues: buildNewPaymentValues(view, params) };
}
