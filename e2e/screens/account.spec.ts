import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

function clickButton(page: Page, translationKey: string) {
  return page
    .getByRole('button', { name: t(translationKey) })
    .last()
    .click();
}

test('the Account tab is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser({ name: 'Ana Silva' }), '/account');
  await page.getByText('Ana Silva').waitFor();
  await checkScreen(page, 'account');

  await clickButton(page, 'account.preferences.language');
  await checkScreen(page, 'account-language');
  await clickButton(page, 'shared.close');

  await clickButton(page, 'account.preferences.theme');
  await checkScreen(page, 'account-theme');
  await clickButton(page, 'shared.close');

  await page.getByRole('link', { name: t('auth.termsOfService') }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'account-end');

  await clickButton(page, 'account.signOut.action');
  await checkScreen(page, 'account-sign-out');
});

test('the profile form is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/account/profile');
  await page.getByText(t('account.profile.nameHint')).waitFor();
  await checkScreen(page, 'account-profile');
});

test('the notification settings are accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/account/notifications');
  await page.getByRole('switch', { name: t('notifications.topics.comments') }).click();
  await checkScreen(page, 'account-notifications');
});

test('setting a password is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/account/password');
  await page.getByText(t('account.password.setMessage')).waitFor();
  await checkScreen(page, 'account-password-set');

  await clickButton(page, 'auth.sendCode');
  await page.getByLabel(t('auth.codeLabel')).fill('482');
  await checkScreen(page, 'account-password-code');
});

test('changing the password is accessible', async ({ openApp, server }) => {
  const page = await openApp(
    await server.createUser({ password: 'correct horse' }),
    '/account/password',
  );
  await clickButton(page, 'account.password.save');
  await page.getByText(t('auth.passwordRequired')).waitFor();
  await checkScreen(page, 'account-password-change');
});

test('the support form is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/account/support');
  await page
    .getByRole('textbox', { name: t('account.support.message') })
    .fill('Can I export one month?');
  await checkScreen(page, 'account-support');

  await clickButton(page, 'account.support.send');
  await page.getByText(t('account.support.sentTitle')).waitFor();
  await checkScreen(page, 'account-support-sent');
});

test('account deletion is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  await ana.addExpense(await ana.createGroup({ placeholderNames: ['Ben'] }));
  const page = await openApp(ana, '/account/delete');
  await page.getByText(t('account.deletion.openBalances')).waitFor();
  await checkScreen(page, 'account-delete');
});
