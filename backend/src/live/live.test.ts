import { once } from 'node:events';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';
import { createLogger } from '../createLogger.ts';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.close);
afterEach(() => vi.useRealTimers());

function openSocket({ token }: TestUser, url = server.url, options: ClientOptions = {}) {
  return new WebSocket(`${url}/live`, {
    ...options,
    headers: { authorization: `Bearer ${token}` },
  });
}

/** Hints are delivered in order, so every earlier one has been delivered once this one has. */
async function waitForPublishedHints() {
  const { changeHub } = server.dependencies;
  await new Promise<void>((resolve) => {
    changeHub.subscribe('sentinel', resolve);
    changeHub.publish(['sentinel']);
  });
}

/** Returns a socket that has received its first hint and has no other on the way. */
async function openIdleSocket(...socketArguments: Parameters<typeof openSocket>) {
  await waitForPublishedHints();
  const socket = openSocket(...socketArguments);
  await once(socket, 'message');
  return socket;
}

async function readMessage(socket: WebSocket) {
  return String((await once(socket, 'message'))[0]);
}

async function readCloseCode(socket: WebSocket) {
  return (await once(socket, 'close'))[0];
}

it('sends a hint on connect', async () => {
  expect(await readMessage(openSocket(await server.createUser()))).toBe('{"type":"changed"}');
});

it("closes a user's oldest socket when the 21st opens", async () => {
  const ana = await server.createUser();
  const closeCode = readCloseCode(await openIdleSocket(ana));

  await Promise.all(Array.from({ length: 20 }, () => readMessage(openSocket(ana))));

  expect(await closeCode).toBe(1006);
});

it('sends a hint when another member writes', async () => {
  const ana = await server.createUser();
  const ben = await server.createUser();
  const group = await ana.createGroup({ members: [ben] });
  const message = readMessage(await openIdleSocket(ben));

  await ana.addExpense(group);

  expect(await message).toBe('{"type":"changed"}');
});

it('closes with 1008 when the session is revoked', async () => {
  const phone = await server.createUser();
  const tablet = await server.createUser({ email: phone.user.email });
  const closeCode = readCloseCode(await openIdleSocket(tablet));

  await phone.http.post('/auth/sign-out-others', {});

  expect(await closeCode).toBe(1008);
});

it('closes with 1009 when a message exceeds 128 bytes', async () => {
  const socket = await openIdleSocket(await server.createUser());

  socket.send('x'.repeat(129));

  expect(await readCloseCode(socket)).toBe(1009);
});

it('terminates a peer that does not answer a ping', async () => {
  const ana = await server.createUser();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const socket = await openIdleSocket(ana, server.url, { autoPong: false });

  vi.advanceTimersByTime(60_000);

  expect(await readCloseCode(socket)).toBe(1006);
});

it('answers an unauthenticated upgrade with 401 and closes the connection', async () => {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');

  socket.write(
    'GET /live HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n',
  );

  expect(await readText(socket)).toMatch(/^HTTP\/1.1 401 /);
});

it('closes open sockets on shutdown', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  const closeCode = readCloseCode(
    await openIdleSocket(await server.createUser(), secondServer.url),
  );

  await secondServer.close();

  expect(await closeCode).toBe(1006);
});
