import { checkScreen } from '../support/checkScreen.ts';
import { chooseCsvFile } from '../support/chooseCsvFile.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

const CSV_TEXT = `Date,Description,Category,Cost,Currency,Ana Ribeiro,Ben,Maximiliane von Hohenberg
03/04/2026,Villa,Travel,45000000,IDR,30000000,0,-30000000
05/04/2026,Dinner,Food,90.00,EUR,-30.00,60.00,-30.00
06/04/2026,Taxi,Transport,twelve,EUR,8.00,-4.00,-4.00
`;

test('the export sheet is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, `/friend/${sample.ben.user.id}`);
  await page.getByRole('button', { name: t('friends.export') }).click();
  await page.getByText(t('csv.export.contents.friend')).waitFor();
  await checkScreen(page, 'csv-export');

  await page.getByRole('radio', { name: t('shared.dateRange.lastMonth') }).click();
  await page.getByText(t('csv.export.partialRange')).waitFor();
  await checkScreen(page, 'csv-export-range');
});

test('the import screen is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/import');
  await page.getByText(t('csv.import.introTitle')).waitFor();
  await checkScreen(page, 'csv-import');

  await chooseCsvFile(page, 'Statement.pdf', '%PDF-1.7');
  await page.getByText(t('csv.errors.file_not_csv')).waitFor();
  await checkScreen(page, 'csv-import-refused');

  await chooseCsvFile(page, 'Bali-trip_2026-04-20_export.csv', CSV_TEXT);
  const dayFirstButton = page.getByRole('button', { name: t('csv.import.dateOrders.dayFirst') });
  await dayFirstButton.waitFor();
  await checkScreen(page, 'csv-import-date-order');

  await dayFirstButton.click();
  await page.getByRole('checkbox').click();
  await page.getByRole('radio', { name: 'Ana Ribeiro' }).click();
  await checkScreen(page, 'csv-import-preview');

  // The sync after the import is never answered, so the last stage stays on screen.
  await page.route('/sync*', () => {});
  await page
    .getByRole('button', { name: t('csv.import.chooseAnotherFile') })
    .scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: t('csv.import.submit', { count: 2 }) }).click();
  await page.getByRole('progressbar', { name: t('csv.import.stages.syncing') }).waitFor();
  await checkScreen(page, 'csv-import-progress');
});
