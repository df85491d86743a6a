import { DomainError } from '@tallygrove/core/errors';
import { addHours } from 'date-fns/addHours';
import { lte } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { PurchaseVerifier } from './purchaseVerifier.ts';
import { recordPurchase } from './recordPurchase.ts';
import { matchSubscription } from './subscriptionQueries.ts';
import { type SubscriptionRow, subscriptions } from './tables.ts';

/** The job's interval, so that an early renewal is stored before the current period expires. */
const LOOKAHEAD_HOURS = 1;

async function refreshSubscription(
  dependencies: Dependencies,
  verifier: PurchaseVerifier,
  { store, subscriptionId, userId }: SubscriptionRow,
): Promise<void> {
  try {
    const purchase = await verifier.verify({ store, receipt: subscriptionId });
    await runWrite(dependencies, (write) => recordPurchase(write, userId, store, purchase));
  } catch (error) {
    // `refreshAt` stays due after a temporary failure, so the next run tries again.
    dependencies.logger.warn({ err: error, userId, store }, 'subscription refresh failed');
    if (error instanceof DomainError && error.code === 'purchase_invalid') {
      await dependencies.db
        .update(subscriptions)
        .set({ refreshAt: null })
        .where(matchSubscription(store, subscriptionId));
    }
  }
}

/** Asks the store about each subscription that is due, so a renewal counts without an app launch. */
export async function refreshSubscriptions(dependencies: Dependencies, now: Date): Promise<void> {
  const { db, purchaseVerifier } = dependencies;
  if (!purchaseVerifier) return;
  const dueSubscriptions = await db
    .select()
    .from(subscriptions)
    .where(lte(subscriptions.refreshAt, addHours(now, LOOKAHEAD_HOURS).toISOString()))
    .orderBy(subscriptions.refreshAt);
  for (const subscription of dueSubscriptions) {
    await refreshSubscription(dependencies, purchaseVerifier, subscription);
  }
}
