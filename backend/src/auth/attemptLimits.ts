import { DomainError } from '@tallygrove/core/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { attemptCounters } from './tables.ts';

export interface AttemptLimit {
  name: string;
  maxAttemptCount: number;
  windowMinutes: number;
}

/** Counts one attempt by `subject` (an address or a user id). Throws `rate_limited` past the limit. */
export async function consumeAttempt(
  db: Database,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const { name, maxAttemptCount, windowMinutes } = limit;
  const isExpired = sql`${attemptCounters.expiresAt} <= now()`;
  const rows = await db
    .insert(attemptCounters)
    .values({
      key: `${name}:${subject}`,
      attemptCount: 1,
      expiresAt: addMinutes(new Date(), windowMinutes).toISOString(),
    })
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${attemptCounters.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${attemptCounters.expiresAt} end`,
      },
    })
    .returning();
  if (getOnlyRow(rows).attemptCount > maxAttemptCount) {
    throw new DomainError(
      'rate_limited',
      `${name} is limited to ${maxAttemptCount} attempts in ${windowMinutes} minutes`,
    );
  }
}

/**
 * Reverses `consumeAttempt` for a limit that counts only failures. Counting first and refunding on
 * success keeps concurrent guesses within the limit.
 */
export async function refundAttempt(
  db: Database,
  { name }: AttemptLimit,
  subject: string,
): Promise<void> {
  await db
    .update(attemptCounters)
    .set({ attemptCount: sql`${attemptCounters.attemptCount} - 1` })
    .where(eq(attemptCounters.key, `${name}:${subject}`));
}
