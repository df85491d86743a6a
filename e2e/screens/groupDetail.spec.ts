import { checkScreen } from '../support/checkScreen.ts';
import { createLargeGroup, LARGE_BILL_DESCRIPTION } from '../support/createLargeGroup.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('Group detail and its sheets are accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, `/group/${sample.flat.groupId}`);
  await page.getByText(t('groupDetail.totalSpent')).waitFor();
  await checkScreen(page, 'group');

  await page.getByText('Pizza night').evaluate((element) => element.scrollIntoView());
  await checkScreen(page, 'group-scrolled');

  await page.getByRole('button', { name: `${t('groupDetail.filters.person')}:` }).click();
  await checkScreen(page, 'group-person-filter');
  await page.getByRole('radio', { name: 'Ben Okafor' }).click();

  await page.getByRole('button', { name: t('groupDetail.more'), exact: true }).click();
  await checkScreen(page, 'group-more');

  await page.getByRole('button', { name: t('navigation.RecurringBills') }).click();
  await page.getByText(t('expenseDetail.series.stop')).first().waitFor();
  await checkScreen(page, 'recurring-bills');

  await page
    .getByRole('button', { name: t('expenseDetail.series.change'), exact: true })
    .first()
    .click();
  await page.getByRole('textbox', { name: t('expenseForm.amount'), exact: true }).waitFor();
  await checkScreen(page, 'series-form');
});

test('a group with 15 members and large amounts is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const { groupId } = await createLargeGroup(ana);
  const page = await openApp(ana, `/group/${groupId}`);
  await page.getByText(LARGE_BILL_DESCRIPTION).waitFor();
  await checkScreen(page, 'group-large');

  await page.getByText(t('groupDetail.balances.show')).click();
  await checkScreen(page, 'group-large-balances');

  await page.getByRole('button', { name: t('navigation.Totals'), exact: true }).click();
  await page.getByText(t('totals.byCategory')).waitFor();
  await checkScreen(page, 'totals-large');
});

test('an empty group and a deleted group are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const { groupId } = await ana.createGroup({ name: 'Flat', placeholderNames: ['Ben'] });
  const page = await openApp(ana, `/group/${groupId}`);
  await page.getByText(t('groupDetail.emptyTitle')).waitFor();
  await checkScreen(page, 'group-empty');

  await ana.mutate({ type: 'deleteGroup', groupId });
  await page.getByText(t('groupDetail.deleted.title', { name: 'Flat' })).waitFor();
  await checkScreen(page, 'group-deleted');
});

test('Totals is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, `/group/${sample.trip.groupId}/totals`);
  await page.getByText(t('totals.byCategory')).waitFor();
  await checkScreen(page, 'totals');
});

test('Deleted items is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const ben = await server.createUser({ name: 'Ben Okafor' });
  const page = await openApp(ana, '/account/deleted');
  await page.getByText(t('deletedItems.emptyTitle')).waitFor();
  await checkScreen(page, 'deleted-items-empty');

  const { groupId, expenseId } = await createLargeGroup(ana);
  const ownGroup = await ana.createGroup({ name: 'Ski weekend', type: 'trip' });
  const otherGroup = await ben.createGroup({ name: 'Old flat', members: [ana] });
  await ben.mutate({ type: 'deleteGroup', groupId: otherGroup.groupId });
  await ana.mutate({ type: 'deleteGroup', groupId: ownGroup.groupId });
  await ana.mutate({
    type: 'deleteExpense',
    id: expenseId,
    groupId,
    baseVersion: 1,
    seriesScope: 'single',
  });
  await page.getByText(LARGE_BILL_DESCRIPTION).waitFor();
  await checkScreen(page, 'deleted-items');
});
