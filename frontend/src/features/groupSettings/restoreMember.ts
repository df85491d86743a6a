import type { Session } from '../../session/openSession';
import { requestAndSync } from '../../session/requestAndSync';

/** Adds a removed person back. Needs a connection. */
export async function restoreMember(
  session: Session,
  groupId: string,
  personId: string,
): Promise<void> {
  await requestAndSync(session, {
    method: 'POST',
    url: `/groups/${groupId}/people/${personId}/restore`,
    data: {},
  });
}
