import type {
  CreateExpenseRequest,
  CreateSettlementRequest,
  DeleteExpenseRequest,
  Expense,
  RestoreExpenseRequest,
  UpdateExpenseRequest,
} from '@tallygrove/core/api/expenseSchemas';
import type { MutationResult } from '@tallygrove/core/api/syncSchemas';
import { compareStrings } from '@tallygrove/core/compareStrings';
import { DomainError } from '@tallygrove/core/errors';
import { assertPeopleInGroup } from '@tallygrove/core/expenses/assertValidChange';
import { assertValidContent } from '@tallygrove/core/expenses/assertValidContent';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import {
  applyDeletion,
  applyEdit,
  applyRestoration,
  findVersionConflict,
} from '@tallygrove/core/expenses/expenseTransitions';
import { recordActivity } from '../activity/recordActivity.ts';
import { type GroupWrite, lockGroup } from '../groups/lockGroup.ts';
import { attachReceipt } from '../images/attachReceipt.ts';
import {
  applyEditToSeries,
  resumeSeriesStoppedBy,
  startSeries,
  stopSeries,
} from '../recurring/scheduleSeries.ts';
import { insertDeferredRows } from '../sync/insertDeferredRows.ts';
import type { Write } from '../sync/runWrite.ts';
import { getExpense } from './getExpense.ts';
import { buildRevisionRow } from './revisions.ts';
import { buildNewExpense, deferExpenseInsert, saveExpenseVersion } from './saveExpense.ts';

/** The new version, or the version conflict. */
type VersionedResult = MutationResult | DomainError;

export async function createExpense(
  write: GroupWrite,
  { id, content, timeZone }: CreateExpenseRequest,
): Promise<MutationResult> {
  const seriesId = await startSeries(write, content, timeZone);
  const expense = { ...buildNewExpense(write, id, content), seriesId };
  await deferExpenseInsert(write, expense);
  await recordActivity(
    write,
    content.kind === 'payment' ? 'payment_recorded' : 'expense_added',
    id,
    expense.version,
  );
  return { version: expense.version };
}

/** Records payments in several groups in one transaction. */
export async function createSettlement(
  write: Write,
  userId: string,
  { payments }: CreateSettlementRequest,
): Promise<void> {
  if (payments.some(({ content }) => content.kind !== 'payment')) {
    throw new DomainError('invalid_request', 'each entry of payments must have kind payment');
  }
  for (const payment of payments.toSorted((left, right) =>
    compareStrings(left.groupId, right.groupId),
  )) {
    await createExpense(await lockGroup(write, userId, payment.groupId), {
      ...payment,
      timeZone: 'UTC',
    });
    await insertDeferredRows(write.db, write.deferredRows);
  }
}

/** Stores `changed` as the next version, with its activity event. */
async function saveChange(
  write: GroupWrite,
  previous: Expense,
  changed: Expense,
  action: 'edited' | 'deleted' | 'restored',
): Promise<MutationResult> {
  const { id, version } = await saveExpenseVersion(write, previous, changed, action);
  await recordActivity(write, `expense_${action}`, id, version);
  return { version };
}

export async function updateExpense(
  write: GroupWrite,
  expenseId: string,
  request: UpdateExpenseRequest,
): Promise<VersionedResult> {
  const previous = await getExpense(write.db, write.group.id, expenseId);
  const edited = applyEdit(previous, request.content, write.now);

  const conflict = findVersionConflict(previous, request.baseVersion);
  if (conflict) {
    assertValidContent(edited);
    assertPeopleInGroup(getParticipantIds(edited), write.people);
    write.deferredRows.revisions.push({
      ...buildRevisionRow(write, edited, 'edited'),
      isApplied: false,
    });
    // History can apply this edit later, so its receipt must not be deleted as an unattached upload.
    if (edited.receiptUrl !== previous.receiptUrl) await attachReceipt(write, edited);
    return conflict;
  }

  const seriesId = await applyEditToSeries(write, previous, request);
  return saveChange(write, previous, { ...edited, seriesId }, 'edited');
}

export async function deleteExpense(
  write: GroupWrite,
  expenseId: string,
  request: DeleteExpenseRequest,
): Promise<VersionedResult> {
  const previous = await getExpense(write.db, write.group.id, expenseId);
  const conflict = findVersionConflict(previous, request.baseVersion);
  if (conflict) return conflict;

  if (previous.seriesId && request.seriesScope === 'future')
    await stopSeries(write, previous.seriesId, expenseId);
  return saveChange(write, previous, applyDeletion(previous, write.now), 'deleted');
}

export async function restoreExpense(
  write: GroupWrite,
  expenseId: string,
  request: RestoreExpenseRequest,
): Promise<VersionedResult> {
  const previous = await getExpense(write.db, write.group.id, expenseId);
  const conflict = findVersionConflict(previous, request.baseVersion);
  if (conflict) return conflict;

  await resumeSeriesStoppedBy(write, previous);
  return saveChange(write, previous, applyRestoration(previous, write.now), 'restored');
}
