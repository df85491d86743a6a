import type { ApiClient } from '../api/createApiClient';
import { ApiError } from '../api/errors';
import type { LocalReplica } from './createLocalReplica';
import { offerLostWrites } from './offerLostWrites';
import { pullChanges } from './pullChanges';
import type { QueueEntry } from './queueEntry';
import { rebaseSuccessors } from './rebaseMutation';
import { sendEntry } from './sendEntry';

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

async function pullIntoReplica(api: ApiClient, replica: LocalReplica): Promise<void> {
  const cached = replica.store.getState().confirmed;
  const pulled = await pullChanges(api, cached);
  if (cached.epoch !== null && cached.epoch !== pulled.epoch)
    await offerLostWrites(replica, pulled);
  await replica.saveConfirmedState(pulled);
}

/** Sends the pending entries in order, then fetches changes. The caller holds the sync lock. */
export async function runSyncCycle(api: ApiClient, replica: LocalReplica): Promise<void> {
  await replica.reload();
  try {
    await pushPendingEntries(api, replica);
  } catch (error) {
    // A write that gets 429 or 5xx delays the later writes, but not other members' changes.
    if (error instanceof ApiError) await pullIntoReplica(api, replica);
    throw error;
  }
  await pullIntoReplica(api, replica);
}
