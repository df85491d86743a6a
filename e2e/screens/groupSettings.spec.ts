import {
  fetchInviteCode,
  inviteByEmail,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

const LONG_NAME = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff';

test('the new group form is accessible', async ({ openApp, sample }) => {
  const page = await openApp(sample.ana, '/new-group');
  await page.getByLabel(t('groupSettings.name')).fill('Cabin weekend');
  await checkScreen(page, 'group-create');

  await page.getByRole('button', { name: t('groupSettings.add.fromFriends') }).click();
  await page.getByRole('checkbox').first().click();
  await checkScreen(page, 'group-create-friends');

  await page.getByRole('button', { name: t('groupSettings.add.confirm', { count: 1 }) }).click();
  for (const text of [LONG_NAME, 'sam.rivera@example.com', 'sam@']) {
    await page.getByLabel(t('groupSettings.add.label')).fill(text);
    await page.keyboard.press('Enter');
  }
  await page.getByText(t('groupSettings.importCsvHint')).scrollIntoViewIfNeeded();
  await checkScreen(page, 'group-create-members');
});

test("the creator's group settings are accessible", async ({ openApp, server }) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const group = await ana.createGroup({
    name: 'Linden Street flat',
    placeholderNames: ['Benny', LONG_NAME, 'Cleo Martin'],
  });
  const { groupId, personIds } = group;
  await requestJoin(
    await server.createUser({ name: 'Ben Okafor' }),
    await fetchInviteCode(ana, groupId, personIds[1]),
  );
  await requestRemoval(ana, groupId, personIds[3]);
  await inviteByEmail(ana, groupId, 'benny.andersson@example.com');
  await ana.addExpense(group, { splitBetween: personIds.slice(0, 2) });
  const page = await openApp(ana, `/group/${groupId}/settings`);
  await page.getByLabel(t('groupSettings.name')).waitFor();
  await checkScreen(page, 'group-settings');

  const deleteButton = page.getByRole('button', { name: t('groupSettings.deleteGroup.action') });
  await deleteButton.scrollIntoViewIfNeeded();
  await checkScreen(page, 'group-settings-members');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await page.getByLabel(t('groupSettings.rename.label'), { exact: true }).fill('Maxi');
  await checkScreen(page, 'group-settings-placeholder');

  await page.getByRole('button', { name: t('groupSettings.rename.action') }).click();
  await deleteButton.click();
  await checkScreen(page, 'group-settings-delete');

  await page.getByRole('button', { name: t('shared.cancel') }).click();
  await page.getByRole('button', { name: 'Ben Okafor' }).click();
  await page.getByText(t('groupSettings.undoClaim.action')).waitFor();
  await checkScreen(page, 'group-settings-member');

  await page.getByRole('button', { name: t('groupSettings.remove.action') }).click();
  await page.getByText(t('groupSettings.blockers.balance_not_settled.title')).waitFor();
  await checkScreen(page, 'group-settings-unsettled');
});

test("a member's group settings are accessible offline", async ({ openApp, sample }) => {
  const page = await openApp(sample.ben, `/group/${sample.flat.groupId}/settings`);
  await page.getByText(t('groupSettings.leave.action')).waitFor();
  await page.context().setOffline(true);
  await page.getByText(t('shared.needsConnection')).waitFor();
  await checkScreen(page, 'group-settings-read-only');
});

test("a private pair's settings are accessible", async ({ openApp, server }) => {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup({
    isPrivatePair: true,
    placeholderNames: ['Farah Haddad'],
  });
  const page = await openApp(ana, `/group/${groupId}/settings`);
  await page.getByText(t('groupSettings.deletePair.action')).waitFor();
  await checkScreen(page, 'friend-settings');
});
