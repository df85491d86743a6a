import { randomUUID } from 'node:crypto';
import type { Database } from '../db/database.ts';
import { syncEpoch } from './tables.ts';

/** Makes every device take a new snapshot. Sequences are reused after a restore, so old cursors would skip rows. */
export async function resetEpoch(db: Database): Promise<void> {
  await db.update(syncEpoch).set({ epoch: randomUUID() });
}
