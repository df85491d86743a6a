import type { ProStatus } from '@tallygrove/core/api/billingSchemas';
import { calendarDateSchema, emailSchema } from '@tallygrove/core/api/primitiveSchemas';
import { ConfigError } from '../config.ts';
import type { Database } from '../db/database.ts';
import { findUserByEmail, lockUser, updateUser } from '../users/userQueries.ts';
import { calculateProStatus } from './proStatus.ts';
import { proGrants } from './tables.ts';

/**
 * Gives an account Pro through the end of `lastDate` in UTC. It replaces the account's earlier grant,
 * so a past date withdraws it, and never shortens a subscription.
 */
export async function grantPro(db: Database, email: string, lastDate: string): Promise<ProStatus> {
  if (!calendarDateSchema.safeParse(lastDate).success) {
    throw new ConfigError(`date (${lastDate}) must be a valid date in the form YYYY-MM-DD`);
  }
  const address = emailSchema.safeParse(email);
  const user = address.success ? await findUserByEmail(db, address.data) : undefined;
  if (!user) throw new ConfigError(`no account has the email address (${email})`);

  const expiresAt = `${lastDate}T23:59:59.999Z`;
  return db.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    await transaction
      .insert(proGrants)
      .values({ userId: user.id, expiresAt })
      .onConflictDoUpdate({ target: proGrants.userId, set: { expiresAt } });
    const proStatus = await calculateProStatus(transaction, user.id, new Date().toISOString());
    await updateUser({ db: transaction, changedUserIds: new Set() }, user.id, proStatus);
    return proStatus;
  });
}
