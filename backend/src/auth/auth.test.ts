import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { getFreePort } from '@tallygrove/dev/testing/getFreePort';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { generateTestEmail } from '@tallygrove/dev/testing/testUser';
import { eq, like } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../createLogger.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { createSmtpMailer } from '../mail/mailer.ts';
import { getUserRow } from '../users/userQueries.ts';
import { attemptCounters, sessions, signInCodes } from './tables.ts';

const REFUSED_EMAIL = 'refused@example.com';
const PAST_TIMESTAMP = '2020-01-01T00:00:00.000Z';

const messagesByEmail = new Map<string, string>();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address === REFUSED_EMAIL ? new Error('mailbox unavailable') : undefined),
  async onData(stream, { envelope }, done) {
    const message = await readText(stream);
    for (const { address } of envelope.rcptTo) messagesByEmail.set(address, message);
    done();
  },
});
const smtpPort = await getFreePort();
await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');

const server = await startTestServer({
  logger: createLogger('silent'),
  services: {
    mailer: createSmtpMailer(`smtp://127.0.0.1:${smtpPort}`, 'hello@tallygrove.example'),
  },
});
const { db } = server.dependencies;
afterAll(async () => {
  await server.close();
  await new Promise<void>((resolve) => smtpServer.close(resolve));
});

function postJson(url: string, body: object) {
  return server.app.inject({ method: 'POST', url, body });
}

async function getSyncStatus(headers: Record<string, string>) {
  return (await server.app.inject({ url: '/sync', headers })).statusCode;
}

async function requestCode(email = generateTestEmail()) {
  await postJson('/auth/code', { email });
  const code = /^Subject: (\d{6})/m.exec(messagesByEmail.get(email) ?? '')?.[1];
  if (!code) throw new Error(`no code was delivered to ${email}`);
  return { email, code };
}

function postWrongCode({ email, code }: { email: string; code: string }) {
  return postJson('/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });
}

async function signInWithCookie() {
  const response = await postJson('/auth/verify', { ...(await requestCode()), useCookie: true });
  return { response, cookie: `tallygrove_session=${response.cookies[0]?.value}` };
}

describe('sign-in codes', () => {
  it('returns a working token for the code delivered by SMTP', async () => {
    const { token } = (await postJson('/auth/verify', await requestCode())).json();

    expect(await getSyncStatus({ authorization: `Bearer ${token}` })).toBe(200);
  });

  it('signs in to the existing account whatever the case of the address', async () => {
    const { user } = await server.createUser();
    const { code } = await requestCode(user.email);

    const response = await postJson('/auth/verify', { email: user.email.toUpperCase(), code });

    expect(response.json().user.id).toBe(user.id);
  });

  it('stores the code as an argon2id hash', async () => {
    const { email } = await requestCode();

    const rows = await db.select().from(signInCodes).where(eq(signInCodes.email, email));

    expect(getOnlyRow(rows).codeHash).toMatch(/^\$argon2id\$/);
  });

  it('returns 401 for a wrong code and counts the attempt', async () => {
    const response = await postWrongCode(await requestCode());

    expect(response.statusCode).toBe(401);
    expect(response.json()).toMatchObject({
      code: 'code_invalid',
      details: { remainingAttemptCount: 4 },
    });
  });

  it('refuses the correct code after five concurrent wrong ones', async () => {
    const credentials = await requestCode();
    await Promise.all(Array.from({ length: 5 }, () => postWrongCode(credentials)));

    const response = await postJson('/auth/verify', credentials);

    expect(response.json().code).toBe('code_attempts_exceeded');
  });

  it('refuses an expired code', async () => {
    const credentials = await requestCode();
    await db
      .update(signInCodes)
      .set({ expiresAt: PAST_TIMESTAMP })
      .where(eq(signInCodes.email, credentials.email));

    expect((await postJson('/auth/verify', credentials)).json().code).toBe('code_expired');
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([
      postJson('/auth/verify', credentials),
      postJson('/auth/verify', credentials),
    ]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401]);
  });

  it('returns 429 for the sixth code in an hour', async () => {
    const email = generateTestEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    expect((await postJson('/auth/code', { email })).statusCode).toBe(429);
  });

  it('sends codes again once the window of the limit has ended', async () => {
    const email = generateTestEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
    await db
      .update(attemptCounters)
      .set({ expiresAt: PAST_TIMESTAMP })
      .where(like(attemptCounters.key, `%:${email}`));

    expect((await postJson('/auth/code', { email })).statusCode).toBe(200);
  });

  it('returns 503 when the SMTP server refuses the message', async () => {
    expect((await postJson('/auth/code', { email: REFUSED_EMAIL })).statusCode).toBe(503);
  });

  it('keeps the earlier code valid when a new one cannot be sent', async () => {
    const { email, code } = await requestCode();
    vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(new Error('SMTP timeout'));

    await postJson('/auth/code', { email });

    expect((await postJson('/auth/verify', { email, code })).statusCode).toBe(200);
  });

  it('returns 400 for a malformed address', async () => {
    expect((await postJson('/auth/code', { email: 'ana' })).statusCode).toBe(400);
  });
});

