import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

test('Settle up and its explanation are accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, `/group/${sample.trip.groupId}/settle`);
  const whyButtons = page.getByRole('button', { name: t('settleUp.why') });
  await whyButtons.nth(1).waitFor();
  await checkScreen(page, 'settle-up');

  await whyButtons.nth(1).click();
  await clickButton(page, t('settleUp.explanation.owesToYou', { from: '' }).trim());
  await page.getByText('Guesthouse in Asakusa').waitFor();
  await checkScreen(page, 'transfer-explanation');
});

test('a settled group is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup({ placeholderNames: ['Ben', 'Cat'] });
  const page = await openApp(ana, `/group/${groupId}/settle`);
  await page.getByText(t('settleUp.settledMessage')).waitFor();
  await checkScreen(page, 'settle-up-settled');

  await clickButton(page, t('settleUp.recordAnyway'));
  await clickButton(page, t('payments.save'));
  await page.getByText(t('shared.amountErrors.empty')).waitFor();
  await checkScreen(page, 'payment-form-errors');

  await clickButton(page, t('payments.choosePerson'));
  await page.getByRole('radio', { name: 'Cat' }).waitFor();
  await checkScreen(page, 'payment-person-sheet');
});

test('long names and large amounts are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({
    placeholderNames: ['Maximiliane von Hohenberg-Schwarzenfeld', 'Bartholomew Featherstonehaugh'],
  });
  const [anaId = '', secondId = '', thirdId] = group.personIds;
  const amount = { amountMinor: 125_000_000_00, currency: 'IDR' };
  await ana.addExpense(group, { ...amount, paidBy: secondId, splitBetween: [anaId] });
  await ana.addExpense(group, { ...amount, paidBy: thirdId, splitBetween: [secondId] });
  const page = await openApp(ana, `/group/${group.groupId}/settle`);
  await page.getByRole('button', { name: t('settleUp.why') }).waitFor();
  await checkScreen(page, 'settle-up-long');

  await clickButton(page, t('settleUp.why'));
  await page.getByText(t('settleUp.explanation.debtAdded')).waitFor();
  await checkScreen(page, 'transfer-explanation-rerouted');
});

test('the payment form and the checkout are accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ben, `/group/${sample.couple.groupId}/settle`);
  const onlineMethod = page.getByRole('radio', { name: t('shared.paymentMethods.online') });
  await clickButton(page, t('settleUp.recordPayment'));
  await onlineMethod.waitFor();
  await checkScreen(page, 'payment-form');

  await page.getByRole('textbox', { name: t('payments.amount') }).fill('30');
  await onlineMethod.click();
  await checkScreen(page, 'payment-form-overpayment');

  await clickButton(page, t('payments.payOnline'));
  await page.getByRole('button', { name: t('payments.checkout.open'), disabled: false }).waitFor();
  await checkScreen(page, 'checkout-pending');

  await page.goBack();
  const pendingNotice = page.getByRole('button').filter({ hasText: /30/ });
  await pendingNotice.waitFor();
  await checkScreen(page, 'settle-up-pending');

  await pendingNotice.click();
  await clickButton(page, t('payments.checkout.cancel'));
  await clickButton(page, t('payments.checkout.cancelConfirm'));
  await page.getByText(t('payments.checkout.failedTitle')).waitFor();
  await checkScreen(page, 'checkout-failed');

  await clickButton(page, t('shared.retry'));
  await onlineMethod.click();
  await clickButton(page, t('payments.payOnline'));
  const checkoutTab = page.context().waitForEvent('page');
  await clickButton(page, t('payments.checkout.open'));
  await clickButton(await checkoutTab, 'Pay');
  await page.getByText(t('payments.checkout.confirmedTitle')).waitFor();
  await checkScreen(page, 'checkout-confirmed');
});
