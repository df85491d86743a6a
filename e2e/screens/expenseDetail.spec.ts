import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildComment, buildEdit } from '@tallygrove/dev/testing/testMutations';
import { checkScreen } from '../support/checkScreen.ts';
import { createLargeGroup } from '../support/createLargeGroup.ts';
import { expect, test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

async function createFlat(server: TestServer) {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const ben = await server.createUser({ name: 'Ben Okafor', isPro: true });
  return { ana, ben, group: await ana.createGroup({ members: [ben] }) };
}

test('an expense with history and comments is accessible', async ({ openApp, server }) => {
  const { ana, ben, group } = await createFlat(server);
  const { personIds } = group;
  const expenseId = await ana.addExpense(group, { amountMinor: 8400, categoryId: 'food' });
  const edit = buildEdit(group, expenseId, 1, {
    amountMinor: 7308,
    currency: 'EUR',
    categoryId: 'food',
    notes: 'Includes the tip.',
    splitMode: 'shares',
    shares: personIds.map((personId, index) => ({ personId, value: index + 1 })),
    convertedFrom: { currency: 'USD', amountMinor: 8400, rate: 0.87, rateDate: '2027-01-04' },
  });
  await ben.mutate(edit);
  await ben.mutate(buildComment(group, expenseId, 'I had the wine, so I took two shares.'));
  const page = await openApp(ana, `/expense/${expenseId}`);
  await page.getByText(t('expenseDetail.history.byYou.created')).waitFor();
  await checkScreen(page, 'expense');

  await page.getByRole('textbox', { name: t('expenseDetail.comments.input') }).fill('Fair enough!');
  await page.getByRole('button', { name: t('expenseDetail.comments.send') }).click();
  await expect(page.getByRole('textbox')).toBeEmpty();
  await expect(page.getByText('Fair enough!')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'expense-comments');
});

test('a large bill for 15 members is accessible, also once deleted', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const { groupId, expenseId } = await createLargeGroup(ana);
  const page = await openApp(ana, `/expense/${expenseId}`);
  await page.getByText(t('expenseDetail.history.byYou.created')).waitFor();
  await checkScreen(page, 'expense-large');

  await ana.mutate({
    type: 'deleteExpense',
    id: expenseId,
    groupId,
    baseVersion: 1,
    seriesScope: 'single',
  });
  await page.getByRole('button', { name: t('expenseDetail.deletion.restore') }).waitFor();
  await checkScreen(page, 'expense-deleted');
});

test('a payment is accessible', async ({ openApp, server }) => {
  const { ana, group } = await createFlat(server);
  const [toPersonId = '', fromPersonId = ''] = group.personIds;
  const expenseId = await ana.addExpense(
    group,
    buildTransferContent({
      kind: 'payment',
      fromPersonId,
      toPersonId,
      amountMinor: 4200,
      currency: 'USD',
      date: '2027-01-05',
    }),
  );
  const page = await openApp(ana, `/expense/${expenseId}`);
  await page.getByText(t('expenseDetail.history.byYou.created')).waitFor();
  await checkScreen(page, 'expense-payment');
});

test('a repeating bill and its deletion sheet are accessible', async ({ openApp, server }) => {
  const { ana, group } = await createFlat(server);
  const expenseId = await ana.addExpense(group, {
    description: 'Home insurance',
    categoryId: 'rent',
    amountMinor: 24_000,
    recurrence: 'yearly',
  });
  const page = await openApp(ana, `/expense/${expenseId}`);
  await page.getByText(t('expenseDetail.series.stop')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'expense-recurring');

  await page.getByRole('button', { name: t('shared.delete'), exact: true }).click();
  await checkScreen(page, 'expense-deletion-scope');
});

test('Unsent changes is accessible in each state', async ({ openApp, server }) => {
  const { ana, ben, group } = await createFlat(server);

  const expenseId = await ana.addExpense(group);
  const editAsBen = (baseVersion: number, amountMinor: number) =>
    ben.mutate(buildEdit(group, expenseId, baseVersion, { amountMinor }));
  await editAsBen(1, 2000);
  const page = await openApp(ana, `/expense/${expenseId}`);
  await page.getByRole('button', { name: t('expenseDetail.history.revert') }).click();
  await page.context().setOffline(true);
  await page
    .getByRole('button', { name: t('expenseDetail.history.applyConfirm'), exact: true })
    .click();
  await page.getByRole('button', { name: t('shared.sync.offlinePending', { count: 1 }) }).click();
  await page.getByText(t('unsentChanges.sendNow')).waitFor();
  await checkScreen(page, 'unsent-pending');

  await editAsBen(2, 3000);
  await page.context().setOffline(false);
  await page.getByText(t('unsentChanges.reasons.edited')).waitFor();
  await checkScreen(page, 'unsent-conflict');

  await page.getByRole('button', { name: t('unsentChanges.applyMine') }).click();
  await page.getByText(t('unsentChanges.emptyTitle')).waitFor();
  await checkScreen(page, 'unsent-empty');
});
