import type { Expense, ExpenseContent } from '../api/expenseSchemas.ts';

type ExpenseIdentity = Pick<
  Expense,
  'id' | 'groupId' | 'createdBy' | 'createdAt' | 'creationSequence'
>;

/** Builds version 1 of an expense, both for the server's row and for the device's pending copy. */
export function buildExpense(
  { id, groupId, createdBy, createdAt, creationSequence }: ExpenseIdentity,
  content: ExpenseContent,
): Expense {
  return {
    id,
    groupId,
    createdBy,
    createdAt,
    creationSequence,
    ...content,
    paymentStatus: content.kind === 'payment' ? 'recorded' : null,
    seriesId: null,
    version: 1,
    updatedAt: createdAt,
    deletedAt: null,
  };
}
