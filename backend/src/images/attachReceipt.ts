import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { eq } from 'drizzle-orm';
import type { GroupWrite } from '../groups/lockGroup.ts';
import { toImageId } from './imageUrls.ts';
import { images } from './tables.ts';

/** Links the expense's receipt to it. Accepts the actor's unattached upload or an earlier receipt of this expense. */
export async function attachReceipt(
  { db, actor }: GroupWrite,
  { id: expenseId, groupId, receiptUrl }: Expense,
): Promise<void> {
  if (!receiptUrl) return;
  const imageId = toImageId(receiptUrl);
  const [image] = await db.select().from(images).where(eq(images.id, imageId)).for('update');
  if (image?.groupId === groupId && image.expenseId === expenseId) return;
  if (image?.purpose !== 'receipt' || image.ownerId !== actor.userId || image.expenseId !== null) {
    throw new DomainError(
      'receipt_not_found',
      `receiptUrl (${receiptUrl}) is not an unattached upload of the caller`,
    );
  }
  await db.update(images).set({ groupId, expenseId }).where(eq(images.id, imageId));
}
