import type { ApiClient } from '../api/createApiClient';
import { ApiError } from '../api/errors';
import type { PullChanges } from './createChangePuller';
import type { LocalReplica } from './createLocalReplica';
import { offerLostWrites } from './offerLostWrites';
import type { QueueEntry } from './queueEntry';
import { rebaseSuccessors } from './rebaseMutation';
import { sendEntry } from './sendEntry';
import { StorageError } from './StorageError';

function findPendingEntry({ store }: LocalReplica): QueueEntry | undefined {
  return store.getState().queue.entries.find(({ status }) => status === 'pending');
}

async function pushPendingEntries(api: ApiClient, replica: LocalReplica): Promise<void> {
  for (let entry = findPendingEntry(replica); entry; entry = findPendingEntry(replica)) {
    const answered = await sendEntry(api, entry);
    await replica.updateQueue(async (queue, entries) => {
      // Successors first: if the app stops in between, `entry` is sent again and repeats this step.
      for (const successor of rebaseSuccessors(entries, answered)) await queue.write(successor);
      await queue.write(answered);
    });
  }
}

async function pullIntoReplica(pullChanges: PullChanges, replica: LocalReplica): Promise<void> {
  const cached = replica.store.getState().confirmed;
  const pulled = await pullChanges(cached);
  if (cached.epoch !== null && cached.epoch !== pulled.epoch)
    await offerLostWrites(replica, pulled);
  await replica.saveConfirmedState(pulled);
}

/** Sends the pending entries in order, then fetches changes. The caller holds the sync lock. */
export async function runSyncCycle(
  api: ApiClient,
  pullChanges: PullChanges,
  replica: LocalReplica,
): Promise<void> {
  await replica.reload();
  try {
    await pushPendingEntries(api, replica);
  } catch (error) {
    // A 429, a 5xx or a full device delays the later writes, but not other members' changes.
    if (error instanceof ApiError || error instanceof StorageError)
      await pullIntoReplica(pullChanges, replica);
    throw error;
  }
  await pullIntoReplica(pullChanges, replica);
}
