import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('sign-in screens are accessible', async ({ openApp }) => {
  const page = await openApp();
  await page.getByText(t('auth.purpose')).waitFor();
  await checkScreen(page, 'sign-in');

  await page.getByRole('button', { name: t('auth.usePassword') }).click();
  await page.getByRole('textbox', { name: t('auth.email') }).fill('maya@example.com');
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong password');
  await page.keyboard.press('Enter');
  await page.getByText(t('errors.password_invalid')).waitFor();
  await checkScreen(page, 'sign-in-password');

  await page.getByRole('button', { name: t('auth.useCode') }).click();
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await page.getByLabel(t('auth.codeLabel')).fill('482');
  await checkScreen(page, 'sign-in-code');
});

test('sign-in mentions the invitation of an invite link', async ({ openApp }) => {
  const page = await openApp(undefined, '/join/ABCD2345');
  await page.getByText(t('auth.invitedMessage')).waitFor();
  await checkScreen(page, 'sign-in-invited');
});

test('profile setup is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser({ name: '' }));
  await page.getByText(t('auth.setupMessage')).waitFor();
  await checkScreen(page, 'profile-setup');

  await page.getByRole('button', { name: t('auth.defaultCurrency') }).click();
  await checkScreen(page, 'currency-sheet');
});
