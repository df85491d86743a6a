import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('a Pro user downloads a JSON backup', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  await ana.addExpense(await ana.createGroup(), { description: 'Rent' });
  const page = await openApp(ana, '/account');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('backup.title') }).click();

  const backup = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(backup).toMatchObject({ formatVersion: 1, expenses: [{ description: 'Rent' }] });
});
