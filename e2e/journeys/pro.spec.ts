import { expect, test } from '../support/fixtures.ts';

test('acceptance check 10: Search shows a free user the paywall, and matches after a purchase', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  await ana.addExpense(group, { description: 'Pizza night' });
  await ana.addExpense(group, { description: 'Rent' });
  const page = await openApp(ana);

  await page.getByRole('button', { name: /^Search/ }).click();
  await expect(page.getByText('Find any expense in seconds')).toBeVisible();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByPlaceholder('Search all your expenses').fill('pizza');

  await expect(page.getByText('1 match')).toBeVisible();
  await expect(page.getByText('Pizza night')).toBeVisible();
});
