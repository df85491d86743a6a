import { createTestPayment } from '@tallygrove/core/testing/factories';
import { requestRemoval } from '@tallygrove/dev/testing/memberRequests';
import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import { expect, test } from '../support/fixtures.ts';

async function createFlat(server: TestServer) {
  const ana = await server.createUser({ name: 'Ana' });
  const ben = await server.createUser({ name: 'Ben' });
  return { ana, ben, group: await ana.createGroup({ name: 'Flat', members: [ben] }) };
}

test('acceptance check 7: an edit shows the old and new amount with its editor', async ({
  openApp,
  server,
}) => {
  const { ana, ben, group } = await createFlat(server);
  const expenseId = await ana.addExpense(group, { amountMinor: 1000 });
  const benPage = await openApp(ben, `/expense/${expenseId}`);

  await benPage.getByRole('button', { name: 'Edit', exact: true }).click();
  await benPage.getByRole('textbox', { name: 'Amount', exact: true }).fill('12.50');
  await benPage.getByRole('button', { name: 'Save', exact: true }).click();

  const anaPage = await openApp(ana, `/expense/${expenseId}`);
  await expect(anaPage.getByLabel('Amount: from $10.00 to $12.50')).toBeVisible();
  await expect(anaPage.getByText('Ben edited this')).toBeVisible();
});

test('acceptance check 8: a restored group has its expenses and the same balances', async ({
  openApp,
  server,
}) => {
  const { ana, group } = await createFlat(server);
  await ana.addExpense(group, { description: 'Taxi', amountMinor: 3000 });
  const page = await openApp(ana, `/group/${group.groupId}`);
  await page.getByRole('button', { name: 'Group settings' }).click();
  await page.getByRole('button', { name: 'Delete group' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByText('No groups yet — create one').waitFor();

  await page.getByText('Account', { exact: true }).click();
  await page.getByRole('button', { name: 'Deleted items' }).click();
  await page.getByRole('button', { name: 'Restore Flat' }).click();
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByText('Taxi')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Balances' })).toContainText('you are owed$15.00');
});

test('acceptance check 9: a monthly bill dated January 31 repeats on February 28', async ({
  openApp,
  server,
}) => {
  const { ana, group } = await createFlat(server);
  // An odd year is never a leap year.
  const currentYear = new Date().getFullYear();
  const pastOddYear = currentYear - 1 - (currentYear % 2);
  await ana.addExpense(group, { recurrence: 'monthly', date: `${pastOddYear}-01-31` });
  const page = await openApp(ana, `/group/${group.groupId}`);

  await page.getByRole('button', { name: 'Month: All months' }).click();
  await page.getByRole('radio', { name: `February ${pastOddYear}` }).click();

  await expect(page.getByText('Feb 28 · You paid $10.00')).toBeVisible();
});

test('Group detail shows its first expense at 390×844 without scrolling', async ({
  openApp,
  server,
}) => {
  const { ana, group } = await createFlat(server);
  await ana.addExpense(group, { description: 'Taxi' });
  const page = await openApp(ana, `/group/${group.groupId}`);

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole('button', { name: 'Taxi' })).toBeInViewport({ ratio: 1 });
});

test('the header names the group once its card has scrolled away', async ({ openApp, server }) => {
  const { ana, group } = await createFlat(server);
  for (let number = 1; number <= 12; number += 1) await ana.addExpense(group);
  const page = await openApp(ana, `/group/${group.groupId}`);

  await page.getByText('Total spent').hover();
  await page.mouse.wheel(0, 400);

  await expect(page.getByRole('heading', { name: 'Flat', exact: true })).toHaveCount(2);
});

test('the Undo toast stays above the floating button', async ({ openApp, server }) => {
  const { ana, group } = await createFlat(server);
  const page = await openApp(ana, `/expense/${await ana.addExpense(group)}`);

  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  const buttonBox = await page.getByRole('button', { name: 'Add expense' }).boundingBox();
  await expect
    .poll(() => page.getByRole('status').evaluate((toast) => toast.getBoundingClientRect().bottom))
    .toBeLessThan(buttonBox.y);
});

test('a settled member can be removed once future rent excludes them', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben', 'Cleo'] });
  const [anaId = '', , cleoId = ''] = group.personIds;
  await ana.addExpense(group, { amountMinor: 150_000, recurrence: 'monthly', date: '2150-01-01' });
  await ana.addExpense(group, createTestPayment(cleoId, anaId, 50_000));
  const page = await openApp(ana, `/group/${group.groupId}/repeating`);

  await page.getByRole('button', { name: 'Change', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Cleo' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await requestRemoval(ana, group.groupId, cleoId)).status)
    .toBe(200);
});
