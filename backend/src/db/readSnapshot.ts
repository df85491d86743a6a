import type { Database } from './database.ts';
import { runTransaction } from './runTransaction.ts';

/** Runs `read` in a read-only transaction in which every query sees the same snapshot. */
export function readSnapshot<Result>(
  db: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
