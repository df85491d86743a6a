import { GROUP_TYPES } from '@tallygrove/core/groups/groupTypes';
import { checkScreen } from '../support/checkScreen.ts';
import { choosePhoto } from '../support/choosePhoto.ts';
import { test } from '../support/fixtures.ts';
import { t } from '../support/translate.ts';

test('the avatar editor is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/account');
  await page.getByRole('button', { name: t('photos.avatar.add') }).click();
  await checkScreen(page, 'photo-source');

  await choosePhoto(page);
  await page.getByRole('button', { name: t('photos.avatar.change'), disabled: false }).waitFor();
  await checkScreen(page, 'avatar-photo');
});

test('the cover field is accessible', async ({ openApp, server }) => {
  const page = await openApp(await server.createUser(), '/new-group');
  await page.getByRole('button', { name: t('photos.cover.add') }).click();
  await choosePhoto(page);
  await page.getByText(t('photos.cover.change')).waitFor();
  await checkScreen(page, 'cover-photo');
});

test('the cover of each group type is accessible', async ({ openApp, server }) => {
  const ana = await server.createUser();
  const page = await openApp(ana);
  for (const type of GROUP_TYPES) {
    const { groupId } = await ana.createGroup({ type, name: 'Linden Street' });
    await page.goto(`/group/${groupId}`);
    await page.getByRole('button', { name: t('groupDetail.invite'), exact: true }).waitFor();
    await checkScreen(page, `cover-${type}`);
  }
});
