import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the empty Friends tab is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/friends');
  await page.getByText(t('friends.emptyTitle')).waitFor();
  await checkScreen(page, 'friends-empty');
});

test('a friend in several groups is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, '/friends');
  const friendCard = page.getByRole('button', { name: sample.ben.user.name });
  await friendCard.waitFor();
  await checkScreen(page, 'friends');

  await friendCard.click();
  await page.getByText(t('friends.byGroup')).waitFor();
  await checkScreen(page, 'friend-detail');

  await page.getByRole('button', { name: t('friends.settleUp') }).click();
  await page.getByText(t('friends.settlement.recordedIn')).waitFor();
  await checkScreen(page, 'friend-settle-up');
});

test('a placeholder friend with a loan is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, '/friends');
  await page.getByRole('button', { name: 'Farah Haddad' }).click();
  await page.getByText('Bike repair').waitFor();
  await checkScreen(page, 'friend-detail-placeholder');

  await page.getByRole('button', { name: t('friends.settleUp') }).click();
  await page.getByRole('textbox', { name: t('payments.amount') }).fill('30');
  await checkScreen(page, 'friend-settle-up-partial');
});
