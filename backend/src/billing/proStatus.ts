import type { ProStatus } from '@tallygrove/core/api/billingSchemas';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { findLatestSubscription } from './subscriptionQueries.ts';
import { proGrants } from './tables.ts';

/** Pro lasts until the last of the user's subscriptions and support grant expires. */
export async function calculateProStatus(
  db: Database,
  userId: string,
  now: string,
): Promise<ProStatus> {
  const subscription = await findLatestSubscription(db, userId);
  const [grant] = await db.select().from(proGrants).where(eq(proGrants.userId, userId));
  const expiryTimes = [subscription, grant].flatMap((source) => source?.expiresAt ?? []);
  const proExpiresAt = expiryTimes.toSorted().at(-1) ?? null;
  return { isPro: proExpiresAt !== null && proExpiresAt > now, proExpiresAt };
}
