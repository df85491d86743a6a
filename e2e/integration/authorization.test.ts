import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { sendPhoto } from '@tallygrove/backend/images/testing/testPhotos';
import { decodeCursor, encodeCursor } from '@tallygrove/backend/sync/cursor';
import { inviteByEmail, requestRemoval } from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildCreation } from '@tallygrove/dev/testing/testMutations';
import { uuidv7 } from 'uuidv7';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { createScenario } from '../support/routes/createScenario.ts';
import { emptyReceiptScanner } from '../support/routes/emptyReceiptScanner.ts';
import { ROUTE_TABLE } from '../support/routes/routeTable.ts';
import type { Access, Role } from '../support/routes/routeTypes.ts';
import { sendRouteRequest } from '../support/routes/sendRouteRequest.ts';

const ROUTES = Object.keys(ROUTE_TABLE);
const ROLES: Role[] = ['anonymous', 'nonMember', 'removedMember', 'member', 'creator'];

const EXPECTED_OUTCOMES: Record<Access, Record<Role, number | 'ok'>> = {
  public: { anonymous: 'ok', nonMember: 'ok', removedMember: 'ok', member: 'ok', creator: 'ok' },
  user: { anonymous: 401, nonMember: 'ok', removedMember: 'ok', member: 'ok', creator: 'ok' },
  member: { anonymous: 401, nonMember: 404, removedMember: 404, member: 'ok', creator: 'ok' },
  creator: { anonymous: 401, nonMember: 404, removedMember: 404, member: 403, creator: 'ok' },
  secret: { anonymous: 401, nonMember: 401, removedMember: 401, member: 401, creator: 401 },
};

// Fastify publishes each new instance on this channel before any route is registered.
const routesByInstance = new Map<unknown, string[]>();
subscribe('fastify.initialization', ({ fastify }) => {
  const routes: string[] = [];
  routesByInstance.set(fastify, routes);
  fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
});

const server = await startTestServer({
  // These settings register the optional routes.
  settings: {
    metricsToken: 'metrics-secret',
    appLinks: {
      ios: { appId: 'ABCDE12345.com.example.app' },
      android: { packageName: 'com.example.app', certificateFingerprints: [] },
    },
  },
  services: { receiptScanner: emptyReceiptScanner },
});
afterAll(server.close);

async function getOutcome(route: string, role: Role) {
  const scenario = await createScenario(server, role, { isPro: ROUTE_TABLE[route].requiresPro });
  const request = await ROUTE_TABLE[route].prepare?.(scenario);
  const { status } = await sendRouteRequest(server.url, scenario.caller, route, request);
  return status < 300 ? 'ok' : status;
}

it('has a table entry for each registered route', () => {
  // A HEAD route runs the hooks and the handler of its GET route. OPTIONS is the CORS preflight.
  const routes = routesByInstance
    .get(server.app)
    .filter((route) => !/^(HEAD |OPTIONS \*)/.test(route));

  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routes.sort());
});

it.each(ROUTES)('%s admits only the roles of its access level', async (route) => {
  const outcomes = await Promise.all(
    ROLES.map(async (role) => [role, await getOutcome(route, role)]),
  );

  expect(Object.fromEntries(outcomes)).toEqual(EXPECTED_OUTCOMES[ROUTE_TABLE[route].access]);
});

describe.each(ROUTES.filter((route) => ROUTE_TABLE[route].requiresPro))('%s', (route) => {
  it.each([
    ['a free', {}],
    ['an expired', { isPro: true, proExpiresAt: '2020-01-01T00:00:00.000Z' }],
  ])('returns 402 to %s user', async (_plan, account) => {
    const { status } = await sendRouteRequest(server.url, await server.createUser(account), route);

    expect(status).toBe(402);
  });
});

