import { execFileSync } from 'node:child_process';
import { resetEpoch } from '@tallygrove/backend/sync/resetEpoch';
import { dropDatabase } from '@tallygrove/dev/server/localDatabase';
import { createTestDatabase, startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { openHeadlessDevice } from '../support/openHeadlessDevice.ts';

const server = await startTestServer();
afterAll(server.close);

let ana, ben, group, backup;
beforeEach(async () => {
  ana = await server.createUser();
  ben = await server.createUser();
  group = await ana.createGroup({ members: [ben] });
  await ana.addExpense(group, { description: 'In the backup' });
  backup = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
});

/** Syncs a device, restores `backup` to a new server, and syncs the device with that server. */
async function restoreBehindDevice() {
  const device = await openHeadlessDevice(ana);
  await device.engine.sync();

  const databaseUrl = await createTestDatabase();
  execFileSync('pg_restore', ['--no-owner', '--dbname', databaseUrl], { input: backup });
  const restoredServer = await startTestServer({ databaseUrl });
  onTestFinished(() => restoredServer.close().then(() => dropDatabase(databaseUrl)));
  await resetEpoch(restoredServer.dependencies.db);

  ana.http.defaults.baseURL = restoredServer.url;
  await device.restart();
  await device.engine.sync();
  return device.engine;
}

async function sendFirstEntryAgain(engine) {
  await engine.retryEntry(engine.store.getState().queue.entries[0].id);
  await engine.sync();
}

it("offers only the user's own expenses that the backup lacks", async () => {
  await ana.addExpense(group, { description: 'Mine' });
  await ben.addExpense(group, { description: 'His' });

  const engine = await restoreBehindDevice();

  expect(engine.store.getState().queue.entries).toMatchObject([
    { error: { code: 'missing_after_restore' }, mutation: { content: { description: 'Mine' } } },
  ]);
});

it('sends a lost expense again', async () => {
  await ana.addExpense(group, { description: 'After the backup' });

  await sendFirstEntryAgain(await restoreBehindDevice());

  expect((await ana.fetchGroup(group.groupId)).expenses).toMatchObject([
    { description: 'In the backup' },
    { description: 'After the backup' },
  ]);
});

it('recreates a lost group with its expenses', async () => {
  const trip = await ana.createGroup({ name: 'Lisbon', placeholderNames: ['Chloé'] });
  await ana.addExpense(trip, { description: 'Tram' });

  await sendFirstEntryAgain(await restoreBehindDevice());

  expect(await ana.fetchGroup(trip.groupId)).toMatchObject({
    group: { name: 'Lisbon' },
    expenses: [{ description: 'Tram' }],
  });
});
