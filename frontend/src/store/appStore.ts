import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import { type ConfirmedState, createEmptyState } from '@tallygrove/core/sync/applySyncPage';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredQueue } from '../sync/createQueueStorage';

export type SyncState = 'local' | 'synced' | 'conflict';

/** The result of the latest sync attempt. */
export type SyncStatus =
  'online' | 'offline' | 'server_error' | 'storage_error' | 'unauthenticated';

/** A group as the screens show it: confirmed rows with the queued mutations applied. */
export interface GroupView extends GroupData {
  /** The signed-in user's person in this group. */
  me: Person;
  peopleById: Map<string, Person>;
  /** By the id of the group or of a row in it. A missing id is `synced`. */
  syncStates: Map<string, SyncState>;
}

export interface AppState {
  confirmed: ConfirmedState;
  queue: StoredQueue;
  /** Includes private pairs and deleted groups. */
  groups: Map<string, GroupView>;
  syncStatus: SyncStatus;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(user: User): AppStore {
  return createStore<AppState>(() => ({
    confirmed: createEmptyState(user),
    queue: { entries: [], unreadableEntries: [] },
    groups: new Map(),
    syncStatus: 'online',
  }));
}