describe('an id from another group', () => {
  function replaceId<Value>(value: Value, id: string, replacementId: string): Value {
    return JSON.parse(JSON.stringify(value).replaceAll(id, replacementId));
  }

  it.each([
    ['POST /expenses', 'person_not_in_group'],
    ['POST /settlements', 'person_not_in_group'],
    ['PATCH /expenses/:id', 'expense_not_found'],
    ['DELETE /expenses/:id', 'expense_not_found'],
    ['POST /expenses/:id/restore', 'expense_not_found'],
    ['GET /expenses/:id/revisions', 'expense_not_found'],
    ['POST /comments', 'expense_not_found'],
    ['POST /series/:id/stop', 'not_found'],
    ['POST /payments', 'person_not_in_group'],
    ['GET /payments/:id/checkout', 'expense_not_found'],
    ['POST /payments/:id/cancel', 'expense_not_found'],
    ['POST /groups/:id/conversions', 'conversion_outdated'],
    ['PUT /groups/:id/default-split', 'person_not_in_group'],
    ['PUT /groups/:id/creator', 'person_not_in_group'],
    ['POST /groups/:id/invite-code', 'person_not_in_group'],
    ['POST /groups/:id/invite-code/reset', 'person_not_in_group'],
    ['PATCH /groups/:id/people/:personId', 'person_not_in_group'],
    ['DELETE /groups/:id/people/:personId', 'person_not_in_group'],
    ['POST /groups/:id/people/:personId/restore', 'person_not_in_group'],
    ['DELETE /groups/:id/people/:personId/claim', 'person_not_in_group'],
    ['POST /groups/:id/people/:personId/invitation', 'person_not_in_group'],
  ])("is refused by %s beside the caller's own groupId", async (route, expectedCode) => {
    const scenario = await createScenario(server, 'nonMember', { isPro: true });
    const ownGroup = await scenario.caller.createGroup();
    const request = replaceId(
      await ROUTE_TABLE[route].prepare?.(scenario),
      scenario.groupId,
      ownGroup.groupId,
    );

    const { text } = await sendRouteRequest(server.url, scenario.caller, route, request);

    expect(JSON.parse(text).code).toBe(expectedCode);
  });

  it('is refused in a receipt item', async () => {
    const { caller, placeholderId } = await createScenario(server, 'nonMember');
    const items = [{ name: 'Soup', amountMinor: 1000, personIds: [placeholderId] }];

    const { data } = await caller.sendMutation(
      buildCreation(await caller.createGroup(), { items }),
    );

    expect(data.code).toBe('person_not_in_group');
  });

  it('is refused as an invitation to decline', async () => {
    const { creator, caller, groupId } = await createScenario(server, 'nonMember');
    const recipient = await server.createUser();
    await inviteByEmail(creator, groupId, recipient.user.email);
    const [{ id }] = (await recipient.fetchState()).account.invitations;

    expect((await caller.http.delete(`/invitations/${id}`)).status).toBe(404);
  });
});

describe.each(['nonMember', 'removedMember'] as const)('a %s', (role) => {
  it("gets 404 for a member's request repeated with its mutationId", async () => {
    const scenario = await createScenario(server, role);
    const creation = buildCreation(scenario);
    const mutationId = uuidv7();
    await scenario.creator.sendMutation(creation, mutationId);

    expect((await scenario.caller.sendMutation(creation, mutationId)).status).toBe(404);
  });

  it('syncs nothing with a cursor edited to hold other membership numbers', async () => {
    const { caller } = await createScenario(server, role);
    const cursor = decodeCursor((await caller.fetchState()).cursor);
    for (let membershipNumber = 0; membershipNumber < 20; membershipNumber += 1) {
      cursor.positions.set(membershipNumber, { sequence: 1, purgeCount: 0 });
    }

    const { data } = await caller.http.get('/sync', { params: { since: encodeCursor(cursor) } });

    expect(data).toMatchObject({ groupIds: [], changes: [] });
  });

  it.each(['/sync', '/activity', '/export.csv', '/backup.json'])(
    "finds none of the group's expenses in %s",
    async (url) => {
      const scenario = await createScenario(server, role, { isPro: true });
      await scenario.creator.addExpense(scenario, { description: 'Surprise party' });

      const { status, data } = await scenario.caller.http.get(url, { responseType: 'text' });

      expect([status, data]).toEqual([200, expect.not.stringContaining('Surprise party')]);
    },
  );

  it("cannot download the group's cover", async () => {
    const { creator, caller, groupId } = await createScenario(server, role);
    const { coverUrl } = (await sendPhoto(creator, `/groups/${groupId}/cover`)).data;

    expect((await caller.http.get(coverUrl)).data.message).toContain('not visible to the caller');
  });

  it("cannot download a member's avatar", async () => {
    const { creator, caller } = await createScenario(server, role);
    const { avatarUrl } = (await sendPhoto(creator, '/me/avatar')).data;

    expect((await caller.http.get(avatarUrl)).data.message).toContain('not visible to the caller');
  });
});

describe('the WebSocket', () => {
  it('refuses the session cookie from another origin', async () => {
    const { token } = await server.createUser();
    const socket = new WebSocket(`${server.url}/live`, {
      origin: 'https://other.example',
      headers: { cookie: `tallygrove_session=${token}` },
    });

    await expect(once(socket, 'open')).rejects.toThrow('Unexpected server response: 403');
  });

  it('has no hint published for a removed member', async () => {
    const [ana, ben] = [await server.createUser(), await server.createUser()];
    const { groupId, personIds } = await ana.createGroup({ members: [ben] });
    await requestRemoval(ana, groupId, personIds[1]);
    const publishSpy = vi.spyOn(server.dependencies.changeHub, 'publish');
    onTestFinished(() => publishSpy.mockRestore());

    await ana.addExpense({ groupId, personIds: [personIds[0]] });

    expect(publishSpy.mock.calls.flatMap(([userIds]) => [...userIds])).toEqual([ana.user.id]);
  });
});
