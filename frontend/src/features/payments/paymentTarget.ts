import type {
  CreateSettlementRequest,
  Expense,
  ExpenseContent,
} from '@tallygrove/core/api/expenseSchemas';
import { assertValidChange } from '@tallygrove/core/expenses/assertValidChange';
import { buildExpense } from '@tallygrove/core/expenses/buildExpense';
import { isEditable } from '@tallygrove/core/expenses/expenseStatus';
import type { Mutation } from '@tallygrove/core/sync/mutations';
import { getDeviceTimeZone } from '../../i18n/deviceLocale';
import type { SignedInParams } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { getBaseVersion } from '../../store/getBaseVersion';
import type { SyncEngine } from '../../sync/openSyncEngine';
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

function buildMutation(view: GroupView, target: PaymentTarget, content: ExpenseContent): Mutation {
  const { paymentId: id, openedPayment, settlementPayments } = target;
  const request = { id, groupId: view.group.id, content, timeZone: getDeviceTimeZone() };
  if (openedPayment) {
    const currentPayment = view.expenses.find((expense) => expense.id === id);
    const baseVersion = getBaseVersion(openedPayment, currentPayment);
    return { ...request, type: 'updateExpense', baseVersion, seriesScope: 'single' };
  }
  if (settlementPayments) {
    const payments = settlementPayments.map((payment) =>
      payment.id === id ? { ...payment, content } : payment,
    );
    return { type: 'createSettlement', payments };
  }
  return { ...request, type: 'createExpense' };
}

/** Validates `content` and queues it as the target's next state. */
export async function savePayment(
  engine: SyncEngine,
  view: GroupView,
  target: PaymentTarget,
  content: ExpenseContent,
): Promise<void> {
  const identity = {
    id: target.paymentId,
    groupId: view.group.id,
    createdBy: view.me.id,
    createdAt: new Date().toISOString(),
    creationSequence: 0,
  };
  assertValidChange(target.openedPayment ?? null, buildExpense(identity, content), view.people);

  const mutation = buildMutation(view, target, content);
  if (target.queueEntryId) await engine.retryEntry(target.queueEntryId, mutation);
  else await engine.enqueueMutation(mutation);
}
