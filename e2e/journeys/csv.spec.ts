import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chooseCsvFile } from '../support/chooseCsvFile.ts';
import { expect, test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

async function exportOpenGroup(page: Page, rowCount: number) {
  await page.getByRole('button', { name: t('groupDetail.export') }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('csv.export.submit', { count: rowCount }) }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance check 12: the download has one row for each non-deleted expense', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser({ name: 'Ana' });
  const group = await ana.createGroup({ name: 'Küche 東京', placeholderNames: ['Ben'] });
  const { groupId } = group;
  await ana.addExpense(group, { description: 'Käse' });
  await ana.addExpense(group, { description: 'Rent' });
  const id = await ana.addExpense(group, { description: 'Deleted' });
  await ana.mutate({ type: 'deleteExpense', id, groupId, baseVersion: 1, seriesScope: 'single' });
  const page = await openApp(ana, `/group/${groupId}`);

  expect(await exportOpenGroup(page, 2)).toBe(
    '\uFEFF"Date","Description","Category","Cost","Currency","Ana","Ben"\r\n' +
      '"2027-01-05","Käse","Other","10.00","USD","5.00","-5.00"\r\n' +
      '"2027-01-05","Rent","Other","10.00","USD","5.00","-5.00"\r\n',
  );
});

test('an imported file is exported unchanged', async ({ openApp, server }) => {
  const csvText =
    `\uFEFF"Date","Description","Category","Cost","Currency","Ana","'=Sam","Chloé"\r\n` +
    `"2027-01-05","'-20% ""sale"" 🍜","Food","100.00","EUR","66.66","-33.33","-33.33"\r\n` +
    '"2027-01-06","","Payment","500","JPY","-500","500","0"\r\n';
  const page = await openApp(await server.createUser({ name: 'Ana' }), '/import');

  await chooseCsvFile(page, 'Flat.csv', csvText);
  await page.getByRole('radio', { name: 'Ana' }).click();
  await page.getByRole('button', { name: t('csv.import.submit', { count: 2 }) }).click();

  expect(await exportOpenGroup(page, 2)).toBe(csvText);
});
