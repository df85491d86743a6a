import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildEdit } from '@tallygrove/dev/testing/testMutations';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

it('lists the latest 100 revisions, oldest first', async () => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  const id = await ana.addExpense(group);
  for (let version = 1; version <= 100; version += 1)
    await ana.mutate(buildEdit(group, id, version));

  const { data } = await ana.http.get(`/expenses/${id}/revisions`, {
    params: { groupId: group.groupId },
  });

  expect([data.revisions[0].version, data.revisions.at(-1).version]).toEqual([2, 101]);
});
