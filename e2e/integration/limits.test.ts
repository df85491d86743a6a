import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { createGroup } from '@tallygrove/backend/groups/createGroup';
import { createPhoto } from '@tallygrove/backend/images/testing/testPhotos';
import { runWrite } from '@tallygrove/backend/sync/runWrite';
import { INVITE_CODE_LENGTH } from '@tallygrove/core/groups/inviteCode';
import { createNewPerson } from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildComment, buildCreation } from '@tallygrove/dev/testing/testMutations';
import { uuidv7 } from 'uuidv7';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createScenario } from '../support/routes/createScenario.ts';
import { buildImportRequest, GROUP_SETTINGS } from '../support/routes/requestBodies.ts';
import type { RouteRequest, Scenario } from '../support/routes/routeTypes.ts';
import { sendRouteRequest } from '../support/routes/sendRouteRequest.ts';
import { startServerProcess } from '../support/startServerProcess.ts';

// `server` arranges the data. Each request under test goes to the production entry point.
const server = await startTestServer();
const serverProcess = await startServerProcess(server.databaseUrl, {
  NODE_OPTIONS: '--max-old-space-size=192',
});
afterAll(async () => {
  await serverProcess.stop('SIGKILL');
  await server.close();
});

let scenario: Scenario;
beforeEach(async () => {
  scenario = await createScenario(server, 'creator');
});

/** Returns the status and the error message, such as `400 body/name ...`. */
async function fetchRefusal(route: string, request: RouteRequest) {
  const { status, text } = await sendRouteRequest(
    serverProcess.url,
    scenario.caller,
    route,
    request,
  );
  return `${status} ${JSON.parse(text).message}`;
}

function buildExpenseRequest(fields: object) {
  const creation = buildCreation(scenario);
  return { body: { ...creation, content: { ...creation.content, ...fields } } };
}

function buildGroupBody(placeholderCount = 0) {
  const people = Array.from({ length: placeholderCount }, () => createNewPerson());
  return { ...GROUP_SETTINGS, id: uuidv7(), creatorId: uuidv7(), isPrivatePair: false, people };
}

async function postRepeatedly(requestCount: number, url: string, body: object) {
  await Promise.all(
    Array.from({ length: requestCount }, () => scenario.caller.http.post(url, body)),
  );
}

describe('content limits', () => {
  const item = { name: 'Soup', amountMinor: 1, personIds: [] };

  it.each([
    ['amountMinor', /^400 .*amountMinor .*<=10000000000000$/, 10 ** 13 + 1],
    ['description', /^400 .*description .*<=200 characters/, 'x'.repeat(201)],
    ['notes', /^400 .*notes .*<=2000 characters/, 'x'.repeat(2001)],
    ['items', /^400 .*items .*<=200 items/, Array(201).fill(item)],
  ])('names the limit of %s', async (field, expectedRefusal, value) => {
    const request = buildExpenseRequest({ [field]: value });

    expect(await fetchRefusal('POST /expenses', request)).toMatch(expectedRefusal);
  });

  it('refuses a comment of 1,001 characters', async () => {
    const body = buildComment(
      scenario,
      await scenario.caller.addExpense(scenario),
      'x'.repeat(1001),
    );

    expect(await fetchRefusal('POST /comments', { body })).toMatch(
      /^400 .*text .*<=1000 characters/,
    );
  });

  it("refuses an expense that takes the group's absolute total to 2^53", async () => {
    await server.dependencies.pool.query(
      'update groups set absolute_total_minor = $1 where id = $2',
      [2 ** 53 - 1000, scenario.groupId],
    );

    expect(await fetchRefusal('POST /expenses', buildExpenseRequest({}))).toMatch(
      /^422 .*less than 2\^53/,
    );
  });

  it('refuses a weekly bill that started in 1970', async () => {
    const request = buildExpenseRequest({ date: '1970-01-01', recurrence: 'weekly' });

    expect(await fetchRefusal('POST /expenses', request)).toMatch(/^422 past copies .*exceed 120$/);
  });

  it('refuses a group of 101 members', async () => {
    expect(await fetchRefusal('POST /groups', { body: buildGroupBody(100) })).toMatch(
      /^422 .*100 members/,
    );
  });

  it("refuses a user's 501st group", async () => {
    await runWrite(server.dependencies, async (write) => {
      for (let groupCount = 1; groupCount < 500; groupCount += 1) {
        await createGroup(write, scenario.caller.user.id, buildGroupBody());
      }
    });

    expect(await fetchRefusal('POST /groups', { body: buildGroupBody() })).toMatch(
      /^422 .*500 groups/,
    );
  });
});

