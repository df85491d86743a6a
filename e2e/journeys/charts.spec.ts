import { expect, test } from '../support/fixtures.ts';

test('a click on a donut slice opens its expenses', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  await ana.addExpense(group, { categoryId: 'rent', amountMinor: 6000 });
  await ana.addExpense(group, { categoryId: 'gifts', amountMinor: 4000 });
  const page = await openApp(ana, '/charts');
  const total = page.getByRole('button', { name: /^Total spent/ });
  await total.evaluate((button) => button.scrollIntoView({ block: 'start' }));
  const { x, y, height } = await total.boundingBox();

  await page.mouse.click(x - 18, y + height / 2);

  await expect(page.getByText('Gifts · Total spent')).toBeVisible();
});
