import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { generateTestEmail } from '@tallygrove/dev/testing/testUser';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

const POLL_OPTIONS = { timeout: 60_000 };

it('writes the sign-in email in the requested language', async () => {
  const { http } = await server.createUser();
  const email = generateTestEmail();

  await http.post('/auth/code', { email, language: 'es' });

  await expect
    .poll(() => server.control.listMail(email), POLL_OPTIONS)
    .toMatchObject([{ subject: expect.stringMatching(/^\d{6} es tu código de Tallygrove$/) }]);
});

it("writes a notification in the recipient's language, not the actor's", async () => {
  const ana = await server.createUser({ language: 'fr' });
  const ben = await server.createUser({ name: 'Ben', language: 'de' });
  const group = await ana.createGroup({ members: [ben] });

  await ana.addExpense(group, { currency: 'EUR' });

  await expect
    .poll(() => server.control.listPushEvents(ben.user.id), POLL_OPTIONS)
    .toMatchObject([{ body: 'Ana hat „Dinner“ hinzugefügt\nDu schuldest 5,00\u00a0€' }]);
});
