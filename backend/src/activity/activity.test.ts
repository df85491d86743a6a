import { listReadPositions } from '@tallygrove/core/activity/listReadPositions';
import type { ActivityPage } from '@tallygrove/core/api/activitySchemas';
import { createTestContent, type TestContentOptions } from '@tallygrove/core/testing/factories';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestGroup, TestUser } from '@tallygrove/dev/testing/testUser';
import { eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { afterAll, describe, expect, it, vi } from 'vitest';
import type { Database } from '../db/database.ts';
import { getOnlyRow } from '../db/getOnlyRow.ts';
import { runTransaction } from '../db/runTransaction.ts';
import { expenses } from '../expenses/tables.ts';
import { memberships } from '../groups/tables.ts';

const server = await startTestServer();
afterAll(server.close);

async function createSharedGroup() {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben] });
  return { ana, ben, group, groupId: group.groupId };
}

async function fetchPage({ http }: TestUser, before?: string | null) {
  return (await http.get<ActivityPage>('/activity', { params: { before } })).data;
}

async function fetchUnreadCount(testUser: TestUser) {
  return (await testUser.fetchState()).unreadActivityCount;
}

function editFirstVersion(
  editor: TestUser,
  { groupId, personIds }: TestGroup,
  id: string,
  options: TestContentOptions,
) {
  const content = createTestContent({ paidBy: personIds[0], splitBetween: personIds, ...options });
  return editor.sendMutation({
    type: 'updateExpense',
    id,
    groupId,
    content,
    baseVersion: 1,
    seriesScope: 'single',
    timeZone: 'UTC',
  });
}

function resetReadPositions(db: Database, { groupId }: TestGroup) {
  return db
    .update(memberships)
    .set({ lastReadSequence: 0 })
    .where(eq(memberships.groupId, groupId));
}

function waitForBlockedQuery() {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return vi.waitUntil(async () => (await server.dependencies.pool.query(query)).rowCount, 60_000);
}

