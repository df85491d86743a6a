import { randomUUID } from 'node:crypto';
import { LIMITS } from '@tallygrove/core/limits';
import { checkScreen } from '../support/checkScreen.ts';
import { choosePhoto } from '../support/choosePhoto.ts';
import { expect, test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('a scanned receipt and its sheets are accessible', async ({ openApp, server }) => {
  test.slow();
  const ana = await server.createUser({ isPro: true });
  const { groupId } = await ana.createGroup({
    placeholderNames: ['Ben', 'Maximiliane Featherstonehaugh'],
  });
  const page = await openApp(ana, `/expense-form?groupId=${groupId}`);
  const getButton = (name: string) => page.getByRole('button', { name });
  await page.getByRole('textbox', { name: t('expenseForm.description') }).fill('Corner Bistro');
  await getButton(t('receipts.scan')).click();
  await choosePhoto(page);
  await getButton(t('receipts.items.clear')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'receipt-scanned');

  await getButton('Lemonade').click();
  await checkScreen(page, 'receipt-item');
  await getButton(t('shared.done')).click();

  await getButton(t('receipts.items.total')).click();
  await checkScreen(page, 'receipt-total');
  await getButton(t('shared.done')).click();

  await getButton(t('receipts.assign.title')).click();
  await page.getByRole('checkbox', { name: 'Roast Chicken' }).click();
  await checkScreen(page, 'receipt-assign');
  await getButton(t('receipts.assign.apply')).click();

  await page.getByRole('button', { name: t('shared.save'), exact: true }).click();
  await expect(page).toHaveURL(/\/expense\//);
  await getButton(t('receipts.view')).evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await checkScreen(page, 'receipt-section');

  await getButton(t('receipts.view')).click();
  await page.getByRole('img', { name: t('receipts.photo') }).waitFor();
  await checkScreen(page, 'receipt-viewer');
});

test('a refused upload and the offline state are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({
    isPro: true,
    storageUsedBytes: LIMITS.receiptStorageBytes,
  });
  const page = await openApp(ana, `/expense-form?groupId=${(await ana.createGroup()).groupId}`);
  await page.getByRole('button', { name: t('receipts.attach') }).click();
  await choosePhoto(page);
  await page.getByText(t('errors.storage_full')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'receipt-refused');

  await page.getByRole('button', { name: t('shared.cancel') }).click();
  await page.context().setOffline(true);
  await page.getByText(t('receipts.offline')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'receipt-offline');
});

test('a deleted receipt is accessible', async ({ openApp, server }) => {
  const page = await openApp(
    await server.createUser(),
    `/receipt?receiptUrl=/images/${randomUUID()}`,
  );
  await page.getByText(t('receipts.goneTitle')).waitFor();
  await checkScreen(page, 'receipt-gone');
});
