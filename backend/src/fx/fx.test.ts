import type { ConvertGroupRequest } from '@tallygrove/core/api/fxSchemas';
import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { applySyncPage } from '@tallygrove/core/sync/applySyncPage';
import { startTestServer, type TestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildDeletion, buildEdit } from '@tallygrove/dev/testing/testMutations';
import type { TestGroup, TestUser } from '@tallygrove/dev/testing/testUser';
import { eq } from 'drizzle-orm';
import fastify from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { activityEvents } from '../activity/tables.ts';
import { groups } from '../groups/tables.ts';
import { importFxFeed } from './importFxFeed.ts';
import { saveFxRates } from './saveFxRates.ts';

let server: TestServer;
let ana: TestUser;
let group: TestGroup;

beforeAll(async () => {
  server = await startTestServer();
  await saveFxRates(server.dependencies.db, [
    { base: 'EUR', date: '2024-01-05', rates: { USD: 1.25, JPY: 160, GBP: 0.8 } },
    { base: 'EUR', date: '2024-01-08', rates: { USD: 1.07, JPY: 160.5 } },
    { base: 'GBP', date: '2024-01-05', rates: { JPY: 201 } },
  ]);
});
afterAll(() => server.close());

beforeEach(async () => {
  ana = await server.createUser({ isPro: true });
  group = await ana.createGroup({ placeholderNames: ['Ben'] });
});

async function fetchRate(base: string, quote: string, date: string) {
  return (await ana.http.get('/fx', { params: { base, quote, date } })).data;
}

describe('GET /fx', () => {
  it.each([
    ['a direct rate', 'EUR', 'USD', '2024-01-05', 1.25],
    ['an inverse rate', 'USD', 'EUR', '2024-01-05', 0.8],
    ['a cross rate', 'USD', 'JPY', '2024-01-08', 150],
    ['a direct rate rather than a cross rate', 'GBP', 'JPY', '2024-01-05', 201],
    ['1 for equal currencies', 'MAD', 'MAD', '2024-01-05', 1],
  ])('returns %s', async (_description, base, quote, date, rate) => {
    expect(await fetchRate(base, quote, date)).toEqual({ base, quote, date, rate });
  });

  it('returns the nearest earlier date for a day without a rate', async () => {
    expect(await fetchRate('EUR', 'USD', '2024-01-07')).toMatchObject({
      date: '2024-01-05',
      rate: 1.25,
    });
  });

  it('takes both legs of a cross rate from the same day', async () => {
    expect(await fetchRate('USD', 'GBP', '2024-01-08')).toMatchObject({
      date: '2024-01-05',
      rate: 0.64,
    });
  });

  it('never returns a later rate', async () => {
    expect(await fetchRate('EUR', 'USD', '2024-01-04')).toMatchObject({
      code: 'fx_rate_not_found',
    });
  });

  it('refuses an unknown currency', async () => {
    expect(await fetchRate('EUR', 'ABC', '2024-01-05')).toMatchObject({ code: 'invalid_request' });
  });
});

it('looks up several dates, and omits those without a rate', async () => {
  const dates = ['2024-01-07', '2024-01-04', '2024-03-01'];

  const { data } = await ana.http.post('/fx/lookup', { base: 'EUR', quote: 'USD', dates });

  expect(data.ratesByDate).toEqual({
    '2024-01-07': { rate: 1.25, rateDate: '2024-01-05' },
    '2024-03-01': { rate: 1.07, rateDate: '2024-01-08' },
  });
});

describe('importFxFeed', () => {
  async function importFeed(status: number, body: object) {
    const feed = fastify().get('/', (_request, reply) => reply.status(status).send(body));
    onTestFinished(() => feed.close());
    const fxFeedUrl = await feed.listen({ host: '127.0.0.1', port: 0 });
    const { dependencies } = server;
    await importFxFeed({ ...dependencies, settings: { ...dependencies.settings, fxFeedUrl } });
  }

  it('stores the rates of the feed', async () => {
    await importFeed(200, { base: 'CHF', date: '2024-02-01', rates: { SEK: 12.1 } });

    expect(await fetchRate('CHF', 'SEK', '2024-02-01')).toMatchObject({ rate: 12.1 });
  });

  it('replaces a rate that the feed corrects', async () => {
    await importFeed(200, { base: 'CHF', date: '2024-02-01', rates: { NOK: 1.22 } });
    await importFeed(200, { base: 'CHF', date: '2024-02-01', rates: { NOK: 12.2 } });

    expect(await fetchRate('CHF', 'NOK', '2024-02-01')).toMatchObject({ rate: 12.2 });
  });

  it('throws for an error status', async () => {
    await expect(importFeed(502, {})).rejects.toThrow('returned status 502');
  });
});

