import { type Backup, backupSchema } from '@tallygrove/core/api/backupSchemas';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { uuidv7 } from 'uuidv7';
import { afterAll, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

async function fetchBackup(user: TestUser) {
  return (await user.http.get<Backup>('/backup.json')).data;
}

/** Creates a Pro user whose one expense repeats, has a comment and is deleted. */
async function createUserWithHistory() {
  const ana = await server.createUser({ isPro: true, password: 'correct horse' });
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  const { groupId } = group;
  const expenseId = await ana.addExpense(group, { recurrence: 'yearly', date: '2100-01-01' });
  await ana.mutate({ type: 'createComment', id: uuidv7(), groupId, expenseId, text: 'Thanks' });
  await ana.http.delete(`/expenses/${expenseId}`, {
    params: { groupId, baseVersion: 1 },
    headers: { 'Idempotency-Key': uuidv7() },
  });
  return ana;
}

it('has the fields of backupSchema and no others', async () => {
  const backup = await fetchBackup(await createUserWithHistory());

  expect(backup).toEqual(backupSchema.parse(backup));
});

it('includes a deleted expense with its revisions and comments', async () => {
  expect(await fetchBackup(await createUserWithHistory())).toMatchObject({
    expenses: [{ description: 'Dinner', deletedAt: expect.any(String) }],
    revisions: [{ action: 'created' }, { action: 'deleted' }],
    comments: [{ text: 'Thanks' }],
  });
});

it('is valid JSON when an array spans several batches', async () => {
  const ana = await server.createUser({ isPro: true });
  await ana.createGroup({ placeholderNames: Array.from({ length: 60 }, () => 'Guest') });

  expect((await fetchBackup(ana)).people).toHaveLength(61);
});

it("omits other users' groups", async () => {
  await createUserWithHistory();

  expect(await fetchBackup(await server.createUser({ isPro: true }))).toMatchObject({
    groups: [],
    people: [],
    series: [],
    expenses: [],
    revisions: [],
    comments: [],
    activityEvents: [],
  });
});

it('returns 402 to a free user', async () => {
  const response = await (await server.createUser()).http.get('/backup.json');

  expect(response).toMatchObject({ status: 402, data: { code: 'pro_required' } });
});
