import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { getFreePort } from '@tallygrove/dev/testing/getFreePort';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { sql } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { uuidv7 } from 'uuidv7';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { findSession, revokeAllSessions } from '../auth/sessions.ts';
import { sendDuringWrite } from '../groups/testing/sendDuringWrite.ts';
import { createDueCopies } from '../recurring/createDueCopies.ts';
import { createGatewayPushSender } from './createGatewayPushSender.ts';
import type { PushSender } from './pushSender.ts';
import { sendActivityPush } from './sendActivityPush.ts';

const server = await startTestServer();
const { db } = server.dependencies;
afterAll(server.close);

describe('activity notifications', () => {
  async function createSharedGroup() {
    const ana = await server.createUser();
    const ben = await server.createUser({ name: 'Ben' });
    const group = await ana.createGroup({ name: 'Flat', members: [ben] });
    return { ana, ben, group, groupId: group.groupId };
  }

  async function listPushEventsAfterJobs({ user }: TestUser) {
    const openJobs = sql`select from graphile_worker.jobs where task_identifier = 'sendActivityPush'`;
    await vi.waitUntil(async () => (await db.execute(openJobs)).rowCount === 0, 60_000);
    return server.control.listPushEvents(user.id);
  }

  it("sends the sentence, the recipient's share and the item's path", async () => {
    const { ana, ben, group } = await createSharedGroup();

    const expenseId = await ana.addExpense(group, { description: 'Fish & <chips>' });

    expect(await listPushEventsAfterJobs(ben)).toMatchObject([
      {
        title: 'Flat',
        body: 'Ana added “Fish & <chips>”\nYou owe $5.00',
        path: `/expense/${expenseId}`,
      },
    ]);
  });

  it('notifies only the latest of several copies of a recurring bill', async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    await ana.addExpense(group, { recurrence: 'monthly', date: '2127-01-01' });

    await createDueCopies(server.dependencies, new Date('2127-04-15T12:00:00Z'));

    const { expenses } = await ana.fetchGroup(groupId);
    const paths = (await listPushEventsAfterJobs(ben)).map(({ path }) => path);
    const notifiedExpenses = expenses.filter(({ id }) => paths.includes(`/expense/${id}`));
    expect(notifiedExpenses.map(({ date }) => date)).toEqual(['2127-01-01', '2127-04-01']);
  });

  it('never notifies the actor', async () => {
    const { ana, group } = await createSharedGroup();

    await ana.addExpense(group);

    expect(await listPushEventsAfterJobs(ana)).toEqual([]);
  });

  it("formats the amount in the recipient's language", async () => {
    const { ana, ben, group } = await createSharedGroup();
    await ben.http.patch('/me', { language: 'de' });

    await ana.addExpense(group, { currency: 'EUR' });

    expect((await listPushEventsAfterJobs(ben))[0]?.body).toContain('5,00\u00a0€');
  });

  it('skips only the topics that the recipient turned off', async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    await ben.http.patch('/me', {
      notificationSettings: { ...ben.user.notificationSettings, expenses: false },
    });

    const expenseId = await ana.addExpense(group);
    await ana.mutate({ type: 'createComment', id: uuidv7(), groupId, expenseId, text: 'Thanks' });

    expect(await listPushEventsAfterJobs(ben)).toMatchObject([
      { body: 'Ana commented on “Dinner”\nThanks' },
    ]);
  });

  it('truncates a comment to 200 characters', async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    const expenseId = await ben.addExpense(group);

    await ana.mutate({
      type: 'createComment',
      id: uuidv7(),
      groupId,
      expenseId,
      text: '🍕'.repeat(500),
    });

    expect(await listPushEventsAfterJobs(ben)).toMatchObject([
      { body: `Ana commented on “Dinner”\n${'🍕'.repeat(200)}…` },
    ]);
  });

  it('does not notify a member who left', async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    await ben.http.delete(`/groups/${groupId}/people/${group.personIds[1]}`);

    await ana.addExpense(group, { splitBetween: group.personIds.slice(0, 1) });

    expect(await listPushEventsAfterJobs(ben)).toEqual([]);
  });

  it('attempts every recipient and fails the job when a delivery fails', async () => {
    const ana = await server.createUser();
    const group = await ana.createGroup({
      members: [await server.createUser(), await server.createUser()],
    });
    await ana.addExpense(group);
    const [event] = (await ana.http.get('/activity')).data.items;
    const send = vi.fn<PushSender['send']>().mockRejectedValue(new Error('gateway unavailable'));
    const dependencies = { ...server.dependencies, pushSender: { ...server.pushSender, send } };

    const job = sendActivityPush(dependencies, { groupId: group.groupId, eventId: event.id });

    await expect(job).rejects.toThrow('gateway unavailable');
    expect(send).toHaveBeenCalledTimes(2);
  });
});

