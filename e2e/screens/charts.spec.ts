import { getToday } from '@tallygrove/core/dates/calendarDate';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the charts are accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, '/charts');
  await page.getByRole('heading', { name: t('totals.byCategory') }).waitFor();
  await checkScreen(page, 'charts');

  await page.getByText(t('totals.footnote')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'charts-months');

  await page.getByRole('button', { name: t('shared.categories.food') }).click();
  await page.getByRole('heading', { name: t('navigation.ChartExpenses'), exact: true }).waitFor();
  await checkScreen(page, 'charts-expenses');
});

test('charts with refunds and large amounts are accessible offline', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser({ isPro: true });
  const group = await ana.createGroup({
    name: 'Three months around Java, Bali and Lombok',
    placeholderNames: ['Ben'],
  });
  await ana.addExpense(group, {
    categoryId: 'rent',
    currency: 'IDR',
    amountMinor: 12_500_000_000,
    date: '2024-01-05',
  });
  await ana.addExpense(group, {
    categoryId: 'travel',
    currency: 'IDR',
    amountMinor: -4_000_000_000,
    date: '2024-04-05',
  });
  const page = await openApp(ana, `/charts?groupId=${group.groupId}`);
  await page.getByText(t('charts.refundNote')).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('charts.staleOffline')).waitFor();
  await checkScreen(page, 'charts-offline');

  await page.getByText(t('totals.footnote')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'charts-refund');
});

test('the budgets are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  for (const categoryId of ['food', 'groceries', 'entertainment'] as const)
    await ana.addExpense(group, { categoryId, amountMinor: 18_400, date: getToday() });
  const page = await openApp(ana, '/charts');
  await page.getByRole('radio', { name: t('charts.tabs.budgets') }).click();
  await page.getByRole('heading', { name: t('charts.budgets.emptyTitle') }).waitFor();
  await checkScreen(page, 'budgets-empty');

  await page.getByRole('button', { name: t('charts.budgets.add') }).click();
  await page.getByLabel(t('charts.budgets.limit')).fill('250');
  await checkScreen(page, 'budgets-add');

  await page.getByRole('button', { name: t('shared.save') }).click();
  await page.getByLabel(t('charts.budgets.limit')).waitFor({ state: 'detached' });
  await ana.http.put('/budgets/USD/groceries', { monthlyLimitMinor: 10_000 });
  await ana.http.put('/budgets/USD/entertainment', { monthlyLimitMinor: 6000 });
  const category = t('shared.categories.entertainment');
  const editButton = page.getByLabel(t('charts.budgets.editNamed', { category, currency: 'USD' }));
  await editButton.waitFor();
  await checkScreen(page, 'budgets');

  await editButton.click();
  await checkScreen(page, 'budgets-edit');
});
