import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { createLogger } from '@tallygrove/backend/createLogger';
import { openPool } from '@tallygrove/backend/db/database';
import pg from 'pg';

/** Debian and Ubuntu accept the OS user without a password only on this Unix socket. */
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Returns DATABASE_URL, or `tallygrove_dev` on the local server as the OS user. */
export function getDevDatabaseUrl(): string {
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost/tallygrove_dev${query}`
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryServer(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const pool = await openPool(replaceDatabaseName(databaseUrl, 'postgres'), createLogger('silent'));
  return pool.query(text, values).finally(() => pool.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'select 1 from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0)
    await queryServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
