import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';

async function openSecondTab(page: Page) {
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  return secondTab;
}

async function addExpense(page: Page, description: string) {
  await page.getByRole('button', { name: 'Add expense' }).first().click();
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill('12');
  await page.getByRole('textbox', { name: 'Description' }).fill(description);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('a second tab shows an offline expense, and the two tabs send it once', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup({ placeholderNames: ['Ben'] });
  const page = await openApp(ana, `/group/${groupId}`);
  const secondTab = await openSecondTab(page);
  await secondTab.getByRole('button', { name: 'Settle up' }).waitFor();
  const expenseRow = secondTab.getByRole('button', { name: /Milk/ });

  await page.context().setOffline(true);
  await addExpense(page, 'Milk');
  await expect(expenseRow).toContainText('Pending');
  await page.context().setOffline(false);

  await expect(expenseRow).not.toContainText('Pending');
  expect((await ana.fetchGroup(groupId)).expenses).toHaveLength(1);
});

test('signing out in one tab signs out the other', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/account');
  const secondTab = await openSecondTab(page);
  await secondTab.getByRole('button', { name: 'Sign out', exact: true }).waitFor();

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(secondTab.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});

test('Back returns to the previous screen after a reload', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana);
  await page.getByRole('button', { name: /Linden Street flat/ }).click();
  await page.getByRole('button', { name: /Pizza night/ }).click();
  await page.waitForURL(/\/expense\//);
  await page.reload();
  await page.getByRole('button', { name: 'Edit' }).waitFor();

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Settle up' })).toBeVisible();
});

test('an expense can be recorded with the keyboard alone', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup({ placeholderNames: ['Ben'] });
  const page = await openApp(ana, `/group/${groupId}`);
  async function focusControlWithTab(role, name) {
    const focusedControl = page.getByRole(role, { name, exact: true }).and(page.locator(':focus'));
    await expect
      .poll(() => page.keyboard.press('Tab').then(() => focusedControl.count()), { intervals: [0] })
      .toBe(1);
  }

  await page.getByRole('button', { name: 'Settle up' }).waitFor();
  await focusControlWithTab('button', 'Add expense');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Amount', exact: true })).toBeFocused();
  await page.keyboard.type('12');
  await focusControlWithTab('textbox', 'Description');
  await page.keyboard.type('Milk');
  await focusControlWithTab('button', 'Save');
  await page.keyboard.press('Enter');

  await expect
    .poll(async () => (await ana.fetchGroup(groupId)).expenses)
    .toMatchObject([{ description: 'Milk', amountMinor: 1200 }]);
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app opens without a connection', async ({ openApp, sample }) => {
    const page = await openApp(sample.ana);
    await page.getByText('Linden Street flat').waitFor();
    await page.evaluate(() => navigator.serviceWorker.ready);

    await page.context().setOffline(true);
    await page.goto(`/group/${sample.flat.groupId}`);

    await expect(page.getByRole('button', { name: /Pizza night/ })).toBeVisible();
  });
});

test('an expense keeps its date when the time zone changes', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  await ana.addExpense(group, { description: 'Milk', date: '2026-03-05' });
  const page = await openApp(ana, `/group/${group.groupId}`);
  const expenseRow = page.getByRole('button', { name: /Milk/ });
  await expenseRow.waitFor();

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Kiritimati' });
  await expenseRow.click();

  await expect(page.getByText('Other · Mar 5, 2026')).toBeVisible();
});
