import { DomainError } from '@tallygrove/core/errors';
import type { PhotoPurpose } from '@tallygrove/core/receipts/photoFormat';
import { and, eq, exists, inArray, or, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { memberships, people } from '../groups/tables.ts';
import { HAS_OWNER, IMAGE_URL, IS_REFERENCED, IS_UNATTACHED_RECEIPT } from './imageConditions.ts';
import { type ImageRow, images } from './tables.ts';

function buildVisibilityCondition(db: Database, userId: string): SQL | undefined {
  const groupIds = db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const peopleWithAvatar = db
    .select({ id: people.id })
    .from(people)
    .where(
      and(
        eq(people.userId, images.ownerId),
        eq(people.avatarUrl, IMAGE_URL),
        inArray(people.groupId, groupIds),
      ),
    );
  const isOwner = eq(images.ownerId, userId);
  const isOwnAvatar = and(isOwner, eq(images.purpose, 'avatar'));

  return or(
    and(IS_UNATTACHED_RECEIPT, isOwner),
    and(
      HAS_OWNER,
      IS_REFERENCED,
      or(isOwnAvatar, exists(peopleWithAvatar), inArray(images.groupId, groupIds)),
    ),
  );
}

/**
 * A group's members see its cover, its receipts and each other's avatars. Only its owner sees an
 * unattached receipt. Any other caller gets the same 404 as for an unknown image.
 */
export async function getVisibleImage(
  db: Database,
  userId: string,
  imageId: string,
  purpose?: PhotoPurpose,
): Promise<ImageRow> {
  const [image] = await db
    .select()
    .from(images)
    .where(
      and(
        eq(images.id, imageId),
        purpose && eq(images.purpose, purpose),
        buildVisibilityCondition(db, userId),
      ),
    );
  if (!image) {
    throw new DomainError(
      'not_found',
      `imageId (${imageId}) does not exist or is not visible to the caller`,
    );
  }
  return image;
}
