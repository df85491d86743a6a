import { createLogger } from '@tallygrove/backend/createLogger';
import { purgeExpiredData } from '@tallygrove/backend/purge/purgeExpiredData';
import { fetchInviteCode } from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { PASSWORD } from '../support/routes/accountRoutes.ts';
import { createScenario } from '../support/routes/createScenario.ts';
import { emptyReceiptScanner } from '../support/routes/emptyReceiptScanner.ts';
import { ROUTE_TABLE } from '../support/routes/routeTable.ts';
import { sendRouteRequest } from '../support/routes/sendRouteRequest.ts';

const SQL_OR_HASH_PATTERN =
  /failed query|insert into|delete from|update "|select "|\$1\b|\$argon2/i;

const logLines: string[] = [];
const server = await startTestServer({
  logger: createLogger('debug', { write: (line) => void logLines.push(line) }),
  services: { receiptScanner: emptyReceiptScanner },
});
afterAll(server.close);
beforeEach(() => {
  logLines.length = 0;
});

async function prepareCall(route: string) {
  const scenario = await createScenario(server, 'creator');
  const request = await ROUTE_TABLE[route].prepare?.(scenario);
  const { code, token, receipt } = request?.body ?? {};
  return {
    secrets: [scenario.caller.token, PASSWORD, code, token, receipt].filter(Boolean),
    send: () => sendRouteRequest(server.url, scenario.caller, route, request),
  };
}

function listLeaks(text: string, secrets: string[]) {
  // Timestamps, durations and ids can contain a six-digit code by chance.
  const textWithoutNumbers = text.replace(/"pid":\d+|\b[\da-f]{7,}\b/g, '');
  const leakedSecrets = secrets.filter((secret) =>
    (/^\d{6}$/.test(secret) ? textWithoutNumbers : text).includes(secret),
  );
  return [...leakedSecrets, ...(text.match(SQL_OR_HASH_PATTERN) ?? [])];
}

/** PostgreSQL puts the whole refused row in the `detail` of a check violation. */
async function failWritesTo(tableName: string) {
  const { pool } = server.dependencies;
  await pool.query(
    `alter table ${tableName} add constraint injected_fault check (false) not valid`,
  );
  onTestFinished(async () => {
    await pool.query(`alter table ${tableName} drop constraint injected_fault`);
  });
}

it.each(Object.keys(ROUTE_TABLE))(
  '%s neither logs nor returns a secret of its request',
  async (route) => {
    const { secrets, send } = await prepareCall(route);

    const { text } = await send();

    expect(listLeaks(text + logLines.join(''), secrets)).toEqual([]);
  },
);

it.each([
  ['POST /auth/code', 'sign_in_codes'],
  ['POST /auth/verify', 'sessions'],
  ['POST /auth/password', 'sessions'],
  ['PUT /me/password', 'users'],
  ['POST /invite-codes/join', 'groups'],
  ['POST /billing/receipts', 'subscriptions'],
  ['POST /expenses', 'expenses'],
  ['POST /imports', 'expenses'],
])('%s reveals no SQL or row when a write to %s fails', async (route, tableName) => {
  const { secrets, send } = await prepareCall(route);
  await failWritesTo(tableName);

  const { text } = await send();

  expect(text).toMatch(/^{"code":"internal_error","message":"request [\w-]+ failed"}$/);
  expect(logLines.join('')).toContain('injected_fault');
  expect(listLeaks(logLines.join(''), [...secrets, 'Failing row'])).toEqual([]);
});

it('does not log the token that a sign-in returns', async () => {
  const { send } = await prepareCall('POST /auth/password');

  const { token } = JSON.parse((await send()).text);

  expect(token).toHaveLength(43);
  expect(logLines.join('')).not.toContain(token);
});

it('does not log the code in an invite link', async () => {
  const { caller, groupId } = await createScenario(server, 'creator');
  const code = await fetchInviteCode(caller, groupId);

  await caller.http.get(`/join/${code}`);

  expect(logLines.join('')).not.toContain(code);
});

it('purges the payload of an email only once it has used all its attempts', async () => {
  const { pool } = server.dependencies;
  const addJob = "graphile_worker.add_job('sendMail', run_at => '2199-01-01', job_key => $1)";
  await pool.query(`select from ${addJob}`, ['retrying']);
  const [{ id }] = (await pool.query(`select id from ${addJob}`, ['failed'])).rows;
  await pool.query('select from graphile_worker.permanently_fail_jobs($1)', [[id]]);

  await purgeExpiredData(server.dependencies, new Date());

  const { rows } = await pool.query('select key from graphile_worker.jobs where key is not null');
  expect(rows).toEqual([{ key: 'retrying' }]);
});
