import { startTestServer, type TestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

const FOOD_URL = '/budgets/USD/food';

let server: TestServer;
let ana: TestUser;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.createUser({ isPro: true });
});

function putBudget(testUser: TestUser, monthlyLimitMinor: number, url = FOOD_URL) {
  return testUser.http.put(url, { monthlyLimitMinor });
}

async function fetchLimits(testUser: TestUser) {
  const { account } = await testUser.fetchState();
  return account.budgets.map(({ monthlyLimitMinor }) => monthlyLimitMinor);
}

describe('PUT /budgets/:currency/:categoryId', () => {
  it('sends the budget in the next incremental sync', async () => {
    const { cursor } = await ana.fetchState();

    const { data: budget } = await putBudget(ana, 5000);

    const { data: page } = await ana.http.get('/sync', { params: { since: cursor } });
    expect(page.account.budgets).toEqual([
      { id: budget.id, categoryId: 'food', currency: 'USD', monthlyLimitMinor: 5000 },
    ]);
  });

  it('replaces the limit of an existing budget', async () => {
    await putBudget(ana, 5000);

    await putBudget(ana, 7000);

    expect(await fetchLimits(ana)).toEqual([7000]);
  });

  it('creates one budget from concurrent requests', async () => {
    const responses = await Promise.all([putBudget(ana, 5000), putBudget(ana, 5000)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await fetchLimits(ana)).toEqual([5000]);
  });

  it("does not change another user's budget", async () => {
    await putBudget(ana, 5000);

    await putBudget(await server.createUser({ isPro: true }), 100);

    expect(await fetchLimits(ana)).toEqual([5000]);
  });

  it.each([0, -1, 1.5, Number.MAX_SAFE_INTEGER])('returns 400 for a limit of %d', async (limit) => {
    expect((await putBudget(ana, limit)).status).toBe(400);
  });

  it.each(['/budgets/ABC/food', '/budgets/USD/pets'])('returns 400 for %s', async (url) => {
    expect((await putBudget(ana, 5000, url)).status).toBe(400);
  });
});

describe('DELETE /budgets/:currency/:categoryId', () => {
  it('deletes only the budget with that currency and categoryId', async () => {
    await putBudget(ana, 1000);
    await putBudget(ana, 2000, '/budgets/EUR/food');
    await putBudget(ana, 3000, '/budgets/USD/rent');

    await ana.http.delete(FOOD_URL);

    expect(await fetchLimits(ana)).toEqual([2000, 3000]);
  });

  it('sends the deletion in the next incremental sync', async () => {
    await putBudget(ana, 5000);
    const { cursor } = await ana.fetchState();

    await ana.http.delete(FOOD_URL);

    const { data: page } = await ana.http.get('/sync', { params: { since: cursor } });
    expect(page.account.budgets).toEqual([]);
  });

  it('returns 200 when the budget does not exist', async () => {
    expect((await ana.http.delete(FOOD_URL)).status).toBe(200);
  });

  it("does not delete another user's budget", async () => {
    await putBudget(ana, 5000);
    const ben = await server.createUser({ isPro: true });

    await ben.http.delete(FOOD_URL);

    expect(await fetchLimits(ana)).toEqual([5000]);
  });
});

describe.each([
  ['a free user', {}],
  ['an expired user', { isPro: true, proExpiresAt: '2020-01-01T00:00:00.000Z' }],
])('%s', (_name, accountOptions) => {
  it('cannot save a budget', async () => {
    const ben = await server.createUser(accountOptions);

    expect((await putBudget(ben, 5000)).data.code).toBe('pro_required');
  });

  it('cannot delete a budget', async () => {
    const ben = await server.createUser(accountOptions);

    expect((await ben.http.delete(FOOD_URL)).data.code).toBe('pro_required');
  });
});
