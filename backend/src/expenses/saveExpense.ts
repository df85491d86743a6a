import type { Expense, ExpenseContent, ExpenseRevision } from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertValidChange } from '@tallygrove/core/expenses/assertValidChange';
import { buildExpense } from '@tallygrove/core/expenses/buildExpense';
import { and, eq } from 'drizzle-orm';
import { type GroupWrite, updateGroup } from '../groups/lockGroup.ts';
import { attachReceipt } from '../images/attachReceipt.ts';
import { insertDeferredRows } from '../sync/insertDeferredRows.ts';
import { buildRevisionRow } from './revisions.ts';
import { expenses } from './tables.ts';

function getAbsoluteMinor({ deletedAt, amountMinor }: Expense): number {
  return deletedAt ? 0 : Math.abs(amountMinor);
}

/** Keeps the group's absolute total, and so every balance, within the safe integer range. */
function calculateAbsoluteTotal({ group }: GroupWrite, differenceMinor: number): number {
  const absoluteTotalMinor = group.absoluteTotalMinor + differenceMinor;
  if (!Number.isSafeInteger(absoluteTotalMinor)) {
    throw new DomainError(
      'group_amount_limit',
      "the sum of a group's absolute amounts must be less than 2^53",
    );
  }
  return absoluteTotalMinor;
}

export async function addToAbsoluteTotal(
  write: GroupWrite,
  differenceMinor: number,
): Promise<void> {
  if (differenceMinor === 0) return;
  await updateGroup(write, { absoluteTotalMinor: calculateAbsoluteTotal(write, differenceMinor) });
}

/** Builds version 1 of an expense, created by the write's actor at the write's sequence. */
export function buildNewExpense(
  { group, actor, now }: GroupWrite,
  id: string,
  content: ExpenseContent,
): Expense {
  return buildExpense(
    {
      id,
      groupId: group.id,
      createdBy: actor.id,
      createdAt: now,
      creationSequence: group.changeSequence,
    },
    content,
  );
}

/**
 * Validates a new expense, and adds it with its first revision to the write's deferred rows. Until
 * those are inserted, no query sees the expense or the group's new total.
 */
export async function deferExpenseInsert(
  write: GroupWrite,
  expense: Expense,
  occurrenceIndex: number | null = null,
): Promise<void> {
  const { deferredRows } = write;
  if (deferredRows.newExpense) throw new Error('deferredRows.newExpense must be inserted first');
  assertValidChange(null, expense, write.people);
  const absoluteTotalMinor = calculateAbsoluteTotal(write, getAbsoluteMinor(expense));
  const row = { occurrenceIndex, changeSequence: write.group.changeSequence, ...expense };
  deferredRows.newExpense = { row, absoluteTotalMinor };
  deferredRows.revisions.push(buildRevisionRow(write, expense, 'created'));
  write.group = { ...write.group, absoluteTotalMinor };
  await attachReceipt(write, expense);
}

/** Like `deferExpenseInsert`, for a write that goes on to use the expense or its group. */
export async function insertExpense(
  write: GroupWrite,
  expense: Expense,
  occurrenceIndex?: number,
): Promise<void> {
  await deferExpenseInsert(write, expense, occurrenceIndex);
  await insertDeferredRows(write.db, write.deferredRows);
}

/** Validates `changed` and stores it as the next version of `previous`, with a revision. */
export async function saveExpenseVersion(
  write: GroupWrite,
  previous: Expense,
  changed: Expense,
  action: ExpenseRevision['action'],
): Promise<Expense> {
  const expense = { ...changed, version: previous.version + 1 };
  assertValidChange(previous, expense, write.people);
  await addToAbsoluteTotal(write, getAbsoluteMinor(expense) - getAbsoluteMinor(previous));
  await write.db
    .update(expenses)
    .set({ ...expense, changeSequence: write.group.changeSequence })
    .where(and(eq(expenses.groupId, expense.groupId), eq(expenses.id, expense.id)));
  write.deferredRows.revisions.push(buildRevisionRow(write, expense, action));
  if (expense.receiptUrl !== previous.receiptUrl) await attachReceipt(write, expense);
  return expense;
}
