import fastifyWebsocket from '@fastify/websocket';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { createSocketLimit } from './createSocketLimit.ts';
import { startHeartbeat } from './startHeartbeat.ts';
import { streamChangeHints } from './streamChangeHints.ts';

/** Clients send no messages. */
const MAX_PAYLOAD_BYTES = 128;
const UPGRADE_TIMEOUT_MS = 10_000;

export async function registerLiveRoutes(app: App, dependencies: Dependencies): Promise<void> {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_PAYLOAD_BYTES },
    // The default waits for each closing handshake, which an unreachable peer delays by 30 seconds.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });

  // Node stops managing a socket that requests an upgrade, on any path. An accepted upgrade clears
  // this timeout.
  app.server.on('upgrade', ({ socket }) => {
    socket.setTimeout(UPGRADE_TIMEOUT_MS, () => socket.destroy());
  });
  // The plugin closes a refused socket only if its own hook ran, and authentication runs earlier.
  app.addHook('onResponse', async (request) => {
    if (request.headers.upgrade) request.socket.destroy();
  });

  const trackSocket = createSocketLimit();
  app.get(
    '/live',
    { websocket: true, schema: { summary: 'Receive change hints over a WebSocket' } },
    (socket, { session }) => {
      trackSocket(session.userId, socket);
      startHeartbeat(socket);
      streamChangeHints(dependencies, socket, session);
    },
  );
}
