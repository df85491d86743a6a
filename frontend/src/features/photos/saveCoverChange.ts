import type { Session } from '../../session/openSession';
import { savePhoto } from './savePhoto';

/** `photoUri` is a local, resized photo, or null to remove the cover. */
export interface CoverChange {
  photoUri: string | null;
}

/** Needs a connection. A group that is still queued is sent first. */
export function saveCoverChange(
  session: Session,
  groupId: string,
  { photoUri }: CoverChange,
): Promise<void> {
  return savePhoto(session, `/groups/${groupId}/cover`, photoUri);
}
