import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  buildRestoration,
} from '@tallygrove/dev/testing/testMutations';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { groups } from '../groups/tables.ts';
import { createDueCopies } from './createDueCopies.ts';

// The dates are in 2127, so that the server's own scheduled job finds nothing due.
const server = await startTestServer();
afterAll(server.close);
afterEach(() => vi.useRealTimers());

let ana, group;
beforeEach(async () => {
  ana = await server.createUser();
  group = await ana.createGroup({ placeholderNames: ['Ben'] });
});

const MONTHLY_RENT = { recurrence: 'monthly', date: '2127-01-31' };

const runJobOn = (date) => createDueCopies(server.dependencies, new Date(`${date}T12:00:00Z`));

async function fetchSchedule() {
  const { expenses, series } = await ana.fetchGroup(group.groupId);
  return {
    dates: expenses.filter(({ deletedAt }) => !deletedAt).map(({ date }) => date),
    nextDueDate: series[0].nextDueDate,
  };
}

async function fetchAmounts() {
  return (await ana.fetchGroup(group.groupId)).expenses.map(({ amountMinor }) => amountMinor);
}

it('clamps a monthly bill to the end of each month without drifting', async () => {
  await ana.addExpense(group, MONTHLY_RENT);
  await runJobOn('2127-04-30');
  expect(await fetchSchedule()).toEqual({
    dates: ['2127-01-31', '2127-02-28', '2127-03-31', '2127-04-30'],
    nextDueDate: '2127-05-31',
  });
});

it('creates no copy on the date of a future-dated first bill', async () => {
  await ana.addExpense(group, { recurrence: 'monthly', date: '2127-07-01' });
  await runJobOn('2127-07-01');
  expect(await fetchSchedule()).toEqual({ dates: ['2127-07-01'], nextDueDate: '2127-08-01' });
});

it('creates one copy for each missed period when two workers run at once', async () => {
  await ana.addExpense(group, { recurrence: 'monthly', date: '2127-01-01' });
  await Promise.all([runJobOn('2127-04-15'), runJobOn('2127-04-15')]);
  expect(await fetchSchedule()).toEqual({
    dates: ['2127-01-01', '2127-02-01', '2127-03-01', '2127-04-01'],
    nextDueDate: '2127-05-01',
  });
});

it.each([
  ['Pacific/Kiritimati', ['2127-01-01', '2127-01-08']],
  ['America/Los_Angeles', ['2127-01-01']],
])('decides at noon UTC on January 7 what is due in %s', async (timeZone, expectedDates) => {
  await ana.mutate({
    ...buildCreation(group, { recurrence: 'weekly', date: '2127-01-01' }),
    timeZone,
  });
  await runJobOn('2127-01-07');
  expect((await fetchSchedule()).dates).toEqual(expectedDates);
});

it('creates copies when another group has reached its amount limit', async () => {
  const otherGroup = await ana.createGroup();
  await ana.addExpense(otherGroup, { recurrence: 'monthly', date: '2127-01-01' });
  await server.dependencies.db
    .update(groups)
    .set({ absoluteTotalMinor: Number.MAX_SAFE_INTEGER })
    .where(eq(groups.id, otherGroup.groupId));
  onTestFinished(() => ana.mutate({ type: 'deleteGroup', groupId: otherGroup.groupId }));

  await ana.addExpense(group, MONTHLY_RENT);
  await runJobOn('2127-02-28');
  expect((await fetchSchedule()).dates).toEqual(['2127-01-31', '2127-02-28']);
});

it('keeps repeating after one bill is deleted', async () => {
  await ana.mutate(buildDeletion(group, await ana.addExpense(group, MONTHLY_RENT), 1));
  await runJobOn('2127-02-28');
  expect((await fetchSchedule()).dates).toEqual(['2127-02-28']);
});

it('stops when a bill is deleted with its future ones', async () => {
  await ana.mutate({
    ...buildDeletion(group, await ana.addExpense(group, MONTHLY_RENT), 1),
    seriesScope: 'future',
  });
  await runJobOn('2127-02-28');
  expect(await fetchSchedule()).toEqual({ dates: [], nextDueDate: null });
});

it('resumes when the deletion that stopped it is undone', async () => {
  const expenseId = await ana.addExpense(group, MONTHLY_RENT);
  await ana.mutate({ ...buildDeletion(group, expenseId, 1), seriesScope: 'future' });
  await ana.mutate(buildRestoration(group, expenseId, 2));
  expect((await fetchSchedule()).nextDueDate).toBe('2127-02-28');
});

it.each([
  ['single', [2000, 1000]],
  ['future', [2000, 2000]],
])('applies an edit with seriesScope %s', async (seriesScope, expectedAmounts) => {
  const expenseId = await ana.addExpense(group, MONTHLY_RENT);
  await ana.mutate({
    ...buildEdit(group, expenseId, 1, { ...MONTHLY_RENT, amountMinor: 2000 }),
    seriesScope,
  });
  await runJobOn('2127-02-28');
  expect(await fetchAmounts()).toEqual(expectedAmounts);
});

