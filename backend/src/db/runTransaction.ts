import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { createDatabase, type Database } from './database.ts';

const connectionsByClient = new WeakMap<pg.PoolClient, Database>();
const connectionsByTransaction = new WeakMap<Database, Database>();

function getPool(db: Database): pg.Pool {
  if ('$client' in db && db.$client instanceof pg.Pool) return db.$client;
  throw new TypeError('db must be the connection pool, not a transaction');
}

/** Returns the connection of a transaction from `runTransaction`, or else `db` itself. */
export function getConnection(db: Database): Database {
  return connectionsByTransaction.get(db) ?? db;
}

/**
 * Like `db.transaction`, but keeps one Drizzle instance for each pooled connection, so that its
 * prepared queries outlive the transaction.
 */
export async function runTransaction<Result>(
  db: Database,
  runQueries: (transaction: Database) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await getPool(db).connect();
  try {
    const connection = connectionsByClient.get(client) ?? createDatabase(client);
    connectionsByClient.set(client, connection);
    return await connection.transaction((transaction) => {
      connectionsByTransaction.set(transaction, connection);
      return runQueries(transaction);
    }, config);
  } finally {
    client.release();
  }
}
