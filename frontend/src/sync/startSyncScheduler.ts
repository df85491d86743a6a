import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ApiClient } from '../api/createApiClient';
import type { OpenSocket } from '../services';
import type { StoredQueue } from './createQueueStorage';
import { getRetryDelayMs } from './getRetryDelayMs';
import type { SyncEngine } from './openSyncEngine';
import { subscribeToChangeHints } from './subscribeToChangeHints';

const POLL_INTERVAL_MS = 60_000;

function getLatestPendingId({ entries }: StoredQueue): string | undefined {
  return entries.filter(({ status }) => status === 'pending').at(-1)?.mutationId;
}

/**
 * Syncs at start, after a save, on a change hint, on a network change, on foreground and on a timer.
 * Returns the function that stops it.
 */
export function startSyncScheduler(
  engine: SyncEngine,
  api: ApiClient,
  openSocket: OpenSocket,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | null = null;
  let failureCount = 0;
  let isStopped = false;

  function disconnectSocket(): void {
    closeSocket?.();
    closeSocket = null;
  }

  async function syncAndSchedule(): Promise<void> {
    const status = await engine.sync();
    if (isStopped) return;
    clearTimeout(timer);
    if (status === 'online') {
      failureCount = 0;
      closeSocket ??= subscribeToChangeHints(openSocket, api, requestSync);
      timer = setTimeout(requestSync, POLL_INTERVAL_MS);
      return;
    }
    failureCount += 1;
    disconnectSocket();
    if (status !== 'unauthenticated')
      timer = setTimeout(requestSync, getRetryDelayMs(failureCount));
  }

  function requestSync(): void {
    void syncAndSchedule();
  }

  // NetInfo is only a trigger. Its reachability check would contact a third-party host.
  configureNetInfo({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = addNetworkListener(requestSync);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') requestSync();
  });
  const unsubscribeFromQueue = engine.store.subscribe(({ queue }, previous) => {
    const pendingId = getLatestPendingId(queue);
    if (pendingId && pendingId !== getLatestPendingId(previous.queue)) requestSync();
  });
  requestSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    disconnectSocket();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    unsubscribeFromQueue();
  };
}
