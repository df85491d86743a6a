import type { OpenSocket } from '../services';

type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

// The DOM typings lack the third parameter of React Native's WebSocket.
export const openSocket: OpenSocket = (url, headers) =>
  new (WebSocket as NativeWebSocket)(url, undefined, { headers });