describe('GET /activity', () => {
  it("returns each event's own version with its effect on the caller", async () => {
    const { ana, ben, group } = await createSharedGroup();
    const id = await ana.addExpense(group, { description: 'Dinner', amountMinor: 1000 });
    await editFirstVersion(ana, group, id, { description: 'Lunch', amountMinor: 3000 });

    expect((await fetchPage(ben)).items).toMatchObject([
      { type: 'expense_edited', entry: { id, description: 'Lunch', netMinor: -1500 } },
      { type: 'expense_added', entry: { id, description: 'Dinner', netMinor: -500 } },
      { type: 'group_created', entry: null },
    ]);
  });

  it('ignores the losing edit of a version conflict', async () => {
    const { ana, ben, group } = await createSharedGroup();
    const id = await ana.addExpense(group);
    await editFirstVersion(ana, group, id, { description: 'Applied' });
    await editFirstVersion(ben, group, id, { description: 'Conflicting' });

    expect((await fetchPage(ben)).items[0]?.entry?.description).toBe('Applied');
  });

  it('returns a comment with its expense as it was then', async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    const expenseId = await ana.addExpense(group, { description: 'Dinner' });
    await ben.mutate({ type: 'createComment', id: uuidv7(), groupId, expenseId, text: 'Thanks' });
    await editFirstVersion(ana, group, expenseId, { description: 'Lunch' });

    expect((await fetchPage(ana)).items[1]).toMatchObject({
      commentText: 'Thanks',
      entry: { id: expenseId, description: 'Dinner' },
    });
  });

  it('returns a stopped series with its description', async () => {
    const { ana, group, groupId } = await createSharedGroup();
    await ana.addExpense(group, { description: 'Rent', recurrence: 'monthly', date: '2199-01-01' });
    const series = getOnlyRow((await ana.fetchGroup(groupId)).series);
    await ana.mutate({ type: 'stopSeries', groupId, seriesId: series.id });

    expect((await fetchPage(ana)).items[0]).toMatchObject({
      type: 'series_stopped',
      entry: { description: 'Rent' },
    });
  });

  it('returns a null entry for an expense that no longer exists', async () => {
    const { ana, group } = await createSharedGroup();
    await server.dependencies.db
      .delete(expenses)
      .where(eq(expenses.id, await ana.addExpense(group)));

    expect((await fetchPage(ana)).items[0]).toMatchObject({ type: 'expense_added', entry: null });
  });

  it("omits other users' groups", async () => {
    await createSharedGroup();

    expect(await fetchPage(await server.createUser())).toEqual({ items: [], nextCursor: null });
  });

  it('returns every event once, newest first, with more groups than fit a page', async () => {
    const ana = await server.createUser();
    const firstGroup = await ana.createGroup();
    const expectedTargetIds = [firstGroup.groupId];
    for (let index = 0; index < 34; index += 1) {
      expectedTargetIds.unshift((await ana.createGroup()).groupId);
      if (index % 2 === 0) expectedTargetIds.unshift(await ana.addExpense(firstGroup));
    }

    const firstPage = await fetchPage(ana);
    const lastPage = await fetchPage(ana, firstPage.nextCursor);

    expect([...firstPage.items, ...lastPage.items].map(({ targetId }) => targetId)).toEqual(
      expectedTargetIds,
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('returns 400 for a malformed cursor', async () => {
    const ana = await server.createUser();

    expect((await ana.http.get('/activity?before=yesterday')).status).toBe(400);
  });
});

describe('unread marks', () => {
  it('marks an event unread for every member except its actor', async () => {
    const { ana, ben, group } = await createSharedGroup();
    await ana.addExpense(group);

    expect((await fetchPage(ana)).items[0]?.isUnread).toBe(false);
    expect((await fetchPage(ben)).items[0]?.isUnread).toBe(true);
  });

  it('counts at most 100 unread events across groups', async () => {
    const { ana, ben, group } = await createSharedGroup();
    for (const sharedGroup of [group, await ana.createGroup({ members: [ben] })]) {
      for (let count = 0; count < 51; count += 1) await ana.addExpense(sharedGroup);
    }

    expect(await fetchUnreadCount(ben)).toBe(100);
  });

  it('leaves an event unread that arrived after the page was fetched', async () => {
    const { ana, ben, group } = await createSharedGroup();
    await ana.addExpense(group);
    const { items } = await fetchPage(ben);
    await ana.addExpense(group);

    await ben.http.post('/activity/read', { positions: listReadPositions(items) });

    expect((await fetchPage(ben)).items.map(({ isUnread }) => isUnread)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("clamps a position to the group's sequence", async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    await ben.http.post('/activity/read', { positions: [{ groupId, changeSequence: 1000 }] });

    await ana.addExpense(group);

    expect(await fetchUnreadCount(ben)).toBe(1);
  });

  it('never moves a position back', async () => {
    const { ana, ben, group, groupId } = await createSharedGroup();
    await ana.addExpense(group);
    await ben.http.post('/activity/read-all', {});

    await ben.http.post('/activity/read', { positions: [{ groupId, changeSequence: 1 }] });

    expect(await fetchUnreadCount(ben)).toBe(0);
  });

  it('locks memberships in group order, whatever the order of positions', async () => {
    const { ana, ben, group: firstGroup } = await createSharedGroup();
    const secondGroup = await ana.createGroup({ members: [ben] });
    // The update moves the first group's rows to the end of the table.
    await resetReadPositions(server.dependencies.db, firstGroup);
    const positions = [secondGroup, firstGroup].map(({ groupId }) => ({
      groupId,
      changeSequence: 1000,
    }));

    const { pendingResponse } = await runTransaction(
      server.dependencies.db,
      async (transaction) => {
        await resetReadPositions(transaction, firstGroup);
        const result = { pendingResponse: ben.http.post('/activity/read', { positions }) };
        await waitForBlockedQuery();
        // This deadlocks if the blocked request holds the second group's row.
        await resetReadPositions(transaction, secondGroup);
        return result;
      },
    );

    expect((await pendingResponse).status).toBe(200);
  });

  it('marks all events read for the caller only', async () => {
    const { ana, ben, group } = await createSharedGroup();
    await ana.addExpense(group);
    await ben.addExpense(group);

    await ben.http.post('/activity/read-all', {});

    expect([await fetchUnreadCount(ana), await fetchUnreadCount(ben)]).toEqual([1, 0]);
  });
});
