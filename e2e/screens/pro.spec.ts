import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the paywall is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/pro');
  await page.getByRole('button', { name: t('pro.subscribe') }).waitFor();
  await checkScreen(page, 'paywall');

  await page.getByRole('link', { name: t('auth.privacyPolicy') }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'paywall-terms');

  await page.context().setOffline(true);
  await page.getByText(t('pro.offline')).waitFor();
  await checkScreen(page, 'paywall-offline');
});

test('the Pro card is accessible before and after a purchase', async ({ openApp, server }) => {
  const page = await openApp(
    await server.createUser({ storageUsedBytes: 2.4 * 10 ** 9 }),
    '/account',
  );
  const offer = page.getByRole('button', { name: t('pro.status.seePlans') });
  await offer.waitFor();
  await checkScreen(page, 'pro-offer');

  await offer.click();
  await page.getByRole('button', { name: t('pro.subscribe') }).click();
  await page.getByRole('button', { name: t('pro.status.manage') }).waitFor();
  await page.getByText(t('pro.activated')).waitFor({ state: 'hidden' });
  await checkScreen(page, 'pro-status');
});
