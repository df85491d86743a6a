/** The fixtures hold what release 1.0 stored. Never edit them: migrate the data instead. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MIGRATIONS_DIRECTORY } from '@tallygrove/backend/paths';
import { dropDatabase } from '@tallygrove/dev/server/localDatabase';
import { createTestDatabase, startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { openHeadlessDevice } from '../support/openHeadlessDevice.ts';

const GROUPS_WITH_QUEUE_APPLIED = [
  {
    group: { name: 'Flat', defaultSplit: { splitMode: 'shares' } },
    people: [{ name: 'Ana' }, { name: 'Ben' }, { name: 'Chloé' }, { name: 'Devi' }],
    expenses: [
      { amountMinor: 3000 },
      { amountMinor: 90000 },
      { amountMinor: 500 },
      { description: 'Oat milk', deletedAt: null },
      { amountMinor: 200 },
    ],
    comments: [{ text: 'Thanks' }, { text: 'Two cartons' }],
    series: [{ nextDueDate: null }],
  },
  { group: { name: 'Lisbon', deletedAt: null } },
];

function readFixture(fileName) {
  return readFileSync(
    path.join(import.meta.dirname, '../fixtures/release-1.0.0', fileName),
    'utf8',
  );
}

let server, ana;
beforeEach(async () => {
  const databaseUrl = await createTestDatabase();
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await pool.query(readFixture('database.sql'));
  await pool.end();
  server = await startTestServer({ databaseUrl });
  ana = await server.createUser({ email: 'ana@example.com' });
});
afterEach(() => server.close().then(() => dropDatabase(server.databaseUrl)));

function openStoredDevice() {
  return openHeadlessDevice(ana, new Map(Object.entries(JSON.parse(readFixture('device.json')))));
}

it('keeps the released migrations unchanged', async () => {
  const { rows } = await server.dependencies.pool.query(
    'select hash from drizzle.__drizzle_migrations order by id',
  );
  expect(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY })).toMatchObject(rows);
});

it('reads the groups of a release 1.0 database', async () => {
  expect([...(await ana.fetchState()).groups.values()]).toMatchObject([
    {
      people: [{ name: 'Ana' }, { name: 'Ben' }, { name: 'Chloé', userId: null }],
      expenses: [
        { description: 'Dinner', amountMinor: 3000, version: 2 },
        { description: 'Rent', amountMinor: 90000, currency: 'JPY' },
        { kind: 'payment', amountMinor: 500, paymentStatus: 'recorded' },
      ],
      comments: [{ text: 'Thanks' }],
      series: [{ nextDueDate: '2127-02-28' }],
    },
  ]);
});

it('reads the history of a release 1.0 database', async () => {
  const [{ group, expenses }] = (await ana.fetchState()).groups.values();
  const { data } = await ana.http.get(`/expenses/${expenses[0].id}/revisions`, {
    params: { groupId: group.id },
  });
  expect(data.revisions.map(({ snapshot }) => snapshot.amountMinor)).toEqual([1000, 3000, 4500]);
});

it('shows the cache and queue of a release 1.0 device offline', async () => {
  const { engine } = await openStoredDevice();
  expect([...engine.store.getState().groups.values()]).toMatchObject(GROUPS_WITH_QUEUE_APPLIED);
});

it('sends every mutation type in the queue of a release 1.0 device', async () => {
  const { engine } = await openStoredDevice();
  await engine.sync();
  expect([...(await ana.fetchState()).groups.values()]).toMatchObject(GROUPS_WITH_QUEUE_APPLIED);
});

it('keeps the conflicted entry of a release 1.0 device', async () => {
  const { engine } = await openStoredDevice();
  await engine.sync();
  expect(engine.store.getState().queue).toMatchObject({
    entries: [{ status: 'conflicted' }],
    unreadableEntries: [],
  });
});
