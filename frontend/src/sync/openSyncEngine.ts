import type { User } from '@tallygrove/core/api/userSchemas';
import type { Mutation } from '@tallygrove/core/sync/mutations';
import type { ApiClient } from '../api/createApiClient';
import { ApiError, hasErrorCode, NetworkError } from '../api/errors';
import { logError } from '../platform/logError';
import type { Services } from '../services';
import type { AppStore, SyncStatus } from '../store/appStore';
import { createChangePuller } from './createChangePuller';
import { createLocalReplica } from './createLocalReplica';
import { listWithDependants } from './listWithDependants';
import { getNextPosition, QUEUE_FORMAT_VERSION, type QueueEntry } from './queueEntry';
import { rebaseMutation } from './rebaseMutation';
import { runSyncCycle } from './runSyncCycle';
import { StorageError } from './StorageError';

export interface SyncEngine {
  store: AppStore;
  /** Resolves once the mutation is stored and shown. Throws StorageError when it cannot be stored. */
  enqueueMutation(mutation: Mutation): Promise<void>;
  /** Queues a refused entry and its dependants again, optionally with a corrected mutation. */
  retryEntry(entryId: string, correctedMutation?: Mutation): Promise<void>;
  /** Removes a refused entry with its dependants, or an unreadable entry. */
  discardEntry(entryId: string): Promise<void>;
  /** Runs a cycle that starts after this call. Never rejects: a failure is the returned status. */
  sync(): Promise<SyncStatus>;
  close(): Promise<void>;
}

type SyncServices = Pick<Services, 'keyValueStore' | 'tabCoordinator' | 'generateId'>;

function getFailureStatus(error: unknown): SyncStatus {
  if (error instanceof NetworkError) return 'offline';
  if (error instanceof StorageError) return 'storage_error';
  if (hasErrorCode(error, 'unauthenticated')) return 'unauthenticated';
  if (!(error instanceof ApiError)) logError(error);
  return 'server_error';
}

/** Loads an account's stored data. It uses the network only when `sync` is called. */
export async function openSyncEngine(
  services: SyncServices,
  api: ApiClient,
  user: User,
): Promise<SyncEngine> {
  const { tabCoordinator, generateId } = services;
  const replica = createLocalReplica(services, user);
  const pullChanges = createChangePuller(api);
  await replica.reload();
  const unsubscribeFromTabs = tabCoordinator.subscribe(() => void replica.reload().catch(logError));
  let queuedCycle: Promise<SyncStatus> | null = null;
  let isClosed = false;

  function buildPendingEntry(id: string, position: number, mutation: Mutation): QueueEntry {
    return {
      formatVersion: QUEUE_FORMAT_VERSION,
      id,
      mutationId: generateId(),
      position,
      createdAt: new Date().toISOString(),
      mutation,
      status: 'pending',
    };
  }

  async function runQueuedCycle(): Promise<SyncStatus> {
    queuedCycle = null;
    let syncStatus: SyncStatus = 'online';
    try {
      if (!isClosed) await runSyncCycle(api, pullChanges, replica);
    } catch (error) {
      // Closing the replica is what ends a cycle that is still running.
      if (!isClosed) syncStatus = getFailureStatus(error);
    }
    replica.store.setState({ syncStatus });
    return syncStatus;
  }

  return {
    store: replica.store,
    enqueueMutation: (mutation) =>
      replica.updateQueue((queue, entries) => {
        // The screen can have built `mutation` just before an earlier write's answer was stored.
        const rebasedMutation = entries.reduce(rebaseMutation, mutation);
        return queue.write(
          buildPendingEntry(generateId(), getNextPosition(entries), rebasedMutation),
        );
      }),
    retryEntry: (entryId, correctedMutation) =>
      replica.updateQueue(async (queue, entries) => {
        for (const [index, { id, mutation }] of listWithDependants(entries, entryId).entries()) {
          const retriedMutation = id === entryId ? (correctedMutation ?? mutation) : mutation;
          await queue.write(
            buildPendingEntry(id, getNextPosition(entries) + index, retriedMutation),
          );
        }
      }),
    discardEntry: (entryId) =>
      replica.updateQueue((queue, entries) => {
        const isReadable = entries.some(({ id }) => id === entryId);
        return queue.remove(
          isReadable ? listWithDependants(entries, entryId).map(({ id }) => id) : [entryId],
        );
      }),
    sync() {
      queuedCycle ??= tabCoordinator.runExclusive(`sync/${user.id}`, runQueuedCycle);
      return queuedCycle;
    },
    close() {
      isClosed = true;
      unsubscribeFromTabs();
      return replica.close();
    },
  };
}
