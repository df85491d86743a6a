import type { WebSocket } from '@fastify/websocket';
import { isSessionActive, type Session } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';

const HINT_MESSAGE = JSON.stringify({ type: 'changed' });
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/**
 * Sends one hint at once and one for each change to the user's data. A hint carries no data, so a
 * revoked session gets a last one: the sync that it triggers fails with 401 and signs the device out.
 */
export function streamChangeHints(
  { db, changeHub, logger }: Dependencies,
  socket: WebSocket,
  session: Session,
): void {
  async function sendHint(): Promise<void> {
    socket.send(HINT_MESSAGE);
    try {
      if (await isSessionActive(db, session)) return;
      socket.close(POLICY_VIOLATION_CLOSE_CODE, 'session revoked');
    } catch (error) {
      logger.warn({ err: error }, 'failed to check the session of a WebSocket');
    }
  }

  socket.on('close', changeHub.subscribe(session.userId, sendHint));
  socket.send(HINT_MESSAGE);
}
