import type { Page } from '@playwright/test';
import {
  fetchInviteCode,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import { generateTestEmail } from '@tallygrove/dev/testing/testUser';
import { expect, signInWithCode, test } from '../support/fixtures.ts';

async function signUp(page: Page, server: TestServer, name: string) {
  await signInWithCode(page, server, generateTestEmail());
  await page.getByLabel('Your name').fill(name);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('acceptance check 1: a new group with two placeholders is listed with balance 0', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signUp(page, server, 'Ana');
  await expect(page.getByText('No groups yet — create one')).toBeVisible();

  await page.getByRole('button', { name: 'New group' }).click();
  await page.getByLabel('Group name').fill('Flat');
  await page.getByLabel('Add by name or email').click();
  for (const name of ['Ben', 'Cleo']) {
    await page.keyboard.type(`${name}\n`);
    await expect(page.getByLabel('Add by name or email')).toBeEmpty();
  }
  await page.getByRole('button', { name: 'Create group' }).click();
  await page.waitForURL('/group/*');
  await page.goBack();

  await expect(page.getByRole('button', { name: 'Flat' })).toHaveText(/3 members.*\$0\.00/);
});

test('a user who signs up through an invite link comments on an earlier expense', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Benny'] });
  await ana.addExpense(group, { description: 'Groceries', amountMinor: 3000 });
  const anaPage = await openApp(ana, `/group/${group.groupId}/invite`);
  await anaPage.getByRole('button', { name: 'Copy link' }).click();
  await anaPage.getByText('Copied').waitFor();
  const inviteUrl = await anaPage.evaluate(() => navigator.clipboard.readText());
  await anaPage.goto('/feed');
  await anaPage.getByText('You added “Groceries”').waitFor();

  const benPage = await openApp(undefined, inviteUrl);
  await signUp(benPage, server, 'Ben');
  await benPage.getByRole('radio', { name: 'Benny' }).click();
  await benPage.getByRole('button', { name: 'Join group' }).click();
  await benPage.getByRole('button', { name: /Groceries.*you owe.*\$15\.00/ }).click();
  await benPage.getByLabel('Add a comment').fill('Thanks for shopping!');
  await benPage.getByRole('button', { name: 'Send comment' }).click();

  await expect(anaPage.getByText('Ben commented on “Groceries”')).toBeVisible();
  await expect
    .poll(() => server.control.listPushEvents(ana.user.id))
    .toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('Ben commented on “Groceries”') }),
    );
});

test("an edit of a removed member's balance offers to add them back", async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben', 'Cleo'] });
  const [anaId, , cleoId] = group.personIds;
  const expenseId = await ana.addExpense(group, { amountMinor: 3000 });
  await ana.addExpense(group, {
    kind: 'payment',
    paymentMethod: 'cash',
    amountMinor: 1000,
    paidBy: cleoId,
    splitBetween: [anaId],
  });
  await requestRemoval(ana, group.groupId, cleoId);
  const page = await openApp(ana, `/expense-form?expenseId=${expenseId}`);

  await page.getByRole('textbox', { name: /^Amount/ }).fill('60');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Add Cleo back' }).click();

  await expect
    .poll(() => ana.fetchGroup(group.groupId))
    .toMatchObject({
      people: [{}, {}, { id: cleoId, removedAt: null }],
      expenses: [{ amountMinor: 6000 }, { amountMinor: 1000 }],
    });
});

test('the edit form offers a member who joined after the expense', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  const expenseId = await ana.addExpense(group, { amountMinor: 3000 });
  await requestJoin(
    await server.createUser({ name: 'Cleo' }),
    await fetchInviteCode(ana, group.groupId),
  );

  const page = await openApp(ana, `/expense-form?expenseId=${expenseId}`);

  await expect(page.getByRole('checkbox', { name: 'Ben' })).toContainText('$15.00');
  await expect(page.getByRole('checkbox', { name: 'Cleo' })).not.toBeChecked();
});
