import { syncPageSchema } from '@tallygrove/core/api/syncSchemas';
import { uuidv7 } from 'uuidv7';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../testing/startTestServer.ts';
import {
  buildComment,
  buildCreation,
  buildDeletion,
  buildEdit,
  buildRestoration,
} from '../testing/testMutations.ts';
import { startInMemoryServer } from './startInMemoryServer.ts';

describe.each([
  ['the backend', startTestServer],
  ['the in-memory server', startInMemoryServer],
])('%s', (_name, startServer) => {
  let server, ana, ben, group, expenseId;

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    ana = await server.createUser({ name: 'Ana' });
    ben = await server.createUser({ name: 'Ben' });
    group = await ana.createGroup({ members: [ben] });
    expenseId = await ana.addExpense(group, { description: 'Rent' });
  });

  const fetchExpenses = async () => (await ben.fetchGroup(group.groupId)).expenses;
  const requestRevisions = (user) =>
    user.http.get(`/expenses/${expenseId}/revisions`, { params: { groupId: group.groupId } });

  it('answers GET /sync in the documented shape', async () => {
    await ana.mutate(buildComment(group, expenseId));
    const { data } = await ben.http.get('/sync');
    expect(syncPageSchema.parse(data)).toEqual(data);
  });

  it('delivers an expense to another member', async () => {
    expect(await fetchExpenses()).toMatchObject([
      { description: 'Rent', version: 1, createdBy: group.personIds[0] },
    ]);
  });

  it('sends no changes for a current cursor', async () => {
    const { cursor } = await ben.fetchState();
    expect((await ben.http.get('/sync', { params: { since: cursor } })).data.changes).toEqual([]);
  });

  it('returns 401 for an unknown token', async () => {
    expect(
      (await ana.http.get('/sync', { headers: { Authorization: 'Bearer unknown' } })).status,
    ).toBe(401);
  });

  it("returns 404 for a non-member's write", async () => {
    const stranger = await server.createUser();
    expect((await stranger.sendMutation(buildCreation(group))).status).toBe(404);
  });

  it("returns 404 for a non-member's read", async () => {
    expect((await requestRevisions(await server.createUser())).status).toBe(404);
  });

  it('stores a revision with its editor for each version', async () => {
    await ben.mutate(buildEdit(group, expenseId, 1, { amountMinor: 2000 }));
    expect((await requestRevisions(ana)).data.revisions).toMatchObject([
      {
        version: 1,
        action: 'created',
        editorId: group.personIds[0],
        snapshot: { amountMinor: 1000 },
      },
      {
        version: 2,
        action: 'edited',
        editorId: group.personIds[1],
        snapshot: { amountMinor: 2000 },
      },
    ]);
  });

  it('returns 409 and keeps the current version when baseVersion is stale', async () => {
    await ben.mutate(buildEdit(group, expenseId, 1, { amountMinor: 2000 }));
    const { status } = await ana.sendMutation(
      buildEdit(group, expenseId, 1, { amountMinor: 3000 }),
    );
    expect(status).toBe(409);
    expect(await fetchExpenses()).toMatchObject([{ amountMinor: 2000, version: 2 }]);
  });

  it('stores the losing edit of a conflict once, as a revision that is not applied', async () => {
    await ben.mutate(buildEdit(group, expenseId, 1));
    const mutationId = uuidv7();
    const staleEdit = buildEdit(group, expenseId, 1, { amountMinor: 3000 });
    await ana.sendMutation(staleEdit, mutationId);
    await ana.sendMutation(staleEdit, mutationId);
    expect(
      (await requestRevisions(ana)).data.revisions.filter(({ isApplied }) => !isApplied),
    ).toMatchObject([{ version: 2, snapshot: { amountMinor: 3000 } }]);
  });

  it('returns the first outcome for a repeated mutationId, before the version check', async () => {
    const mutationId = uuidv7();
    await ana.sendMutation(buildEdit(group, expenseId, 1), mutationId);
    expect(await ana.sendMutation(buildEdit(group, expenseId, 1), mutationId)).toMatchObject({
      status: 200,
      data: { mutationId, version: 2 },
    });
  });

  it('creates one expense for concurrent requests with one mutationId', async () => {
    const mutationId = uuidv7();
    const creation = buildCreation(group);
    const responses = await Promise.all(
      [1, 2, 3].map(() => ana.sendMutation(creation, mutationId)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await fetchExpenses()).toHaveLength(2);
  });

  it("does not return another user's outcome for the same mutationId", async () => {
    const mutationId = uuidv7();
    await ana.sendMutation(buildEdit(group, expenseId, 1), mutationId);
    expect((await ben.sendMutation(buildEdit(group, expenseId, 2), mutationId)).data.version).toBe(
      3,
    );
  });

  it('refuses a second expense with the same id', async () => {
    expect((await ana.sendMutation({ ...buildCreation(group), id: expenseId })).data.code).toBe(
      'id_in_use',
    );
  });

  it('refuses shares that differ from the computed split', async () => {
    const creation = buildCreation(group);
    creation.content.shares[0].owedMinor += 1;
    expect(await ana.sendMutation(creation)).toMatchObject({
      status: 422,
      data: { code: 'split_mismatch' },
    });
  });

  it('refuses a payer from another group', async () => {
    const otherGroup = await ana.createGroup();
    expect(
      (await ana.sendMutation(buildCreation(group, { paidBy: otherGroup.personIds[0] }))).data.code,
    ).toBe('person_not_in_group');
  });

  it('sets deletedAt on deletion', async () => {
    await ana.mutate(buildDeletion(group, expenseId, 1));
    expect(await fetchExpenses()).toMatchObject([{ deletedAt: expect.any(String), version: 2 }]);
  });

  it('clears deletedAt on restoration', async () => {
    await ana.mutate(buildDeletion(group, expenseId, 1));
    await ben.mutate(buildRestoration(group, expenseId, 2));
    expect(await fetchExpenses()).toMatchObject([{ deletedAt: null, version: 3 }]);
  });

  it('returns 409 for the deletion of a version that was since edited', async () => {
    await ben.mutate(buildEdit(group, expenseId, 1));
    expect((await ana.sendMutation(buildDeletion(group, expenseId, 1))).status).toBe(409);
  });

  it('delivers a comment to another member', async () => {
    await ana.mutate(buildComment(group, expenseId, 'Paid early'));
    expect((await ben.fetchGroup(group.groupId)).comments).toMatchObject([
      { text: 'Paid early', authorId: group.personIds[0] },
    ]);
  });

  it('returns 404 for a comment on an unknown expense', async () => {
    expect((await ana.sendMutation(buildComment(group, uuidv7()))).status).toBe(404);
  });
});