describe('attempt limits', () => {
  it('refuses the sixth attempt at a sign-in code', async () => {
    const { email } = scenario.caller.user;
    await postRepeatedly(1, '/auth/code', { email });
    const [{ subject }] = await server.control.listMail(email);
    const body = { email, code: subject.includes('000000') ? '111111' : '000000' };
    await postRepeatedly(5, '/auth/verify', body);

    expect(await fetchRefusal('POST /auth/verify', { body })).toBe('429 a code allows 5 attempts');
  });

  it('refuses the sixth sign-in code in an hour', async () => {
    const body = { email: scenario.caller.user.email };
    await postRepeatedly(5, '/auth/code', body);

    expect(await fetchRefusal('POST /auth/code', { body })).toMatch(
      /^429 .* 5 attempts in 60 minutes/,
    );
  });

  it('refuses the 11th wrong password', async () => {
    const body = { email: scenario.caller.user.email, password: 'wrong' };
    await postRepeatedly(10, '/auth/password', body);

    expect(await fetchRefusal('POST /auth/password', { body })).toMatch(
      /^429 .* 10 attempts in 15 minutes/,
    );
  });

  it('refuses the 11th wrong invite code', async () => {
    const body = { code: 'A'.repeat(INVITE_CODE_LENGTH) };
    await postRepeatedly(10, '/invite-codes/preview', body);

    expect(await fetchRefusal('POST /invite-codes/join', { body })).toMatch(
      /^429 .* 10 attempts in 15 minutes/,
    );
  });
});

describe('body limits', () => {
  it.each([
    ['/expenses', 1_048_576, 'application/json'],
    ['/receipts', 15_728_640, 'image/jpeg'],
    ['/imports', 20_971_520, 'application/x-ndjson'],
  ])(
    'POST %s refuses more than %i bytes before the body is sent',
    async (path, maxByteCount, contentType) => {
      const request = createHttpRequest(serverProcess.url + path, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${scenario.caller.token}`,
          'content-type': contentType,
          'content-length': maxByteCount + 1,
        },
      });
      request.flushHeaders();

      const [response] = await once(request, 'response');

      expect([response.statusCode, await readJson(response)]).toMatchObject([
        413,
        { message: expect.stringContaining(`${maxByteCount} bytes`) },
      ]);
    },
  );

  it('refuses an image of more than 50 megapixels', async () => {
    const body = await createPhoto().jpeg().toBuffer();
    const frameHeaderOffset = body.indexOf('ffc0', 0, 'hex');
    body.writeUInt16BE(5001, frameHeaderOffset + 5);
    body.writeUInt16BE(10_000, frameHeaderOffset + 7);

    expect(await fetchRefusal('POST /receipts', { body, contentType: 'image/jpeg' })).toBe(
      '413 image pixel count (50010000) exceeds 50000000',
    );
  });

  it('refuses an import of 20,001 rows', async () => {
    expect(await fetchRefusal('POST /imports', buildImportRequest(20_001))).toMatch(
      /^422 .*20000 rows/,
    );
  });

  it('accepts an expense with 200 items that are each shared by 100 members', async () => {
    const group = buildGroupBody(99);
    await scenario.caller.mutate({ type: 'createGroup', group });
    const personIds = [group.creatorId, ...group.people.map(({ id }) => id)];
    const items = Array(200).fill({ name: 'Soup', amountMinor: 5, personIds });
    const body = buildCreation({ groupId: group.id, personIds }, { items });

    const { status } = await sendRouteRequest(
      serverProcess.url,
      scenario.caller,
      'POST /expenses',
      { body },
    );

    expect(status).toBe(200);
  });

  it('validates 48,000 empty objects within the heap limit', async () => {
    const body = { payments: Array(240).fill({ content: { items: Array(200).fill({}) } }) };

    expect(await fetchRefusal('POST /settlements', { body })).toMatch(/^400 body\/payments/);
  });

  const invalidItems = Array(200).fill({ personIds: Array(100).fill(0) });

  it.each([
    ['340,000 empty objects', 'POST /groups', JSON.stringify({ people: Array(340_000).fill({}) })],
    [
      '460,000 values in arrays of valid length',
      'POST /settlements',
      JSON.stringify({ payments: Array(23).fill({ content: { items: invalidItems } }) }),
    ],
    ['500,000 nested arrays', 'POST /auth/code', '['.repeat(500_000) + ']'.repeat(500_000)],
  ])('refuses %s in %s', async (_name, route, body) => {
    expect(await fetchRefusal(route, { body, contentType: 'application/json' })).toBe(
      '413 body must not exceed 50000 JSON values',
    );
  });
});
