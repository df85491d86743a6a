import { uuidv7 } from 'uuidv7';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the empty Activity tab is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/feed');
  await page.getByText(t('activity.emptyTitle')).waitFor();
  await checkScreen(page, 'activity-empty');
});

test('the Activity tab is accessible', async ({ openApp, sample: { ana }, server }) => {
  const max = await server.createUser({ name: 'Maximilian von Hohenzollern' });
  const group = await max.createGroup({ name: 'Wedding in Bali', members: [ana] });
  const expenseId = await max.addExpense(group, {
    description: 'Villa deposit',
    currency: 'IDR',
    amountMinor: 2_500_000_000,
  });
  const text = 'The rest is due when we check in.';
  await max.mutate({
    type: 'createComment',
    id: uuidv7(),
    groupId: group.groupId,
    expenseId,
    text,
  });
  await ana.addExpense(group, { description: 'Airport taxi', paidBy: group.personIds[1] });

  const page = await openApp(ana, '/feed');
  await page.getByText(text).waitFor();
  await checkScreen(page, 'activity');
});

test('the offline Activity tab is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana);
  await page.getByText('Linden Street flat').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: t('navigation.Activity') }).click();
  await page.getByText(t('activity.localFeed')).waitFor();
  await checkScreen(page, 'activity-offline');
});

test('the Activity tab is accessible when the feed fails to load', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await page.route('/activity', (route) => route.abort());
  await page.getByRole('tab', { name: t('navigation.Activity') }).click();
  await page.getByText(t('shared.loadFailedTitle')).waitFor();
  await checkScreen(page, 'activity-error');
});

test('the Activity tab is accessible while the feed loads', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await page.getByText(t('groupList.emptyTitle')).waitFor();
  // The request stays pending, because the handler does not answer it.
  await page.route('/activity', () => {});
  await page.getByRole('tab', { name: t('navigation.Activity') }).click();
  await page.getByRole('progressbar', { name: t('shared.loading') }).waitFor();
  await checkScreen(page, 'activity-loading');
});
