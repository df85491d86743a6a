import { recordActivity } from '../activity/recordActivity.ts';
import { type AttemptLimit, consumeAttempt } from '../auth/attemptLimits.ts';
import type { Dependencies } from '../dependencies.ts';
import { assertGroupMember } from '../groups/assertGroupMember.ts';
import { assertCreatorRights } from '../groups/groupPermissions.ts';
import { lockGroup, updateGroup } from '../groups/lockGroup.ts';
import { runWrite } from '../sync/runWrite.ts';
import { updateProfile } from '../users/updateProfile.ts';
import { storeImage } from './imageStorage.ts';
import { toImageUrl } from './imageUrls.ts';

/** Avatars and covers use no quota, so this bounds their storage between two cleanup runs. */
const PHOTO_UPLOAD_LIMIT: AttemptLimit = {
  name: 'photo_upload',
  maxAttemptCount: 30,
  windowMinutes: 60,
};

/** Returns the new `avatarUrl`. */
export async function uploadAvatar(
  dependencies: Dependencies,
  userId: string,
  upload: Buffer,
): Promise<string> {
  await consumeAttempt(dependencies.db, PHOTO_UPLOAD_LIMIT, userId);
  const image = await storeImage(dependencies, { purpose: 'avatar', ownerId: userId }, upload);
  const avatarUrl = toImageUrl(image.id);
  await updateProfile(dependencies, userId, { avatarUrl });
  return avatarUrl;
}

export function setCoverUrl(
  dependencies: Dependencies,
  userId: string,
  groupId: string,
  coverUrl: string | null,
): Promise<void> {
  return runWrite(dependencies, async (write) => {
    const groupWrite = await lockGroup(write, userId, groupId);
    assertCreatorRights(groupWrite);
    if (groupWrite.group.coverUrl === coverUrl) return;
    await updateGroup(groupWrite, { coverUrl });
    await recordActivity(groupWrite, 'group_updated', groupId);
  });
}

/** Returns the new `coverUrl`. An image that `setCoverUrl` refuses is left to `deleteUnusedImages`. */
export async function uploadCover(
  dependencies: Dependencies,
  userId: string,
  groupId: string,
  upload: Buffer,
): Promise<string> {
  await assertGroupMember(dependencies.db, userId, groupId);
  await consumeAttempt(dependencies.db, PHOTO_UPLOAD_LIMIT, userId);
  const image = await storeImage(
    dependencies,
    { purpose: 'cover', ownerId: userId, groupId },
    upload,
  );
  const coverUrl = toImageUrl(image.id);
  await setCoverUrl(dependencies, userId, groupId, coverUrl);
  return coverUrl;
}
