import type { Database } from '../db/database.ts';
import { runTransaction } from '../db/runTransaction.ts';
import type { Dependencies } from '../dependencies.ts';
import { createDeferredRows, type DeferredRows, insertDeferredRows } from './insertDeferredRows.ts';

/** An open write transaction. */
export interface Write {
  db: Database;
  /** The timestamp of every row that the transaction changes. */
  now: string;
  /** Users whose devices are told to sync after the commit. */
  changedUserIds: Set<string>;
  deferredRows: DeferredRows;
  /** Origin of the web app, for links in the emails that the transaction enqueues. */
  publicUrl: string;
  isPushEnabled: boolean;
}

export async function runWrite<Result>(
  { db, changeHub, settings, pushSender }: Dependencies,
  applyWrite: (write: Write) => Promise<Result>,
): Promise<Result> {
  const changedUserIds = new Set<string>();
  const result = await runTransaction(db, async (transaction) => {
    const deferredRows = createDeferredRows();
    const writeResult = await applyWrite({
      db: transaction,
      now: new Date().toISOString(),
      changedUserIds,
      deferredRows,
      publicUrl: settings.publicUrl,
      isPushEnabled: pushSender !== null,
    });
    await insertDeferredRows(transaction, deferredRows);
    return writeResult;
  });
  changeHub.publish(changedUserIds);
  return result;
}
