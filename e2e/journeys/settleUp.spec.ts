import type { Page } from '@playwright/test';
import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import { expect, test } from '../support/fixtures.ts';

function listTransfers(page: Page) {
  return page
    .getByRole('group', { name: / pays? / })
    .evaluateAll((cards) => cards.map((card) => card.getAttribute('aria-label')).sort());
}

function openPaymentForm(page: Page, transfer: string) {
  return page.getByRole('button', { name: `Record payment: ${transfer}` }).click();
}

async function recordCashPayment(page: Page, transfer: string) {
  await openPaymentForm(page, transfer);
  await page.getByRole('button', { name: 'Save payment' }).click();
}

/** Returns the new tab that shows the provider's page. */
async function openCheckout(page: Page, transfer: string) {
  await openPaymentForm(page, transfer);
  await page.getByRole('radio', { name: 'Online' }).click();
  await page.getByRole('button', { name: 'Pay online' }).click();
  const newTab = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Open checkout' }).click();
  return newTab;
}

/** Ana owes Ben 10.00 USD, and Ben owes Cat 10.00 USD. */
async function createDebtChain(server: TestServer) {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben', 'Cat'] });
  const [anaId = '', benId = '', catId] = group.personIds;
  await ana.addExpense(group, { paidBy: benId, splitBetween: [anaId] });
  await ana.addExpense(group, { paidBy: catId, splitBetween: [benId] });
  return { ana, settlePath: `/group/${group.groupId}/settle` };
}

test('acceptance check 5: Settle up suggests one transfer when A owes B and B owes C', async ({
  openApp,
  server,
}) => {
  const { ana, settlePath } = await createDebtChain(server);

  const page = await openApp(ana, settlePath);

  await expect.poll(() => listTransfers(page)).toEqual(['You pay Cat $10.00']);
});

test('two users settle a three-currency trip with cash and online payments', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const trip = await ana.createGroup({ name: 'Trip', type: 'trip', members: [ben] });
  await ana.addExpense(trip, { amountMinor: 12000, currency: 'EUR' });
  await ana.addExpense(trip, { amountMinor: 5000, currency: 'USD' });
  await ben.addExpense(trip, { amountMinor: 9000, currency: 'JPY', paidBy: trip.personIds[1] });
  const anaPage = await openApp(ana, `/group/${trip.groupId}/settle`);
  const benPage = await openApp(ben, `/group/${trip.groupId}/settle`);

  await recordCashPayment(anaPage, 'You pay Ben ¥4,500');
  await recordCashPayment(benPage, 'You pay Ana $25.00');
  const checkoutTab = await openCheckout(benPage, 'You pay Ana €60.00');
  await expect(anaPage.getByText('€60.00 awaiting confirmation')).toBeVisible();
  await checkoutTab.getByRole('button', { name: 'Pay' }).click();
  await expect(checkoutTab.getByText('Payment confirmed')).toBeVisible();
  await checkoutTab.close();
  await benPage.getByRole('button', { name: 'Done' }).click();

  for (const page of [anaPage, benPage]) {
    await expect(page.getByText('Nobody owes anything here.')).toBeVisible();
    await page.goto('/');
    await expect(page.getByRole('button', { name: /^Trip/ })).toContainText('settled up$0.00');
  }
});

test("a partial payment changes only its row on another member's device", async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben], placeholderNames: ['Cat', 'Dev'] });
  const [anaId = '', benId = '', catId = '', devId = ''] = group.personIds;
  await ana.addExpense(group, {
    amountMinor: 1500,
    payers: [
      { personId: catId, amountMinor: 1100 },
      { personId: devId, amountMinor: 400 },
    ],
    splitMode: 'exact',
    shares: [
      { personId: anaId, value: 900 },
      { personId: benId, value: 600 },
    ],
  });
  const anaPage = await openApp(ana, `/group/${group.groupId}/settle`);
  const benPage = await openApp(ben, `/group/${group.groupId}/settle`);
  await expect
    .poll(() => listTransfers(benPage))
    .toEqual(['Ana pays Cat $9.00', 'You pay Cat $2.00', 'You pay Dev $4.00']);

  await openPaymentForm(anaPage, 'You pay Cat $9.00');
  await anaPage.getByRole('textbox', { name: 'Amount' }).fill('4');
  await anaPage.getByRole('button', { name: 'Save payment' }).click();

  await expect
    .poll(() => listTransfers(benPage))
    .toEqual(['Ana pays Cat $5.00', 'You pay Cat $2.00', 'You pay Dev $4.00']);
});

test('opening the return address confirms nothing', async ({ openApp, server }) => {
  const { ana, settlePath } = await createDebtChain(server);
  const page = await openApp(ana, settlePath);
  const checkoutTab = await openCheckout(page, 'You pay Cat $10.00');

  await checkoutTab.goto(`${page.url()}?status=succeeded`);

  await expect(checkoutTab.getByRole('button', { name: 'Open checkout' })).toBeEnabled();
  await expect(checkoutTab.getByText('Awaiting confirmation')).toBeVisible();
});

test('a cancelled checkout leaves the debt', async ({ openApp, server }) => {
  const { ana, settlePath } = await createDebtChain(server);
  const page = await openApp(ana, settlePath);
  const checkoutTab = await openCheckout(page, 'You pay Cat $10.00');

  await checkoutTab.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(
    page.getByRole('button', { name: 'Record payment: You pay Cat $10.00' }),
  ).toBeVisible();
});

test('the Online method is omitted when the server has no payment provider', async ({
  openApp,
  server,
}) => {
  const { ana, settlePath } = await createDebtChain(server);
  const page = await openApp(ana, settlePath);
  const { data: serverInfo } = await ana.http.get('/server-info');
  await page.route('**/server-info', (route) =>
    route.fulfill({ json: { ...serverInfo, hasOnlinePayments: false } }),
  );
  const serverInfoResponse = page.waitForResponse('**/server-info');
  await page.reload();

  await openPaymentForm(page, 'You pay Cat $10.00');
  await serverInfoResponse;
  await page.getByRole('radio', { name: 'Other' }).click();

  await expect(page.getByRole('radio')).toHaveText(['Cash', 'Other']);
});
