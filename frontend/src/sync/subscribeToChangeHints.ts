import type { ApiClient } from '../api/createApiClient';
import type { OpenSocket } from '../services';
import { getRetryDelayMs } from './getRetryDelayMs';

/** Every connection starts with a hint, so only its duration shows that the backoff can reset. */
const STABLE_CONNECTION_MS = 30_000;

/** Keeps a WebSocket open and calls `onHint` for each message. Returns the function that closes it. */
export function subscribeToChangeHints(
  openSocket: OpenSocket,
  api: ApiClient,
  onHint: () => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = openSocket(`${api.baseUrl.replace(/^http/, 'ws')}/live`, api.headers);
    const openedAtMs = Date.now();
    socket.onmessage = () => onHint();
    socket.onclose = () => {
      const wasStable = Date.now() - openedAtMs >= STABLE_CONNECTION_MS;
      failureCount = wasStable ? 1 : failureCount + 1;
      reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
