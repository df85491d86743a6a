import type { ProStatus, Store } from '@tallygrove/core/api/billingSchemas';
import { idSchema } from '@tallygrove/core/api/primitiveSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import type { Write } from '../sync/runWrite.ts';
import { users } from '../users/tables.ts';
import { lockUser, updateUser } from '../users/userQueries.ts';
import { calculateProStatus } from './proStatus.ts';
import type { VerifiedPurchase } from './purchaseVerifier.ts';
import { matchSubscription } from './subscriptionQueries.ts';
import { type SubscriptionRow, subscriptions } from './tables.ts';

function createInUseError(): DomainError {
  return new DomainError('purchase_in_use', 'the subscription in receipt belongs to another user');
}

/** The purchase of a deleted account is unowned, so its buyer can restore it in a new account. */
async function isPurchasedByOtherUser(
  db: Database,
  { purchaserUserId }: VerifiedPurchase,
  userId: string,
): Promise<boolean> {
  const purchaser = idSchema.safeParse(purchaserUserId);
  if (!purchaser.success || purchaser.data === userId) return false;
  return (await db.$count(users, eq(users.id, purchaser.data))) > 0;
}

function isStale(purchase: VerifiedPurchase, stored: SubscriptionRow): boolean {
  if (purchase.effectiveAt === stored.effectiveAt) return purchase.expiresAt < stored.expiresAt;
  return purchase.effectiveAt < stored.effectiveAt;
}

/** Stores a verified purchase for `userId` and updates their Pro status. */
export async function recordPurchase(
  write: Write,
  userId: string,
  store: Store,
  purchase: VerifiedPurchase,
): Promise<ProStatus> {
  const { db, now } = write;
  if (await isPurchasedByOtherUser(db, purchase, userId)) throw createInUseError();

  const { purchaserUserId, ...state } = purchase;
  const row = { ...state, store, userId };
  const isSameSubscription = matchSubscription(store, purchase.subscriptionId);
  await lockUser(db, userId);
  await db.insert(subscriptions).values(row).onConflictDoNothing();
  const stored = getOnlyRow(
    await db.select().from(subscriptions).where(isSameSubscription).for('update'),
  );

  // The App Store reuses the id when its customer subscribes again, also from another account here.
  const isRepurchase = purchaserUserId === userId && stored.expiresAt <= now;
  if (stored.userId !== userId && !isRepurchase) throw createInUseError();
  if (!isStale(purchase, stored)) await db.update(subscriptions).set(row).where(isSameSubscription);

  const proStatus = await calculateProStatus(db, userId, now);
  await updateUser(write, userId, proStatus);
  return proStatus;
}