describe('POST /groups/:id/conversions', () => {
  /** Converts USD to EUR at 0.87, from a preview of version 1 of `expenseIds`. */
  async function postConversion(
    expenseIds: string[],
    overrides: Partial<ConvertGroupRequest> = {},
    caller = ana,
  ) {
    const response = await caller.http.post(`/groups/${group.groupId}/conversions`, {
      fromCurrency: 'USD',
      toCurrency: 'EUR',
      ratesByDate: { '2027-01-05': { rate: 0.87, rateDate: '2027-01-04' } },
      baseVersions: Object.fromEntries(expenseIds.map((id) => [id, 1])),
      ...overrides,
    });
    return response.data;
  }

  function addTransfer(kind: 'iou' | 'payment', amountMinor: number) {
    const [fromPersonId, toPersonId] = group.personIds;
    return ana.addExpense(
      group,
      buildTransferContent({
        kind,
        fromPersonId,
        toPersonId,
        amountMinor,
        currency: 'USD',
        date: '2027-01-05',
      }),
    );
  }

  async function fetchAmounts() {
    const { expenses } = await ana.fetchGroup(group.groupId);
    return expenses.map(({ amountMinor, currency }) => `${amountMinor} ${currency}`);
  }

  it('converts the expenses and IOUs in one currency, and no others', async () => {
    const expenseId = await ana.addExpense(group, { amountMinor: 1999 });
    const iouId = await addTransfer('iou', 500);
    await ana.addExpense(group, { amountMinor: 300, currency: 'JPY' });

    await postConversion([expenseId, iouId]);

    expect(await fetchAmounts()).toEqual(['1739 EUR', '435 EUR', '300 JPY']);
  });

  it('leaves a deleted expense unconverted', async () => {
    const expenseId = await ana.addExpense(group);
    await ana.mutate(buildDeletion(group, await ana.addExpense(group), 1));

    await postConversion([expenseId]);

    expect(await fetchAmounts()).toEqual(['870 EUR', '1000 USD']);
  });

  it('keeps both versions in the history', async () => {
    const expenseId = await ana.addExpense(group, { amountMinor: 1999 });

    await postConversion([expenseId]);

    const { data } = await ana.http.get(`/expenses/${expenseId}/revisions`, {
      params: { groupId: group.groupId },
    });
    expect(data.revisions).toMatchObject([
      { version: 1, snapshot: { amountMinor: 1999, convertedFrom: null } },
      {
        version: 2,
        snapshot: {
          amountMinor: 1739,
          convertedFrom: { amountMinor: 1999, currency: 'USD', rate: 0.87, rateDate: '2027-01-04' },
        },
      },
    ]);
  });

  it('records one activity event', async () => {
    await postConversion([await ana.addExpense(group), await ana.addExpense(group)]);

    const events = await server.dependencies.db
      .select()
      .from(activityEvents)
      .where(eq(activityEvents.groupId, group.groupId))
      .orderBy(activityEvents.id);
    expect(events.slice(-2).map(({ type }) => type)).toEqual(['expense_added', 'group_converted']);
  });

  it("updates the group's absolute total", async () => {
    await postConversion([
      await ana.addExpense(group),
      await ana.addExpense(group, { amountMinor: -200 }),
    ]);

    const [row] = await server.dependencies.db
      .select()
      .from(groups)
      .where(eq(groups.id, group.groupId));
    expect(row.absoluteTotalMinor).toBe(1044);
  });

  it('delivers the expenses of every batch to an incremental sync', async () => {
    const expenseIds = [];
    for (let index = 0; index < 51; index += 1) expenseIds.push(await ana.addExpense(group));
    const state = await ana.fetchState();

    await postConversion(expenseIds);

    const { data: page } = await ana.http.get('/sync', { params: { since: state.cursor } });
    const expenses = applySyncPage(state, page).groups.get(group.groupId)?.expenses;
    expect(expenses).toMatchObject(
      Array(51).fill({
        currency: 'EUR',
        version: 2,
        payers: [{ amountMinor: 870 }],
        shares: [{ owedMinor: 435 }, { owedMinor: 435 }],
      }),
    );
  });

  it('is blocked by a payment in the currency', async () => {
    const expenseId = await ana.addExpense(group);
    await addTransfer('payment', 100);

    expect(await postConversion([expenseId])).toMatchObject({ code: 'conversion_blocked' });
  });

  it.each([
    ['added', () => ana.addExpense(group)],
    [
      'edited',
      (expenseId: string) => ana.mutate(buildEdit(group, expenseId, 1, { amountMinor: 2000 })),
    ],
    ['deleted', (expenseId: string) => ana.mutate(buildDeletion(group, expenseId, 1))],
    ['converted', (expenseId: string) => postConversion([expenseId])],
  ])('is refused when an expense was %s after the preview', async (_change, applyChange) => {
    const expenseId = await ana.addExpense(group);
    await applyChange(expenseId);

    expect(await postConversion([expenseId])).toMatchObject({ code: 'conversion_outdated' });
  });

  it('converts nothing when one expense has no rate', async () => {
    const result = await postConversion([
      await ana.addExpense(group),
      await ana.addExpense(group, { date: '2026-12-01' }),
    ]);

    expect(result).toMatchObject({ code: 'fx_rate_not_found' });
    expect(await fetchAmounts()).toEqual(['1000 USD', '1000 USD']);
  });

  it('refuses a rate of zero', async () => {
    const ratesByDate = { '2027-01-05': { rate: 0, rateDate: '2027-01-05' } };

    expect(await postConversion([await ana.addExpense(group)], { ratesByDate })).toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses a Pro user who is not a member', async () => {
    const nonMember = await server.createUser({ isPro: true });

    expect(await postConversion([await ana.addExpense(group)], {}, nonMember)).toMatchObject({
      code: 'group_not_found',
    });
  });
});
