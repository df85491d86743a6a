import { DomainError } from '@tallygrove/core/errors';
import { isProActive } from '@tallygrove/core/isProActive';
import type { Database } from '../db/database.ts';
import { getUserRow } from '../users/userQueries.ts';

export async function assertPro(db: Database, userId: string): Promise<void> {
  if (!isProActive(await getUserRow(db, userId), new Date())) {
    throw new DomainError('pro_required', 'this route requires an active Pro subscription');
  }
}
