import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lt, not, or, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { lockGroupAsPerson, updateGroup } from '../groups/lockGroup.ts';
import { groups } from '../groups/tables.ts';
import { runWrite, type Write } from '../sync/runWrite.ts';
import { HAS_OWNER, IS_REFERENCED, IS_UNATTACHED_RECEIPT } from './imageConditions.ts';
import { deleteImageRow } from './imageStorage.ts';
import { toImageUrl } from './imageUrls.ts';
import { type ImageRow, images } from './tables.ts';

/** The expense that attaches a receipt can wait this long in an offline device's queue. */
const UNATTACHED_RECEIPT_GRACE_DAYS = 30;
/** An avatar or cover is stored before it is referenced, so a new one may belong to a running request. */
const UPLOAD_GRACE_MINUTES = 10;

function buildUnusedCondition(now: Date): SQL | undefined {
  const receiptCutoff = subDays(now, UNATTACHED_RECEIPT_GRACE_DAYS).toISOString();
  const uploadCutoff = subMinutes(now, UPLOAD_GRACE_MINUTES).toISOString();
  return or(
    not(HAS_OWNER),
    and(IS_UNATTACHED_RECEIPT, lt(images.createdAt, receiptCutoff)),
    and(not(IS_UNATTACHED_RECEIPT), not(IS_REFERENCED), lt(images.createdAt, uploadCutoff)),
  );
}

async function clearCoverUrl(write: Write, groupId: string, coverUrl: string): Promise<void> {
  const [group] = await write.db
    .select({ creatorId: groups.creatorId })
    .from(groups)
    .where(and(eq(groups.id, groupId), eq(groups.coverUrl, coverUrl)))
    .for('no key update');
  if (!group) return;
  await updateGroup(await lockGroupAsPerson(write, groupId, group.creatorId), { coverUrl: null });
}

function deleteImageIfUnused(
  dependencies: Dependencies,
  image: ImageRow,
  now: Date,
): Promise<void> {
  return runWrite(dependencies, async (write) => {
    // The check is a separate statement after the lock, so its snapshot includes an expense that
    // attached the receipt while this transaction waited.
    await write.db.select().from(images).where(eq(images.id, image.id)).for('update');
    const [unusedImage] = await write.db
      .select({ id: images.id })
      .from(images)
      .where(and(eq(images.id, image.id), buildUnusedCondition(now)));
    if (!unusedImage) return;

    if (image.purpose === 'cover' && image.groupId) {
      await clearCoverUrl(write, image.groupId, toImageUrl(image.id));
    }
    await deleteImageRow(write, image.id);
    // A failure rolls the deletion back, and the next run retries it.
    await dependencies.fileStore.remove(image.id);
  });
}

/** Deletes the images that nothing references and those of deleted accounts, and releases their quota. */
export async function deleteUnusedImages(dependencies: Dependencies, now: Date): Promise<void> {
  const unusedImages = await dependencies.db.select().from(images).where(buildUnusedCondition(now));
  for (const image of unusedImages) {
    await deleteImageIfUnused(dependencies, image, now).catch((error: unknown) =>
      dependencies.logger.error({ err: error, imageId: image.id }, 'image deletion failed'),
    );
  }
}
