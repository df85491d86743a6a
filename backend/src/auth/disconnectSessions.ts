import type { Dependencies } from '../dependencies.ts';
import type { Session } from './sessions.ts';

/** Closes the WebSockets of sessions whose revocation is committed, and removes their device tokens. */
export async function disconnectSessions(
  { changeHub, pushSender }: Dependencies,
  revokedSessions: Session[],
): Promise<void> {
  changeHub.publish(revokedSessions.map(({ userId }) => userId));
  for (const { id } of revokedSessions) await pushSender?.unregister(id);
}
