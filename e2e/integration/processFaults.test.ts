import { once } from 'node:events';
import { createLogger } from '@tallygrove/backend/createLogger';
import { createDueCopies } from '@tallygrove/backend/recurring/createDueCopies';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildCreation } from '@tallygrove/dev/testing/testMutations';
import { subDays } from 'date-fns/subDays';
import { uuidv7 } from 'uuidv7';
import { expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { startServerProcess } from '../support/startServerProcess.ts';

const POLL_OPTIONS = { timeout: 60_000 };
const WRITER_COUNT = 8;

async function startInstance(options) {
  const server = await startTestServer({ logger: createLogger('silent'), ...options });
  onTestFinished(server.close);
  const ana = await server.createUser();
  return { server, ana, group: await ana.createGroup({ members: [await server.createUser()] }) };
}

/** Starts a second instance, as its own process, and sends the user's requests to it. */
async function moveToProcess(server, testUser) {
  const serverProcess = await startServerProcess(server.databaseUrl);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  testUser.http.defaults.baseURL = serverProcess.url;
  return serverProcess;
}

/** Runs `injectFault` during concurrent writes, and returns every attempt with its HTTP status. */
async function writeDuringFault(testUser, group, injectFault) {
  const attempts = [];
  let isRunning = true;
  async function writeUntilStopped() {
    while (isRunning) {
      const attempt = { creation: buildCreation(group), mutationId: uuidv7() };
      const response = await testUser
        .sendMutation(attempt.creation, attempt.mutationId)
        .catch(() => null);
      attempts.push({ ...attempt, status: response?.status });
      if (!response) return;
    }
  }

  const writers = Promise.all(Array.from({ length: WRITER_COUNT }, writeUntilStopped));
  await expect.poll(() => attempts.length, POLL_OPTIONS).toBeGreaterThan(20);
  await injectFault();
  isRunning = false;
  await writers;
  return attempts;
}

const listAcknowledgedIds = (attempts) =>
  attempts.filter(({ status }) => status === 200).map(({ creation }) => creation.id);

const fetchExpenseIds = async (testUser, { groupId }) =>
  (await testUser.fetchGroup(groupId)).expenses.map(({ id }) => id);

function dropDatabaseConnections({ dependencies }) {
  return dependencies.pool.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and usename = current_user and pid <> pg_backend_pid()',
  );
}

it('keeps every acknowledged write when the server is killed', async () => {
  const { server, ana, group } = await startInstance();
  const serverProcess = await moveToProcess(server, ana);

  const attempts = await writeDuringFault(ana, group, () => serverProcess.stop('SIGKILL'));

  ana.http.defaults.baseURL = server.url;
  expect(await fetchExpenseIds(ana, group)).toEqual(
    expect.arrayContaining(listAcknowledgedIds(attempts)),
  );
});

it('applies each write once when it is retried after the server was killed', async () => {
  const { server, ana, group } = await startInstance();
  const serverProcess = await moveToProcess(server, ana);
  const attempts = await writeDuringFault(ana, group, () => serverProcess.stop('SIGKILL'));

  ana.http.defaults.baseURL = server.url;
  for (const { creation, mutationId } of attempts)
    expect((await ana.sendMutation(creation, mutationId)).status).toBe(200);

  expect(await fetchExpenseIds(ana, group)).toHaveLength(attempts.length);
});

it('recovers with every acknowledged write when its database connections are dropped', async () => {
  const { server, ana, group } = await startInstance();
  await moveToProcess(server, ana);

  const attempts = await writeDuringFault(ana, group, () => dropDatabaseConnections(server));

  await expect
    .poll(() => fetchExpenseIds(ana, group), POLL_OPTIONS)
    .toEqual(expect.arrayContaining(listAcknowledgedIds(attempts)));
});

it('finishes its running writes and exits with 0 on SIGTERM', async () => {
  const { server, ana, group } = await startInstance();
  const serverProcess = await moveToProcess(server, ana);

  const attempts = await writeDuringFault(ana, group, async () =>
    expect(await serverProcess.stop()).toBe(0),
  );

  ana.http.defaults.baseURL = server.url;
  expect((await fetchExpenseIds(ana, group)).sort()).toEqual(listAcknowledgedIds(attempts).sort());
});

it('sends a change hint to a device on another instance', async () => {
  const { server, ana, group } = await startInstance();
  await moveToProcess(server, ana);
  const socket = new WebSocket(`${server.url}/live`, {
    headers: { Authorization: `Bearer ${ana.token}` },
  });
  await once(socket, 'message');
  const nextHint = once(socket, 'message');

  await ana.addExpense(group);

  await expect(nextHint).resolves.toBeDefined();
});

it('creates one copy of a recurring bill when two instances run the job', async () => {
  const { server, ana, group } = await startInstance();
  const { server: otherServer } = await startInstance({ databaseUrl: server.databaseUrl });
  await ana.addExpense(group, { recurrence: 'weekly', date: '2127-01-01' });

  await Promise.all(
    [server, otherServer].map(({ dependencies }) =>
      createDueCopies(dependencies, new Date('2127-01-08T12:00:00Z')),
    ),
  );

  expect(await fetchExpenseIds(ana, group)).toHaveLength(2);
});

it('accepts writes and creates recurring bills while SMTP and push do not answer', async () => {
  const outage = new AbortController();
  const outageEnd = once(outage.signal, 'abort');
  const { ana, group } = await startInstance({
    services: { mailer: { send: () => outageEnd }, pushSender: { send: () => outageEnd } },
  });
  onTestFinished(() => outage.abort());
  for (let index = 0; index < 10; index += 1) {
    const id = uuidv7();
    await ana.mutate({
      type: 'addPerson',
      groupId: group.groupId,
      person: {
        id,
        contactId: id,
        name: 'Guest',
        userId: null,
        email: `guest${index}@example.com`,
      },
    });
    await ana.addExpense(group);
  }

  await ana.addExpense(group, {
    recurrence: 'weekly',
    date: subDays(new Date(), 10).toISOString().slice(0, 10),
  });

  await expect.poll(() => fetchExpenseIds(ana, group), POLL_OPTIONS).toHaveLength(12);
});

it('exits with the address when its port is in use', async () => {
  const { server } = await startInstance();
  const { host, port } = new URL(server.url);

  await expect(startServerProcess(server.databaseUrl, { PORT: port })).rejects.toThrow(
    `Cannot listen on ${host}`,
  );
});
