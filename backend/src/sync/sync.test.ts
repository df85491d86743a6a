import { applySyncPage } from '@tallygrove/core/sync/applySyncPage';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildComment, buildCreation, buildDeletion } from '@tallygrove/dev/testing/testMutations';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { activityEvents } from '../activity/tables.ts';
import { getExpense } from '../expenses/getExpense.ts';
import { expenses } from '../expenses/tables.ts';
import { groups } from '../groups/tables.ts';
import { purgeExpiredData } from '../purge/purgeExpiredData.ts';
import { decodeCursor, encodeCursor } from './cursor.ts';
import { resetEpoch } from './resetEpoch.ts';

const server = await startTestServer();
const { db } = server.dependencies;
afterAll(server.close);

let ana, group;
beforeEach(async () => {
  ana = await server.createUser();
  group = await ana.createGroup({ placeholderNames: ['Ben'] });
});

const fetchPage = async (since) => (await ana.http.get('/sync', { params: { since } })).data;
const purgeAfterDays = (dayCount) =>
  purgeExpiredData(server.dependencies, addDays(new Date(), dayCount));

describe('GET /sync', () => {
  it('returns only the rows that changed since the cursor', async () => {
    await ana.addExpense(group, { description: 'Rent' });
    const { cursor } = await ana.fetchState();
    await ana.addExpense(group, { description: 'Milk' });

    expect((await fetchPage(cursor)).changes).toMatchObject([
      { isSnapshot: false, people: [], expenses: [{ description: 'Milk' }] },
    ]);
  });

  it('continues a long history over several pages', async () => {
    await ana.addExpense(group, { description: 'Rent' });
    await db.update(groups).set({ changeSequence: 3000 }).where(eq(groups.id, group.groupId));
    await ana.addExpense(group, { description: 'Milk' });

    const firstPage = await fetchPage();

    expect([firstPage, await fetchPage(firstPage.cursor)]).toMatchObject([
      { hasMore: true, changes: [{ isSnapshot: true, expenses: [{ description: 'Rent' }] }] },
      { hasMore: false, changes: [{ isSnapshot: false, expenses: [{ description: 'Milk' }] }] },
    ]);
  });

  it('ends a page of large expenses at about 8 MB', async () => {
    for (const description of ['First', 'Second', 'Third'])
      await ana.addExpense(group, { description });
    const items = [{ name: 'x'.repeat(5_000_000), amountMinor: 1000, personIds: [] }];
    await db.update(expenses).set({ items }).where(eq(expenses.groupId, group.groupId));

    const firstPage = await fetchPage();

    expect([firstPage, await fetchPage(firstPage.cursor)]).toMatchObject([
      {
        hasMore: true,
        changes: [{ expenses: [{ description: 'First' }, { description: 'Second' }] }],
      },
      { hasMore: false, changes: [{ expenses: [{ description: 'Third' }] }] },
    ]);
  });

  it('serializes every field of an expense as the server reads it', async () => {
    const id = await ana.addExpense(group, { description: 'Café "Zoë" \\ 🍰', notes: 'a\nb' });
    await ana.mutate(buildDeletion(group, id, 1));

    const { changes } = await fetchPage();

    expect(changes[0].expenses).toStrictEqual([await getExpense(db, group.groupId, id)]);
  });

  it('misses no row while 12 writers commit concurrently', async () => {
    let state = await ana.fetchState();
    let isWriting = true;
    async function addTenExpenses() {
      for (let count = 0; count < 10; count += 1) await ana.addExpense(group);
    }

    const writers = Promise.all(Array.from({ length: 12 }, addTenExpenses)).finally(
      () => (isWriting = false),
    );
    while (isWriting) state = applySyncPage(state, await fetchPage(state.cursor));
    await writers;
    state = applySyncPage(state, await fetchPage(state.cursor));

    expect(state.groups.get(group.groupId).expenses).toHaveLength(120);
  });

  it("delivers a profile edit through the user's people", async () => {
    const ben = await server.createUser();
    await ana.createGroup({ members: [ben] });
    const { cursor } = await ana.fetchState();

    await ben.http.patch('/me', { name: 'Benedict' });

    expect((await fetchPage(cursor)).changes).toMatchObject([{ people: [{ name: 'Benedict' }] }]);
  });

  it('sends a snapshot for a cursor from another epoch', async () => {
    const { cursor } = await ana.fetchState();
    await resetEpoch(db);
    expect((await fetchPage(cursor)).changes).toMatchObject([{ isSnapshot: true }]);
  });

  it('sends a snapshot for a cursor that is ahead of the server', async () => {
    const cursor = decodeCursor((await ana.fetchState()).cursor);
    for (const position of cursor.positions.values()) position.sequence += 1;
    expect((await fetchPage(encodeCursor(cursor))).changes).toMatchObject([{ isSnapshot: true }]);
  });

  it("sends only the caller's groups for another user's cursor", async () => {
    const { cursor } = await ana.fetchState();
    await ana.addExpense(group);
    const stranger = await server.createUser();
    expect((await stranger.http.get('/sync', { params: { since: cursor } })).data).toMatchObject({
      groupIds: [],
      changes: [],
    });
  });

  it('refuses a malformed cursor', async () => {
    expect(await fetchPage('not-a-cursor')).toMatchObject({ code: 'invalid_cursor' });
  });

  it('keeps the cursor of 500 groups with a million changes each under 8 kB', () => {
    const positions = new Map(
      Array.from({ length: 500 }, (_, index) => [
        10_000 + index,
        { sequence: 1_000_000, purgeCount: 1000 },
      ]),
    );
    expect(encodeCursor({ epoch: uuidv7(), userSequence: 10_500, positions }).length).toBeLessThan(
      8000,
    );
  });
});

