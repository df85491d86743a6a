import { PHOTO_MAX_EDGE_PX, type PhotoPurpose } from '@tallygrove/core/receipts/photoFormat';
import { eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import type { Dependencies } from '../dependencies.ts';
import { runWrite, type Write } from '../sync/runWrite.ts';
import { encodeJpeg } from './encodeJpeg.ts';
import { releaseStorage, reserveStorage } from './storageQuota.ts';
import { type ImageRow, images } from './tables.ts';

interface NewImage {
  purpose: PhotoPurpose;
  ownerId: string;
  groupId?: string;
}

async function insertImageRow(write: Write, image: NewImage, byteCount: number): Promise<ImageRow> {
  if (image.purpose === 'receipt') await reserveStorage(write, image.ownerId, byteCount);
  const rows = await write.db
    .insert(images)
    .values({ ...image, id: uuidv7(), byteCount, createdAt: write.now })
    .returning();
  return getOnlyRow(rows);
}

/** Deletes the row and releases its quota. The caller removes the file. */
export async function deleteImageRow(write: Write, imageId: string): Promise<void> {
  const [image] = await write.db.delete(images).where(eq(images.id, imageId)).returning();
  if (image?.purpose === 'receipt') await releaseStorage(write, image.ownerId, image.byteCount);
}

/**
 * Validates, re-encodes and stores an upload. The row is committed before the file is written, so a
 * crash cannot leave a file that `deleteUnusedImages` does not find.
 */
export async function storeImage(
  dependencies: Dependencies,
  newImage: NewImage,
  upload: Buffer,
): Promise<ImageRow> {
  const jpeg = await encodeJpeg(upload, PHOTO_MAX_EDGE_PX[newImage.purpose]);
  const image = await runWrite(dependencies, (write) =>
    insertImageRow(write, newImage, jpeg.length),
  );
  try {
    await dependencies.fileStore.write(image.id, jpeg);
  } catch (error) {
    await runWrite(dependencies, (write) => deleteImageRow(write, image.id));
    await dependencies.fileStore.remove(image.id);
    throw error;
  }
  return image;
}
