import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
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
