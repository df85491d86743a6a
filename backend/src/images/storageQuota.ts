import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import { eq, sql } from 'drizzle-orm';
import type { Write } from '../sync/runWrite.ts';
import { users } from '../users/tables.ts';
import { updateUser } from '../users/userQueries.ts';

/** The update locks the user's row, which serializes concurrent uploads. A refusal rolls it back. */
export async function reserveStorage(
  write: Write,
  userId: string,
  byteCount: number,
): Promise<void> {
  const { storageUsedBytes } = await updateUser(write, userId, {
    storageUsedBytes: sql`${users.storageUsedBytes} + ${byteCount}`,
  });
  if (storageUsedBytes > LIMITS.receiptStorageBytes) {
    throw new DomainError(
      'storage_full',
      `storageUsedBytes (${storageUsedBytes}) would exceed ${LIMITS.receiptStorageBytes}`,
    );
  }
}

/** Does nothing when the account no longer exists. */
export async function releaseStorage(
  write: Write,
  userId: string,
  byteCount: number,
): Promise<void> {
  const [user] = await write.db
    .select({ storageUsedBytes: users.storageUsedBytes })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (user)
    await updateUser(write, userId, { storageUsedBytes: user.storageUsedBytes - byteCount });
}
