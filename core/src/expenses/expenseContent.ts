import { dequal } from 'dequal';
import type { ExpenseContent } from '../api/expenseSchemas.ts';
import type { PaymentMethod } from './expenseEnums.ts';

/** Values of the content fields that most entries leave unset. */
export const EXPENSE_CONTENT_DEFAULTS = {
  categoryId: 'other',
  recurrence: 'none',
  notes: '',
  receiptUrl: null,
  items: [],
  convertedFrom: null,
  paymentMethod: null,
} satisfies Partial<ExpenseContent>;

/** Copies the editable fields of an expense, without its identity, version and timestamps. */
export function getExpenseContent(expense: ExpenseContent): ExpenseContent {
  return {
    kind: expense.kind,
    description: expense.description,
    amountMinor: expense.amountMinor,
    currency: expense.currency,
    date: expense.date,
    categoryId: expense.categoryId,
    payers: expense.payers,
    splitMode: expense.splitMode,
    shares: expense.shares,
    recurrence: expense.recurrence,
    notes: expense.notes,
    receiptUrl: expense.receiptUrl,
    items: expense.items,
    convertedFrom: expense.convertedFrom,
    paymentMethod: expense.paymentMethod,
  };
}

export function hasSameContent(left: ExpenseContent, right: ExpenseContent): boolean {
  return dequal(getExpenseContent(left), getExpenseContent(right));
}

/** Returns the ids of everyone who pays, owes or is assigned a receipt item. */
export function getParticipantIds({ payers, shares, items }: ExpenseContent): Set<string> {
  return new Set([
    ...payers.map(({ personId }) => personId),
    ...shares.map(({ personId }) => personId),
    ...items.flatMap(({ personIds }) => personIds),
  ]);
}

interface TransferInput {
  kind: 'iou' | 'payment';
  /** The lender of an IOU, or the sender of a payment. */
  fromPersonId: string;
  toPersonId: string;
  amountMinor: number;
  currency: string;
  date: string;
  description?: string;
  notes?: string;
  paymentMethod?: PaymentMethod;
}

/** Builds an IOU or a payment: one payer, and one other person who owes the full amount. */
export function buildTransferContent(input: TransferInput): ExpenseContent {
  const { kind, amountMinor } = input;
  return {
    ...EXPENSE_CONTENT_DEFAULTS,
    kind,
    description: input.description ?? '',
    notes: input.notes ?? '',
    amountMinor,
    currency: input.currency,
    date: input.date,
    payers: [{ personId: input.fromPersonId, amountMinor }],
    splitMode: 'exact',
    shares: [{ personId: input.toPersonId, value: amountMinor, owedMinor: amountMinor }],
    paymentMethod: kind === 'payment' ? (input.paymentMethod ?? 'cash') : null,
  };
}
