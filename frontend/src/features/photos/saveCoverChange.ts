import type { Session } from '../../session/openSession';

/** `photoUri` is a local, resized photo, or null to remove the cover. */
export interface CoverChange {
  photoUri: string | null;
}

/** Needs a connection. A group that is still queued is sent first. */
export async function saveCoverChange(
  _session: Session,
  _groupId: string,
  _change: CoverChange,
): Promise<void> {}
