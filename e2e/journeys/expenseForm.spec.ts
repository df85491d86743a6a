import type { Page } from '@playwright/test';
import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import { expect, test } from '../support/fixtures.ts';

async function createFlat(server: TestServer, placeholderNames = ['Ben', 'Cleo']) {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup({ placeholderNames });
  return { ana, groupId, groupPath: `/group/${groupId}` };
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function startExpense(page: Page, amountText: string) {
  await getButton(page, 'Add expense').first().click();
  await getField(page, 'Amount').fill(amountText);
  await getField(page, 'Description').fill('Dinner');
}

async function saveAndShowBalances(page: Page) {
  await getButton(page, 'Save').click();
  await getButton(page, 'Duplicate').waitFor();
  await page.getByLabel(/back$/i).filter({ visible: true }).click();
  await getButton(page, /^Balances/).click();
}

test('acceptance check 2: 10.00 for three gives balances of +6.66, −3.33 and −3.33', async ({
  openApp,
  server,
}) => {
  const { ana, groupPath } = await createFlat(server);
  const page = await openApp(ana, groupPath);

  await startExpense(page, '10');
  await expect(page.getByRole('checkbox')).toContainText(['$3.34', '$3.33', '$3.33']);
  await saveAndShowBalances(page);

  await expect(getButton(page, /^Balances/)).toContainText('you are owed$6.66');
  await expect(page.getByRole('group')).toContainText(['Benowes$3.33', 'Cleoowes$3.33']);
});

test('acceptance check 3: percentages of 50 and 30 block Save with "20% left"', async ({
  openApp,
  server,
}) => {
  const { ana, groupPath } = await createFlat(server);
  const page = await openApp(ana, groupPath);

  await startExpense(page, '10');
  await page.getByRole('radio', { name: 'Percent' }).click();
  await getField(page, 'Percent: You').fill('50');
  await getField(page, 'Percent: Ben').fill('30');

  await expect(page.getByText('20% left')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance check 4: two payers of an exact split have balances of paid minus owed', async ({
  openApp,
  server,
}) => {
  const { ana, groupPath } = await createFlat(server, ['Ben']);
  const page = await openApp(ana, groupPath);

  await startExpense(page, '50');
  await getButton(page, /^Paid by/).click();
  await page.getByRole('radio', { name: 'Several people' }).click();
  await getField(page, 'Paid by: You').fill('30');
  await getField(page, 'Paid by: Ben').fill('20');
  await page.getByRole('radio', { name: 'Exact' }).click();
  await getField(page, 'Exact: You').fill('25');
  await getField(page, 'Exact: Ben').fill('25');
  await saveAndShowBalances(page);

  await expect(getButton(page, /^Balances/)).toContainText('you are owed$5.00');
  await expect(page.getByRole('group')).toContainText(['Benowes$5.00']);
});

test('acceptance check 6: a pending expense reaches the other member after reconnecting', async ({
  openApp,
  server,
}) => {
  const [ana, ben] = [await server.createUser(), await server.createUser({ name: 'Ben' })];
  const { groupId } = await ana.createGroup({ members: [ben] });
  const anaPage = await openApp(ana, `/group/${groupId}`);
  const benPage = await openApp(ben, `/group/${groupId}`);
  await anaPage.getByText('No expenses yet').waitFor();

  await anaPage.context().setOffline(true);
  await startExpense(anaPage, '10');
  await getButton(anaPage, 'Save').click();
  await expect(getVisibleText(anaPage, 'Pending')).toBeVisible();
  await anaPage.context().setOffline(false);

  await expect(getVisibleText(anaPage, 'Pending')).toBeHidden();
  await expect(getVisibleText(benPage, 'Dinner')).toBeVisible();
});

test('an ordinary expense takes two taps and the keyboard', async ({ openApp, server }) => {
  const { ana, groupId } = await createFlat(server);
  const page = await openApp(ana);

  await getButton(page, 'Add expense').click();
  await expect(getField(page, 'Amount')).toBeFocused();
  await page.keyboard.type('12,50\nCoffee');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await ana.fetchGroup(groupId)).expenses)
    .toMatchObject([{ amountMinor: 1250, description: 'Coffee' }]);
});

test('typing continues after an operator from the operator row', async ({ openApp, server }) => {
  const { ana } = await createFlat(server);
  const page = await openApp(ana, '/expense-form');

  await getField(page, 'Amount').pressSequentially('12.50');
  await getButton(page, 'Plus').click();
  await page.keyboard.type('3');
  await getButton(page, 'Times').click();
  await page.keyboard.type('2');

  await expect(page.getByText('= $18.50')).toBeVisible();
});

test('typing searches the currencies as soon as their sheet opens', async ({ openApp, server }) => {
  const { ana } = await createFlat(server);
  const page = await openApp(ana, '/expense-form');

  await getButton(page, 'Currency: USD').click();
  await page.getByRole('dialog').waitFor();
  await page.keyboard.type('rupiah');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/IDR/]);
});

test('Space removes the focused person from an equal split', async ({ openApp, server }) => {
  const { ana } = await createFlat(server);
  const page = await openApp(ana, '/expense-form');

  await page.getByRole('checkbox', { name: 'Ben' }).press('Space');

  await expect(page.getByRole('checkbox', { name: 'Ben' })).not.toBeChecked();
});

test("Enter moves to the next person's field", async ({ openApp, server }) => {
  const { ana } = await createFlat(server);
  const page = await openApp(ana, '/expense-form');
  await page.getByRole('radio', { name: 'Exact' }).click();

  await getField(page, 'Exact: You').press('Enter');

  await expect(getField(page, 'Exact: Ben')).toBeFocused();
});

test('no month heading covers the group card after an expense is added', async ({
  openApp,
  server,
}) => {
  const { ana, groupPath } = await createFlat(server);
  const page = await openApp(ana, groupPath);

  await startExpense(page, '10');
  await saveAndShowBalances(page);

  await expect(page.getByRole('heading', { name: /^\w+ \d{4}$/ })).toHaveCount(1);
});

test('Enter in the date field closes the picker', async ({ openApp, server }) => {
  const { ana, groupId } = await createFlat(server);
  const page = await openApp(ana, `/expense-form?groupId=${groupId}`);
  await getButton(page, 'Date: Today').click();
  await getField(page, 'Date').fill('2026-03-04');

  await getField(page, 'Date').press('Enter');

  await expect(getButton(page, 'Date: Mar 4, 2026')).toBeFocused();
  await expect(getField(page, 'Date')).toBeHidden();
});
