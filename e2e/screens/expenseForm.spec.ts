import type { Page } from '@playwright/test';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Wijayakusuma';
const SHORT_NAMES = 'Ben Chloé Dev Emre Fatima Goran Hana Ivo Jun Kofi Lena Mateo Noor'.split(' ');

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function fillEntry(page: Page, amountText: string, description: string) {
  await getField(page, t('expenseForm.description')).fill(description);
  await getField(page, t('expenseForm.amount')).fill(amountText);
}

async function selectSplitMode(page: Page, splitMode: string) {
  const control = page.getByRole('radiogroup', { name: t('expenseForm.split.label') });
  await control.getByRole('radio', { name: t(`shared.splitModes.${splitMode}`) }).click();
  await control.evaluate((element) => element.parentElement.scrollIntoView());
}

test('the expense form and its sheets are accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, `/expense-form?groupId=${sample.couple.groupId}`);
  await page.getByRole('button', { name: t('shared.save') }).click();
  await page.getByText(t('expenseForm.descriptionRequired')).waitFor();
  await checkScreen(page, 'expense-form-errors');

  await fillEntry(page, '12.50+3×2', 'Cinema');
  await checkScreen(page, 'expense-form');

  await page.getByRole('button', { name: t('expenseForm.category') }).click();
  await checkScreen(page, 'expense-form-category');
  await page.getByRole('radio', { name: t('shared.categories.rent') }).click();

  await page.getByRole('button', { name: t('shared.currency.label') }).click();
  await getField(page, t('shared.currency.search')).fill('£');
  await checkScreen(page, 'expense-form-currency');
  await page.getByRole('radio', { name: 'GBP' }).click();

  await page.getByRole('button', { name: t('expenseForm.payers.paidBy') }).click();
  await checkScreen(page, 'expense-form-payer');
  await page.getByRole('radio', { name: t('expenseForm.payers.several') }).click();
  await getField(page, `${t('expenseForm.payers.paidBy')}: ${t('shared.you')}`).fill('20');
  await checkScreen(page, 'expense-form-payers');
});

test('a 25,000,000 IDR bill for 15 members is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup({
    name: 'Bali and Lombok wedding trip with both families',
    type: 'trip',
    defaultCurrency: 'IDR',
    placeholderNames: [LONG_NAME, ...SHORT_NAMES],
  });
  const page = await openApp(ana, `/expense-form?groupId=${groupId}`);
  await fillEntry(page, '25000000', 'Villa in Ubud');
  await page.getByRole('button', { name: t('expenseForm.payers.paidBy') }).click();
  await page.getByRole('radio', { name: LONG_NAME }).click();
  await checkScreen(page, 'expense-form-large');

  await page.getByRole('checkbox', { name: 'Dev' }).click();
  await selectSplitMode(page, 'equal');
  await checkScreen(page, 'expense-form-equal');

  await selectSplitMode(page, 'percent');
  await getField(page, `${t('shared.splitModes.percent')}: ${LONG_NAME}`).fill('50');
  await getField(page, `${t('shared.splitModes.percent')}: Ben`).fill('30');
  await checkScreen(page, 'expense-form-percent');

  await selectSplitMode(page, 'exact');
  await page.getByRole('button', { name: t('expenseForm.remainder.spread') }).click();
  await checkScreen(page, 'expense-form-exact');
});

test('editing a recurring bill is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  const expenseId = await ana.addExpense(group, {
    description: 'Rent',
    categoryId: 'rent',
    amountMinor: 138_000,
    date: '2100-01-31',
    recurrence: 'monthly',
  });
  const page = await openApp(ana, `/expense-form?expenseId=${expenseId}`);
  await getField(page, t('expenseForm.amount')).waitFor();
  await checkScreen(page, 'expense-form-edit');

  await selectSplitMode(page, 'shares');
  await checkScreen(page, 'expense-form-shares');

  await page.getByRole('button', { name: t('shared.save') }).click();
  await page.getByText(t('shared.seriesScope.edit.singleHint')).waitFor();
  await checkScreen(page, 'expense-form-scope');
});

test('the IOU form is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, '/iou-form');
  await getField(page, t('expenseForm.amount')).waitFor();
  await checkScreen(page, 'iou-form-empty');

  await page.getByRole('button', { name: t('expenseForm.iou.choosePerson') }).click();
  await checkScreen(page, 'iou-form-target');

  await getField(page, t('expenseForm.target.search')).fill(LONG_NAME);
  await page
    .getByRole('button', { name: t('expenseForm.target.addPerson', { name: LONG_NAME }) })
    .click();
  await fillEntry(page, '40', 'Concert ticket');
  await checkScreen(page, 'iou-form');
});
