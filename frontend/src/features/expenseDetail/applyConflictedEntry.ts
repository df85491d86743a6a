import { isVersionedMutation } from '@tallygrove/core/sync/mutations';
import type { Session } from '../../session/openSession';
import type { QueueEntry } from '../../sync/queueEntry';
import { getCurrentExpense, restoreExpense } from './expenseCommands';

/** Queues a conflicted write again on the current version. An edit of a deleted expense restores it first. */
export async function applyConflictedEntry(
  session: Session,
  { id: entryId, mutation }: QueueEntry,
): Promise<void> {
  if (!isVersionedMutation(mutation))
    throw new Error(`mutation type (${mutation.type}) has no baseVersion`);
  if (mutation.type === 'updateExpense') await restoreExpense(session, mutation.id);
  const { version } = getCurrentExpense(session, mutation.id).expense;
  await session.engine.retryEntry(entryId, { ...mutation, baseVersion: version });
}