describe('mutations', () => {
  it('record one activity event when the request is repeated', async () => {
    const creation = buildCreation(group);
    const mutationId = uuidv7();
    await ana.sendMutation(creation, mutationId);
    await ana.sendMutation(creation, mutationId);
    expect(await db.$count(activityEvents, eq(activityEvents.targetId, creation.id))).toBe(1);
  });

  it('repeat a refusal after its cause is gone', async () => {
    const creation = buildCreation(group);
    const mutationId = uuidv7();
    await ana.mutate({ type: 'deleteGroup', groupId: group.groupId });
    await ana.sendMutation(creation, mutationId);
    await ana.mutate({ type: 'restoreGroup', groupId: group.groupId });
    expect((await ana.sendMutation(creation, mutationId)).data.code).toBe('group_deleted');
  });
});

describe('the purge', () => {
  it('keeps an expense that was deleted 89 days ago', async () => {
    await ana.mutate(buildDeletion(group, await ana.addExpense(group), 1));
    await purgeAfterDays(89);
    expect((await ana.fetchGroup(group.groupId)).expenses).toHaveLength(1);
  });

  it('removes an expired expense and its comments from a device that had them', async () => {
    await ana.addExpense(group, { description: 'Kept' });
    const expenseId = await ana.addExpense(group);
    await ana.mutate(buildComment(group, expenseId));
    await ana.mutate(buildDeletion(group, expenseId, 1));
    const cached = await ana.fetchState();

    await purgeAfterDays(91);

    const synced = applySyncPage(cached, await fetchPage(cached.cursor));
    expect(synced.groups.get(group.groupId)).toMatchObject({
      expenses: [{ description: 'Kept' }],
      comments: [],
    });
  });

  it("removes an expired expense's activity events", async () => {
    const expenseId = await ana.addExpense(group);
    await ana.mutate(buildDeletion(group, expenseId, 1));
    await purgeAfterDays(91);
    expect(await db.$count(activityEvents, eq(activityEvents.targetId, expenseId))).toBe(0);
  });

  it('removes a group that was deleted 91 days ago', async () => {
    await ana.addExpense(group);
    await ana.mutate({ type: 'deleteGroup', groupId: group.groupId });
    await purgeAfterDays(91);
    expect((await fetchPage()).groupIds).toEqual([]);
  });
});
