import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('converting a group is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, `/group/${sample.trip.groupId}/convert`);
  await page.getByText(t('conversion.balances')).waitFor();
  await checkScreen(page, 'conversion-group');

  await page.getByText('Guesthouse in Asakusa').scrollIntoViewIfNeeded();
  await checkScreen(page, 'conversion-group-expenses');
});

test('converting one expense is accessible', async ({ openApp, server }) => {
  await server.control.saveFxRates([{ base: 'EUR', date: '2024-01-05', rates: { IDR: 16985.43 } }]);
  const ana = await server.createUser({ isPro: true });
  const group = await ana.createGroup({
    defaultCurrency: 'IDR',
    placeholderNames: ['Maximiliane von Hohenberg-Schillingsfürst'],
  });
  const expenseId = await ana.addExpense(group, {
    description: 'Villa in Ubud',
    amountMinor: 1_250_000,
    currency: 'EUR',
    date: '2024-01-07',
  });
  const page = await openApp(ana, `/group/${group.groupId}/convert?expenseId=${expenseId}`);
  await page.getByText(t('conversion.balances')).waitFor();
  await checkScreen(page, 'conversion-expense');

  await page.getByRole('radio', { name: t('conversion.rateSources.charged') }).click();
  await page.context().setOffline(true);
  await page.getByText(t('conversion.offline')).waitFor();
  await checkScreen(page, 'conversion-offline');
});

test('a missing rate and the field for an own rate are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  const expenseId = await ana.addExpense(group, { amountMinor: 48_000, currency: 'MAD' });
  const page = await openApp(ana, `/group/${group.groupId}/convert?expenseId=${expenseId}`);
  const enterRate = page.getByRole('button', { name: t('conversion.enterOwnRate') });
  await enterRate.waitFor();
  await checkScreen(page, 'conversion-missing-rate');

  await enterRate.click();
  await page.getByRole('textbox').fill('0.1');
  await page.getByText(t('conversion.balances')).waitFor();
  await checkScreen(page, 'conversion-own-rate');
});

test('a blocked group conversion is accessible', async ({ openApp, sample: { ana, trip } }) => {
  const [toPersonId, fromPersonId] = trip.personIds;
  await ana.addExpense(
    trip,
    buildTransferContent({
      kind: 'payment',
      fromPersonId,
      toPersonId,
      amountMinor: 500,
      currency: 'JPY',
      date: '2024-01-05',
    }),
  );
  const page = await openApp(ana, `/group/${trip.groupId}/convert`);
  await page.getByText(t('conversion.blockedTitle', { currency: 'JPY' })).waitFor();
  await checkScreen(page, 'conversion-blocked');
});