describe('sessions', () => {
  it('returns 401 without a token', async () => {
    expect(await getSyncStatus({})).toBe(401);
  });

  it('returns 401 for an expired session', async () => {
    const ana = await server.createUser();
    await db
      .update(sessions)
      .set({ expiresAt: PAST_TIMESTAMP })
      .where(eq(sessions.userId, ana.user.id));

    expect((await ana.http.get('/sync')).status).toBe(401);
  });

  it('does not store the token', async () => {
    const ana = await server.createUser();

    const rows = await db.select().from(sessions).where(eq(sessions.userId, ana.user.id));

    expect(Object.values(getOnlyRow(rows))).not.toContain(ana.token);
  });

  it('sets an HttpOnly cookie in place of the token when useCookie is true', async () => {
    const { response } = await signInWithCookie();

    expect(response.json().token).toBeNull();
    expect(response.cookies).toMatchObject([
      { name: 'tallygrove_session', httpOnly: true, sameSite: 'Strict' },
    ]);
  });

  it("accepts the cookie only from the web app's origin", async () => {
    const { cookie } = await signInWithCookie();

    expect(await getSyncStatus({ cookie, origin: server.url })).toBe(200);
    expect(await getSyncStatus({ cookie, origin: 'https://other.example' })).toBe(403);
  });

  it.each([
    { url: '/auth/sign-out', callerStatus: 401, otherStatus: 200 },
    { url: '/auth/sign-out-others', callerStatus: 200, otherStatus: 401 },
  ])(
    'after $url, the caller gets $callerStatus and another device $otherStatus',
    async ({ url, callerStatus, otherStatus }) => {
      const phone = await server.createUser();
      const tablet = await server.createUser({ email: phone.user.email });

      await phone.http.post(url, {});

      expect((await phone.http.get('/sync')).status).toBe(callerStatus);
      expect((await tablet.http.get('/sync')).status).toBe(otherStatus);
    },
  );
});

describe('passwords', () => {
  const password = 'correct horse';
  const newPassword = 'battery staple';

  it('replaces a forgotten password with an email code', async () => {
    const ana = await server.createUser({ password });
    const { email, code } = await requestCode(ana.user.email);

    await ana.http.put('/me/password', { newPassword, code });

    expect((await postJson('/auth/password', { email, password: newPassword })).statusCode).toBe(
      200,
    );
    expect((await postJson('/auth/password', { email, password })).statusCode).toBe(401);
  });

  it('stores a first password as an argon2id hash', async () => {
    const ana = await server.createUser();
    const { code } = await requestCode(ana.user.email);

    await ana.http.put('/me/password', { newPassword, code });

    expect((await getUserRow(db, ana.user.id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  it.each([
    { body: { newPassword }, expectedCode: 'reauthentication_required' },
    { body: { newPassword, currentPassword: 'wrong password' }, expectedCode: 'password_invalid' },
    { body: { newPassword, code: '123456' }, expectedCode: 'code_invalid' },
    {
      body: { newPassword: 'too short', currentPassword: password },
      expectedCode: 'invalid_request',
    },
  ])('refuses a change with $expectedCode', async ({ body, expectedCode }) => {
    const ana = await server.createUser({ password });

    expect((await ana.http.put('/me/password', body)).data.code).toBe(expectedCode);
  });

  it('revokes only the other sessions on a change', async () => {
    const phone = await server.createUser();
    const tablet = await server.createUser({ email: phone.user.email, password });

    await phone.http.put('/me/password', { newPassword, currentPassword: password });

    expect((await phone.http.get('/sync')).status).toBe(200);
    expect((await tablet.http.get('/sync')).status).toBe(401);
  });

  it('answers a wrong password and an unknown address identically', async () => {
    const { user } = await server.createUser({ password });

    const known = await postJson('/auth/password', { email: user.email, password: 'wrong' });
    const unknown = await postJson('/auth/password', { email: generateTestEmail(), password });

    expect([known.statusCode, unknown.statusCode]).toEqual([401, 401]);
    expect(unknown.body).toBe(known.body);
  });

  it('returns 429 after ten wrong passwords', async () => {
    const { email } = (await server.createUser({ password })).user;
    await Promise.all(
      Array.from({ length: 10 }, () => postJson('/auth/password', { email, password: 'wrong' })),
    );

    expect((await postJson('/auth/password', { email, password })).statusCode).toBe(429);
  });
});