it('reschedules when the recurrence of future bills changes', async () => {
  const expenseId = await ana.addExpense(group, MONTHLY_RENT);
  await ana.mutate({
    ...buildEdit(group, expenseId, 1, { ...MONTHLY_RENT, recurrence: 'fortnightly' }),
    seriesScope: 'future',
  });
  expect((await fetchSchedule()).nextDueDate).toBe('2127-02-14');
});

it.each([
  ['2127-01-05', '2127-01-01', ['2127-01-01', '2127-02-05', '2127-03-01', '2127-04-01']],
  ['2127-01-01', '2127-01-05', ['2127-01-05', '2127-02-01', '2127-03-01', '2127-04-05']],
])(
  'bills each month once when %s is moved to %s on March 3',
  async (date, movedDate, expectedDates) => {
    const expenseId = await ana.addExpense(group, { ...MONTHLY_RENT, date });
    await runJobOn('2127-03-03');
    await ana.mutate({
      ...buildEdit(group, expenseId, 1, { ...MONTHLY_RENT, date: movedDate }),
      seriesScope: 'future',
    });
    await runJobOn('2127-04-15');
    expect((await fetchSchedule()).dates).toEqual(expectedDates);
  },
);

/** Creates a monthly bill and returns the mutation that changes its future copies. */
async function buildSeriesEdit(options) {
  await ana.addExpense(group, MONTHLY_RENT);
  const [{ id: seriesId, groupId }] = (await ana.fetchGroup(group.groupId)).series;
  const { content } = buildCreation(group, { ...MONTHLY_RENT, date: '2127-02-28', ...options });
  return { type: 'updateSeries', groupId, seriesId, content };
}

it('applies a series edit to future copies only', async () => {
  await ana.mutate(await buildSeriesEdit({ amountMinor: 2000 }));
  await runJobOn('2127-02-28');
  expect(await fetchAmounts()).toEqual([1000, 2000]);
});

it('keeps the day of the month after a series edit', async () => {
  await ana.mutate(await buildSeriesEdit({ amountMinor: 2000 }));
  await runJobOn('2127-02-28');
  expect((await fetchSchedule()).nextDueDate).toBe('2127-03-31');
});

it.each([
  ['weekly', '2127-02-07'],
  ['none', null],
])('reschedules a series edit with recurrence %s to %s', async (recurrence, expectedDate) => {
  await ana.mutate(await buildSeriesEdit({ recurrence }));
  expect((await fetchSchedule()).nextDueDate).toBe(expectedDate);
});

it('does not restart a stopped series with a series edit', async () => {
  const edit = await buildSeriesEdit({ recurrence: 'weekly' });
  await ana.mutate({ type: 'stopSeries', groupId: edit.groupId, seriesId: edit.seriesId });
  await ana.mutate(edit);
  expect((await fetchSchedule()).nextDueDate).toBeNull();
});

it('refuses a series edit with a person of another group', async () => {
  const [paidBy] = (await ana.createGroup()).personIds;
  const { data } = await ana.sendMutation(await buildSeriesEdit({ paidBy }));
  expect(data.code).toBe('person_not_in_group');
});

it('skips the periods that passed while the group was deleted', async () => {
  vi.setSystemTime('2020-01-31T12:00:00Z');
  await ana.addExpense(group, { recurrence: 'monthly', date: '2020-01-31' });
  await ana.mutate({ type: 'deleteGroup', groupId: group.groupId });

  vi.setSystemTime('2020-04-15T12:00:00Z');
  await ana.mutate({ type: 'restoreGroup', groupId: group.groupId });
  await runJobOn('2020-04-15');

  expect(await fetchSchedule()).toEqual({ dates: ['2020-01-31'], nextDueDate: '2020-04-30' });
});

it('keeps a copy that was due before the group was deleted and at once restored', async () => {
  vi.setSystemTime('2020-01-31T12:00:00Z');
  await ana.addExpense(group, { recurrence: 'monthly', date: '2020-01-31' });

  vi.setSystemTime('2020-02-29T00:05:00Z');
  await ana.mutate({ type: 'deleteGroup', groupId: group.groupId });
  await ana.mutate({ type: 'restoreGroup', groupId: group.groupId });
  await runJobOn('2020-02-29');

  expect((await fetchSchedule()).dates).toEqual(['2020-01-31', '2020-02-29']);
});

it('refuses a series with more than 120 past copies', async () => {
  const { data } = await ana.sendMutation(
    buildCreation(group, { recurrence: 'weekly', date: '2020-01-01' }),
  );
  expect(data).toMatchObject({
    code: 'recurring_copy_limit',
    message: expect.stringContaining('120'),
  });
});

it('repeats in UTC when the server does not know the time zone', async () => {
  await ana.mutate({ ...buildCreation(group, MONTHLY_RENT), timeZone: 'Etc/Unknown' });
  await runJobOn('2127-02-28');
  expect((await fetchSchedule()).dates).toEqual(['2127-01-31', '2127-02-28']);
});
