import type { WebSocket } from '@fastify/websocket';

/** Each hint costs one query for each socket, so one account must not hold unlimited sockets. */
const MAX_SOCKETS_PER_USER = 20;

/** Returns a function that tracks a new socket, and terminates the user's oldest above the limit. */
export function createSocketLimit(): (userId: string, socket: WebSocket) => void {
  const socketsByUserId = new Map<string, WebSocket[]>();

  function removeSocket(userId: string, socket: WebSocket): void {
    const sockets = (socketsByUserId.get(userId) ?? []).filter((other) => other !== socket);
    if (sockets.length === 0) socketsByUserId.delete(userId);
    else socketsByUserId.set(userId, sockets);
  }

  return (userId, socket) => {
    const sockets = [...(socketsByUserId.get(userId) ?? []), socket];
    if (sockets.length > MAX_SOCKETS_PER_USER) sockets.shift()?.terminate();
    socketsByUserId.set(userId, sockets);
    socket.on('close', () => removeSocket(userId, socket));
  };
}
