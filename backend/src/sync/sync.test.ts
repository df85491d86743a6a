import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

it('returns only the rows that changed since the cursor', async () => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  await ana.addExpense(group, { description: 'Rent' });
  const { cursor } = await ana.fetchState();
  await ana.addExpense(group, { description: 'Milk' });

  const { data } = await ana.http.get('/sync', { params: { since: cursor } });

  expect(data.changes).toMatchObject([
    { isSnapshot: false, people: [], expenses: [{ description: 'Milk' }] },
  ]);
});
