import { fetchInviteCode, inviteByEmail } from '@tallygrove/dev/testing/memberRequests';
import { checkScreen } from '../support/checkScreen.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

const TRIP = {
  name: 'Lisbon in spring',
  type: 'trip',
  placeholderNames: ['Cleo Martin', 'Dev Patel'],
};

test('the invite screens are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const { groupId } = await ana.createGroup(TRIP);
  const page = await openApp(ana, `/group/${groupId}/invite`);
  const qrCode = page.getByRole('img', { name: t('invitations.invite.qrLabel') });
  await qrCode.waitFor();
  await checkScreen(page, 'invite');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Cleo Martin' }).click();
  await page.getByText(t('shared.needsConnection')).waitFor();
  await checkScreen(page, 'invite-offline');

  await page.context().setOffline(false);
  await qrCode.waitFor();
  await checkScreen(page, 'invite-person');
});

test('the join screens are accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const trip = await ana.createGroup(TRIP);
  const pair = await ana.createGroup({ isPrivatePair: true, placeholderNames: ['Cleo'] });
  const page = await openApp(await server.createUser({ name: 'Cleo' }), '/join');
  const codeField = page.getByLabel(t('invitations.join.code'), { exact: true });
  await codeField.fill('kmwq 0000');
  await page.getByText(t('errors.invite_code_invalid')).waitFor();
  await checkScreen(page, 'join-wrong-code');

  await codeField.fill(await fetchInviteCode(ana, trip.groupId));
  await page.getByRole('radio', { name: 'Cleo Martin' }).click();
  await checkScreen(page, 'join-group');

  await page.getByRole('button', { name: t('invitations.join.otherCode') }).click();
  await codeField.fill(await fetchInviteCode(ana, pair.groupId, pair.personIds[1]));
  await page.getByText(t('invitations.join.assignedHint')).waitFor();
  await checkScreen(page, 'join-friend');
});

test('the add friend form is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/new-friend');
  await page.getByRole('button', { name: t('invitations.addFriend.email.submit') }).click();
  await page.getByText(t('invitations.emailInvalid')).waitFor();
  await checkScreen(page, 'add-friend');
});

test('the invitation list is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser({ name: 'Ana Silva' });
  const ben = await server.createUser({ name: 'Ben' });
  for (const options of [TRIP, { isPrivatePair: true }]) {
    await inviteByEmail(ana, (await ana.createGroup(options)).groupId, ben.user.email);
  }
  const page = await openApp(ben, '/friends');
  await page.getByText(t('invitations.list.friendCaption')).waitFor();
  await checkScreen(page, 'invitations');
});