describe('device token routes', () => {
  async function createRegisteredUser() {
    const testUser = await server.createUser();
    await testUser.http.put('/me/device-token', { token: 'phone-token', platform: 'ios' });
    return testUser;
  }

  it("registers a token for the caller's account", async () => {
    const { user } = await createRegisteredUser();

    expect(await server.control.listDeviceTokens(user.id)).toMatchObject([
      { token: 'phone-token', platform: 'ios' },
    ]);
  });

  it.each([
    { method: 'DELETE', url: '/me/device-token' },
    { method: 'POST', url: '/auth/sign-out', data: {} },
    { method: 'DELETE', url: '/me' },
  ])('removes the token on $method $url', async (config) => {
    const { user, http } = await createRegisteredUser();

    await http.request(config);

    expect(await server.control.listDeviceTokens(user.id)).toEqual([]);
  });

  it('removes the token when another device revokes its session', async () => {
    const { user } = await createRegisteredUser();
    const tablet = await server.createUser({ email: user.email });

    await tablet.http.post('/auth/sign-out-others', {});

    expect(await server.control.listDeviceTokens(user.id)).toEqual([]);
  });
});

describe('createGatewayPushSender', () => {
  const secret = `whsec_${btoa('a signing key for the test gateway')}`;
  const event = { id: 'event-1', title: 'Flat', body: 'Ana left', path: '/feed' };

  async function startGateway({ status = 200, invalidTokens = [] as string[] } = {}) {
    const requests: { id: unknown; payload: unknown }[] = [];
    const gateway = createServer(async (request, response) => {
      // Node types some headers as arrays, and the gateway receives none of them.
      const headers = request.headers as Record<string, string>;
      requests.push({
        id: headers['webhook-id'],
        payload: new Webhook(secret).verify(await readText(request), headers),
      });
      response
        .writeHead(status, { 'content-type': 'application/json' })
        .end(JSON.stringify({ invalidTokens }));
    });
    const port = await getFreePort();
    await once(gateway.listen(port, '127.0.0.1'), 'listening');
    onTestFinished(() => void gateway.close());
    return { requests, sender: createGatewayPushSender(db, `http://127.0.0.1:${port}`, secret) };
  }

  async function registerNewUser(sender: PushSender, token = uuidv7()) {
    const session = await findSession(db, (await server.createUser()).token);
    if (!session) throw new Error('the test user has no session');
    const device = {
      userId: session.userId,
      sessionId: session.id,
      token,
      platform: 'android',
    } as const;
    await sender.register(device);
    return device;
  }

  it("posts a signed notification with the user's devices", async () => {
    const { sender, requests } = await startGateway();
    const { userId, token } = await registerNewUser(sender);

    await sender.send(userId, event);

    expect(requests).toEqual([
      {
        id: 'event-1',
        payload: {
          devices: [{ token, platform: 'android' }],
          title: 'Flat',
          body: 'Ana left',
          data: { path: '/feed' },
        },
      },
    ]);
  });

  it('moves a token to the latest account that registers it', async () => {
    const { sender, requests } = await startGateway();
    const first = await registerNewUser(sender);
    const latest = await registerNewUser(sender, first.token);

    await sender.send(first.userId, { ...event, id: 'to-first' });
    await sender.send(latest.userId, { ...event, id: 'to-latest' });

    expect(requests).toMatchObject([{ id: 'to-latest' }]);
  });

  it("replaces a session's previous token", async () => {
    const { sender, requests } = await startGateway();
    const device = await registerNewUser(sender);
    await sender.register({ ...device, token: 'rotated-token' });

    await sender.send(device.userId, event);

    expect(requests).toMatchObject([{ payload: { devices: [{ token: 'rotated-token' }] } }]);
  });

  it('ignores a token that is registered while its session is revoked', async () => {
    const { sender, requests } = await startGateway();
    const device = await registerNewUser(sender);
    await sendDuringWrite(
      server.dependencies,
      (write) => revokeAllSessions(write.db, device.userId),
      () => sender.register(device),
    );

    await sender.send(device.userId, event);

    expect(requests).toEqual([]);
  });

  it('posts nothing after unregister', async () => {
    const { sender, requests } = await startGateway();
    const { userId, sessionId } = await registerNewUser(sender);
    await sender.unregister(sessionId);

    await sender.send(userId, event);

    expect(requests).toEqual([]);
  });

  it('deletes a token that the gateway reports as invalid', async () => {
    const { sender, requests } = await startGateway({ invalidTokens: ['stale-token'] });
    const { userId } = await registerNewUser(sender, 'stale-token');

    await sender.send(userId, event);
    await sender.send(userId, event);

    expect(requests).toHaveLength(1);
  });

  it('throws when the gateway returns 503', async () => {
    const { sender } = await startGateway({ status: 503 });
    const { userId } = await registerNewUser(sender);

    await expect(sender.send(userId, event)).rejects.toThrow('returned status 503');
  });
});
