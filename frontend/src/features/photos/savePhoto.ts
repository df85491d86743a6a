import type { Session } from '../../session/openSession';
import { requestAndSync } from '../../session/requestAndSync';
import { buildPhotoUpload } from './buildPhotoUpload';

/** Replaces the avatar or cover at `url`, or removes it when `photoUri` is null. */
export async function savePhoto(
  session: Session,
  url: string,
  photoUri: string | null,
): Promise<void> {
  const config = photoUri
    ? await buildPhotoUpload('PUT', url, photoUri)
    : { method: 'DELETE', url };
  await requestAndSync(session, config);
}
