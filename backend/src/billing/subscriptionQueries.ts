import type { Store } from '@tallygrove/core/api/billingSchemas';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { type SubscriptionRow, subscriptions } from './tables.ts';

export function matchSubscription(store: Store, subscriptionId: string): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.subscriptionId, subscriptionId));
}

/** Returns the user's subscription with the latest `expiresAt`, which can be in the past. */
export async function findLatestSubscription(
  db: Database,
  userId: string,
): Promise<SubscriptionRow | undefined> {
  const [subscription] = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.expiresAt))
    .limit(1);
  return subscription;
}

export async function findActiveStore(
  db: Database,
  userId: string,
  now: Date,
): Promise<Store | null> {
  const subscription = await findLatestSubscription(db, userId);
  return subscription && new Date(subscription.expiresAt) > now ? subscription.store : null;
}
