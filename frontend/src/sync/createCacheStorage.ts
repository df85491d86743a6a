import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import type { ConfirmedState } from '@tallygrove/core/sync/applySyncPage';
import { logError } from '../platform/logError';
import type { KeyValueStore } from '../services';
import { type CacheChunk, hasSameRows, splitIntoChunks } from './cacheChunks';
import { parseStoredJson } from './parseStoredJson';
import { throwStorageError } from './StorageError';
import { getAccountKeyPrefix } from './storageKeys';

const CACHE_FORMAT_VERSION = 1;

interface Manifest extends Omit<ConfirmedState, 'groups'> {
  formatVersion: number;
  groupIds: string[];
}

interface GroupHeader extends Omit<GroupData, keyof CacheChunk> {
  chunkIndexes: number[];
}

interface CacheStorage {
  /** Returns null when nothing usable is stored, or when it is unchanged since the last call or write. */
  readIfChanged(): Promise<ConfirmedState | null>;
  write(state: ConfirmedState): Promise<void>;
}

/**
 * Stores confirmed state as chunks of rows, one header per group, and a manifest with the cursor.
 * They are written in that order: after an interrupted write the old cursor fetches the rows again.
 */
export function createCacheStorage(keyValueStore: KeyValueStore, userId: string): CacheStorage {
  const keyPrefix = `${getAccountKeyPrefix(userId)}cache/`;
  const manifestKey = `${keyPrefix}manifest`;
  const getHeaderKey = (groupId: string): string => `${keyPrefix}${groupId}/header`;
  const getChunkKey = (groupId: string, chunkIndex: number): string =>
    `${keyPrefix}${groupId}/${chunkIndex}`;

  let storedManifestText: string | null | undefined;
  let storedGroups = new Map<string, GroupData>();

  /** The cache can be fetched again, so values that cannot be read count as missing. */
  async function readTexts(keys: string[]): Promise<(string | null)[]> {
    try {
      return await keyValueStore.readMany(keys);
    } catch (error) {
      logError(error);
      return keys.map(() => null);
    }
  }

  /** Returns null when any part is unreadable, because a partial group has wrong balances. */
  async function readGroup(groupId: string): Promise<GroupData | null> {
    const [headerText] = await readTexts([getHeaderKey(groupId)]);
    const header = parseStoredJson<GroupHeader>(headerText, ({ chunkIndexes }) =>
      Array.isArray(chunkIndexes),
    );
    if (!header) return null;

    const { chunkIndexes, ...headerRows } = header;
    const data: GroupData = { ...headerRows, expenses: [], comments: [] };
    for (const text of await readTexts(
      chunkIndexes.map((chunkIndex) => getChunkKey(groupId, chunkIndex)),
    )) {
      const chunk = parseStoredJson<CacheChunk>(
        text,
        ({ expenses, comments }) => Array.isArray(expenses) && Array.isArray(comments),
      );
      if (!chunk) return null;
      data.expenses.push(...chunk.expenses);
      data.comments.push(...chunk.comments);
    }
    return data;
  }

  /** Writes the changed chunks and the header, and returns the keys of chunks that no longer exist. */
  async function writeGroup(data: GroupData): Promise<string[]> {
    const { group, people, series } = data;
    const storedChunks = splitIntoChunks(
      storedGroups.get(group.id) ?? { expenses: [], comments: [] },
    );
    const chunks = splitIntoChunks(data);
    const changedChunks = [...chunks].filter(
      ([chunkIndex, chunk]) => !hasSameRows(chunk, storedChunks.get(chunkIndex)),
    );
    const header: GroupHeader = {
      group,
      people,
      series,
      chunkIndexes: [...chunks.keys()].sort((left, right) => left - right),
    };

    await keyValueStore.writeMany(
      changedChunks.map(([chunkIndex, chunk]) => [
        getChunkKey(group.id, chunkIndex),
        JSON.stringify(chunk),
      ]),
    );
    await keyValueStore.writeMany([[getHeaderKey(group.id), JSON.stringify(header)]]);
    return [...storedChunks.keys()]
      .filter((chunkIndex) => !chunks.has(chunkIndex))
      .map((chunkIndex) => getChunkKey(group.id, chunkIndex));
  }

  async function writeState({ groups, ...fields }: ConfirmedState): Promise<void> {
    const manifest: Manifest = {
      formatVersion: CACHE_FORMAT_VERSION,
      ...fields,
      groupIds: [...groups.keys()],
    };
    const manifestText = JSON.stringify(manifest);
    const obsoleteKeys: string[] = [];

    for (const [groupId, data] of groups) {
      if (data !== storedGroups.get(groupId)) obsoleteKeys.push(...(await writeGroup(data)));
    }
    for (const groupId of storedGroups.keys()) {
      if (!groups.has(groupId))
        obsoleteKeys.push(...(await keyValueStore.listKeys(`${keyPrefix}${groupId}/`)));
    }
    if (manifestText !== storedManifestText)
      await keyValueStore.writeMany([[manifestKey, manifestText]]);
    storedManifestText = manifestText;
    storedGroups = groups;
    await keyValueStore.removeMany(obsoleteKeys);
  }

  return {
    async readIfChanged() {
      const [manifestText] = await readTexts([manifestKey]);
      if (manifestText === storedManifestText) return null;
      const manifest = parseStoredJson<Manifest>(
        manifestText,
        ({ formatVersion }) => formatVersion === CACHE_FORMAT_VERSION,
      );
      if (!manifest) return null;

      const { formatVersion, groupIds, cursor, ...fields } = manifest;
      const readableGroups = (await Promise.all(groupIds.map(readGroup))).filter(
        (data) => data !== null,
      );
      storedManifestText = manifestText;
      storedGroups = new Map(readableGroups.map((data) => [data.group.id, data]));
      // Without a cursor, the next sync fetches the unreadable groups again.
      return {
        cursor: readableGroups.length === groupIds.length ? cursor : null,
        ...fields,
        groups: storedGroups,
      };
    },
    write: (state) => writeState(state).catch(throwStorageError),
  };
}
