import { expect, signInWithCode, test } from '../support/fixtures.ts';

test("another member's expense arrives in the open feed", async ({ openApp, server }) => {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben] });
  const page = await openApp(ana, '/feed');
  await page.getByText('You created the group').waitFor();

  await ben.addExpense(group, { description: 'Taxi' });

  await expect(page.getByText('Ben added “Taxi”')).toBeVisible();
});

test('scrolling the feed loads its older pages', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const group = await ana.createGroup();
  await Promise.all(Array.from({ length: 65 }, () => ana.addExpense(group)));
  const page = await openApp(ana, '/feed');
  await page.getByText('You added “Dinner”').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByText('You created the group').isVisible()).toBe(true);
  }).toPass();
});

test('an address signs up as a new user after its account is deleted', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  await ana.createGroup();
  const page = await openApp(ana, '/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();

  await signInWithCode(page, server, ana.user.email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No groups yet — create one')).toBeVisible();
});
