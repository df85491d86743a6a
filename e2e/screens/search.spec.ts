import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the search screen is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, '/search');
  await page.getByLabel(t('search.label'), { exact: true }).fill('diner');
  await page.getByText(t('search.matchCount', { count: 2 }), { exact: true }).waitFor();
  await checkScreen(page, 'search');

  await page.getByRole('button', { name: t('search.anyCategory') }).click();
  await checkScreen(page, 'search-category');
  await page.getByRole('radio', { name: t('shared.categories.food') }).click();

  await page.getByRole('button', { name: t('search.anyAmount') }).click();
  await page.getByLabel(t('search.minAmount')).fill('500');
  await checkScreen(page, 'search-amount');

  await page.getByRole('button', { name: t('search.apply') }).click();
  await page.getByRole('heading', { name: t('search.noMatchTitle') }).waitFor();
  await checkScreen(page, 'search-no-match');
});
