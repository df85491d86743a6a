import type { Database } from './database.ts';
import { getConnection } from './runTransaction.ts';

/**
 * Builds a prepared query once for each connection, because building the SQL of a short query takes
 * longer than running it. The name passed to `prepare` must be unique in the backend.
 */
export function memoizeQuery<Query>(
  prepareQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByConnection = new WeakMap<Database, Query>();
  return (db) => {
    const connection = getConnection(db);
    const query = queriesByConnection.get(connection) ?? prepareQuery(connection);
    queriesByConnection.set(connection, query);
    return query;
  };
}
