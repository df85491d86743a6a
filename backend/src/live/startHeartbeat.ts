import type { WebSocket } from '@fastify/websocket';

const PING_INTERVAL_MS = 30_000;

/** Pings `socket` until it closes, and terminates it when a ping gets no pong within one interval. */
export function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const pingTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);

  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('close', () => clearInterval(pingTimer));
}
