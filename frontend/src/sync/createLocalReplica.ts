import type { User } from '@tallygrove/core/api/userSchemas';
import type { ConfirmedState } from '@tallygrove/core/sync/applySyncPage';
import type { Services } from '../services';
import { type AppStore, createAppStore } from '../store/appStore';
import { buildGroupViews } from '../store/buildGroupViews';
import { createCacheStorage } from './createCacheStorage';
import { createQueueStorage, type QueueStorage } from './createQueueStorage';
import type { QueueEntry } from './queueEntry';

/** One account's data on this device: the stored cache and queue, and the store that shows them. */
export interface LocalReplica {
  store: AppStore;
  /** Reads what is in storage, including what other tabs wrote. */
  reload(): Promise<void>;
  /** Runs `update` with the current entries while no other tab can write. */
  updateQueue(update: (queue: QueueStorage, entries: QueueEntry[]) => Promise<void>): Promise<void>;
  /** Stores the result of a sync, which contains every accepted entry, and removes those entries. */
  saveConfirmedState(confirmed: ConfirmedState): Promise<void>;
  /** Waits for the running write. Later writes throw. */
  close(): Promise<void>;
}

export function createLocalReplica(
  { keyValueStore, tabCoordinator }: Pick<Services, 'keyValueStore' | 'tabCoordinator'>,
  user: User,
): LocalReplica {
  const store = createAppStore(user);
  const cache = createCacheStorage(keyValueStore, user.id);
  const queue = createQueueStorage(keyValueStore, user.id);
  const lockName = `storage/${user.id}`;
  let isClosed = false;

  async function publishState(latestConfirmed: ConfirmedState): Promise<void> {
    const confirmed = (await cache.readIfChanged()) ?? latestConfirmed;
    const storedQueue = await queue.read();
    store.setState((previous) => ({
      confirmed,
      queue: storedQueue,
      groups: buildGroupViews(previous, confirmed, storedQueue.entries),
    }));
  }

  function runStorageWrite(
    write: (entries: QueueEntry[]) => Promise<void>,
    newConfirmed?: ConfirmedState,
  ): Promise<void> {
    return tabCoordinator.runExclusive(lockName, async () => {
      if (isClosed) throw new Error(`replica of userId (${user.id}) is closed`);
      try {
        await write((await queue.read()).entries);
      } finally {
        await publishState(newConfirmed ?? store.getState().confirmed);
        tabCoordinator.notifyOtherTabs();
      }
    });
  }

  return {
    store,
    reload: () =>
      tabCoordinator.runExclusive(lockName, () => publishState(store.getState().confirmed)),
    updateQueue: (update) => runStorageWrite((entries) => update(queue, entries)),
    saveConfirmedState: (confirmed) =>
      runStorageWrite(async (entries) => {
        try {
          await cache.write(confirmed);
        } finally {
          // Also on a full device: the server has these writes, and they would hide newer versions.
          await queue.remove(
            entries.filter(({ status }) => status === 'accepted').map(({ id }) => id),
          );
        }
      }, confirmed),
    close: () =>
      tabCoordinator.runExclusive(lockName, async () => {
        isClosed = true;
      }),
  };
}
