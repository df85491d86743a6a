import { isMutation } from '@tallygrove/core/sync/isMutation';
import type { KeyValueStore } from '../services';
import { parseStoredJson } from './parseStoredJson';
import { QUEUE_FORMAT_VERSION, QUEUE_STATUSES, type QueueEntry } from './queueEntry';
import { throwStorageError } from './StorageError';
import { getAccountKeyPrefix } from './storageKeys';

export interface StoredQueue {
  /** In the order that they were saved. */
  entries: QueueEntry[];
  /** Entries that cannot be parsed. They stay in storage until the user discards them. */
  unreadableEntries: { id: string; text: string }[];
}

export interface QueueStorage {
  read(): Promise<StoredQueue>;
  write(entry: QueueEntry): Promise<void>;
  remove(entryIds: string[]): Promise<void>;
}

function isQueueEntry({ formatVersion, status, mutation }: Partial<QueueEntry>): boolean {
  return (
    formatVersion === QUEUE_FORMAT_VERSION &&
    QUEUE_STATUSES.some((known) => known === status) &&
    isMutation(mutation)
  );
}

/** Stores each entry under its own key, so that saving one never rewrites another. */
export function createQueueStorage(keyValueStore: KeyValueStore, userId: string): QueueStorage {
  const keyPrefix = `${getAccountKeyPrefix(userId)}queue/`;
  // An unchanged entry keeps its object identity, so the views built from it are reused.
  let entriesByText = new Map<string, QueueEntry>();

  return {
    async read() {
      const keys = await keyValueStore.listKeys(keyPrefix);
      const texts = await keyValueStore.readMany(keys);
      const previousEntries = entriesByText;
      const unreadableEntries: StoredQueue['unreadableEntries'] = [];
      entriesByText = new Map();

      keys.forEach((key, index) => {
        const text = texts[index] ?? '';
        const entry = previousEntries.get(text) ?? parseStoredJson<QueueEntry>(text, isQueueEntry);
        if (entry) entriesByText.set(text, entry);
        else unreadableEntries.push({ id: key.slice(keyPrefix.length), text });
      });
      return {
        entries: [...entriesByText.values()].sort((left, right) => left.position - right.position),
        unreadableEntries,
      };
    },
    write: (entry) =>
      keyValueStore
        .writeMany([[keyPrefix + entry.id, JSON.stringify(entry)]])
        .catch(throwStorageError),
    remove: (entryIds) =>
      keyValueStore
        .removeMany(entryIds.map((entryId) => keyPrefix + entryId))
        .catch(throwStorageError),
  };
}
