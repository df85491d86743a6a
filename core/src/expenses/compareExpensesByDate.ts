import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';

type SortKey = Pick<Expense, 'date' | 'createdAt' | 'groupId' | 'creationSequence'>;

/** A total order, oldest first. Rows that one transaction created have equal `createdAt`. */
export function compareExpensesByDate(left: SortKey, right: SortKey): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.createdAt, right.createdAt) ||
    compareStrings(left.groupId, right.groupId) ||
    left.creationSequence - right.creationSequence
  );
}
