import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { createTestPayment } from '@tallygrove/core/testing/factories';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { uuidv7 } from 'uuidv7';
import { afterAll, expect, it } from 'vitest';
import { listMemberships } from '../groups/memberships.ts';

const server = await startTestServer();
afterAll(server.close);

async function createFlat() {
  const ana = await server.createUser();
  return { ana, group: await ana.createGroup({ placeholderNames: ['Ben'] }) };
}

async function listAbsoluteTotals(userId: string) {
  const memberships = await listMemberships(server.dependencies.db, userId);
  return memberships.map(({ group }) => group.absoluteTotalMinor);
}

it('adds expenses and refunds to the total of their own group', async () => {
  const { ana, group } = await createFlat();
  await ana.createGroup();

  await ana.addExpense(group, { amountMinor: 1000 });
  await ana.addExpense(group, { amountMinor: -300 });

  expect(await listAbsoluteTotals(ana.user.id)).toEqual([1300, 0]);
});

it("adds both of a settlement's payments in one group", async () => {
  const { ana, group } = await createFlat();
  const [anaId = '', benId = ''] = group.personIds;
  const payments = [500, 200].map((amountMinor) => ({
    id: uuidv7(),
    groupId: group.groupId,
    content: getExpenseContent(createTestPayment(anaId, benId, amountMinor)),
  }));

  await ana.mutate({ type: 'createSettlement', payments });

  expect(await listAbsoluteTotals(ana.user.id)).toEqual([700]);
});
