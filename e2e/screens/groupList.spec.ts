import { checkScreen } from '../support/checkScreen.ts';
import { signInWithCode, test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the empty Groups tab is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser());
  await page.getByText(t('groupList.emptyTitle')).waitFor();
  await checkScreen(page, 'groups-empty');
});

test('the Groups tab is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana);
  await page.getByText('Linden Street flat').waitFor();
  await checkScreen(page, 'groups');

  await page.context().setOffline(true);
  await page.getByText(t('shared.sync.offline')).waitFor();
  await checkScreen(page, 'groups-offline');
});

test('the Groups tab is accessible during the first sync', async ({ openApp, server }) => {
  const { user } = await server.createUser();
  const page = await openApp();
  // The request stays pending, because the handler does not answer it.
  await page.route('/sync*', () => {});
  await signInWithCode(page, server, user.email);
  await page.getByRole('progressbar', { name: t('shared.loading') }).waitFor();
  await checkScreen(page, 'groups-loading');
});
