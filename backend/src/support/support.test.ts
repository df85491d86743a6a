import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { supportRequests } from './tables.ts';

const server = await startTestServer();
afterAll(server.close);

it('stores the request', async () => {
  const ana = await server.createUser();

  await ana.http.post('/support', { message: 'Where is my export?' });

  expect(
    await server.dependencies.db
      .select()
      .from(supportRequests)
      .where(eq(supportRequests.userId, ana.user.id)),
  ).toMatchObject([{ message: 'Where is my export?' }]);
});

it("emails the operator with the user's address as replyTo", async () => {
  const ana = await server.createUser();

  await ana.http.post('/support', { message: 'Is <b>this</b> a bug?' });

  const mail = await vi.waitUntil(
    () => server.mailer.messages.find(({ replyTo }) => replyTo === ana.user.email),
    60_000,
  );
  expect(mail).toMatchObject({
    to: 'support@tallygrove.example',
    text: expect.stringContaining('Is <b>this</b> a bug?'),
  });
});

it.each([
  { name: 'a blank message', message: '  ' },
  { name: '5,001 characters', message: 'x'.repeat(5001) },
  { name: 'a NUL character', message: 'a\0b' },
])('returns 400 for $name', async ({ message }) => {
  const ana = await server.createUser();

  expect((await ana.http.post('/support', { message })).status).toBe(400);
});

it('accepts five requests an hour', async () => {
  const ana = await server.createUser();

  const responses = await Promise.all(
    Array.from({ length: 6 }, () => ana.http.post('/support', { message: 'Help' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429]);
});
