import { createTestContent } from '@tallygrove/core/testing/factories';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestGroup, TestUser } from '@tallygrove/dev/testing/testUser';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { expenses } from '../expenses/tables.ts';
import { groups, memberships, people } from '../groups/tables.ts';
import { users } from '../users/tables.ts';
import { deleteUnusedImages } from './deleteUnusedImages.ts';
import { toImageId } from './imageUrls.ts';
import { createPhoto, getStorageUsedBytes, sendPhoto } from './testing/testPhotos.ts';

const server = await startTestServer();
const { db, fileStore } = server.dependencies;
afterAll(server.close);

const PURPOSES = ['avatar', 'cover', 'receipt'] as const;

/** Ana, who is Pro, has uploaded one image of each purpose. Ben is a free member of her group. */
async function createGroupWithImages() {
  const ana = await server.createUser({ isPro: true });
  const ben = await server.createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben] });
  const coverPath = `/groups/${group.groupId}/cover`;
  const urls = {
    avatar: (await sendPhoto(ana, '/me/avatar')).data.avatarUrl,
    cover: (await sendPhoto(ana, coverPath)).data.coverUrl,
    receipt: (await sendPhoto(ana, '/receipts')).data.receiptUrl,
  };
  const expenseId = await ana.addExpense(group, { receiptUrl: urls.receipt });
  return { ana, ben, group, coverPath, urls, expenseId };
}

function editReceipt(
  editor: TestUser,
  group: TestGroup,
  expenseId: string,
  baseVersion: number,
  receiptUrl: string | null,
) {
  const { groupId, personIds } = group;
  const content = createTestContent({ paidBy: personIds[0], splitBetween: personIds, receiptUrl });
  return editor.sendMutation({
    type: 'updateExpense',
    id: expenseId,
    groupId,
    baseVersion,
    content,
    seriesScope: 'single',
    timeZone: 'UTC',
  });
}

async function deleteUserRow({ user }: TestUser) {
  await db.update(people).set({ userId: null }).where(eq(people.userId, user.id));
  await db.delete(users).where(eq(users.id, user.id));
}

async function getStatus(viewer: TestUser, url: string) {
  return (await viewer.http.get(url)).status;
}

function runCleanup(elapsedDays: number) {
  return deleteUnusedImages(server.dependencies, addDays(new Date(), elapsedDays));
}

function hasFile(imageUrl: string) {
  return fileStore.read(toImageId(imageUrl)).then(
    () => true,
    () => false,
  );
}

describe('avatars', () => {
  it('syncs a new avatar to other members', async () => {
    const { ben, group, urls } = await createGroupWithImages();

    const groupData = await ben.fetchGroup(group.groupId);

    expect(groupData.people.map(({ avatarUrl }) => avatarUrl)).toEqual([urls.avatar, null]);
  });

  it('resizes an avatar to 512 pixels', async () => {
    const ana = await server.createUser();

    const { data } = await sendPhoto(
      ana,
      '/me/avatar',
      await createPhoto(1024, 768).jpeg().toBuffer(),
    );

    const file = await fileStore.read(toImageId(data.avatarUrl));
    expect(await sharp(file).metadata()).toMatchObject({ width: 512, height: 384 });
  });

  it('serves an avatar to an owner who has no group', async () => {
    const ana = await server.createUser();
    const { data } = await sendPhoto(ana, '/me/avatar');

    expect(await getStatus(ana, data.avatarUrl)).toBe(200);
  });

  it('stops serving a removed avatar', async () => {
    const { ana, ben, urls } = await createGroupWithImages();

    await ana.http.delete('/me/avatar');

    expect(await getStatus(ben, urls.avatar)).toBe(404);
  });

  it('keeps the avatar when its replacement is refused', async () => {
    const { ana, urls } = await createGroupWithImages();

    await sendPhoto(ana, '/me/avatar', Buffer.from('not an image'));

    expect((await ana.fetchState()).account.user.avatarUrl).toBe(urls.avatar);
  });
});

describe('covers', () => {
  it('syncs a new cover to other members', async () => {
    const { ben, group, urls } = await createGroupWithImages();

    expect((await ben.fetchGroup(group.groupId)).group.coverUrl).toBe(urls.cover);
  });

  it('removes a cover', async () => {
    const { ana, group, coverPath } = await createGroupWithImages();

    await ana.http.delete(coverPath);

    expect((await ana.fetchGroup(group.groupId)).group.coverUrl).toBeNull();
  });

  it('refuses a change by a member who is not the creator', async () => {
    const { ben, coverPath } = await createGroupWithImages();

    expect((await sendPhoto(ben, coverPath)).data.code).toBe('creator_required');
    expect((await ben.http.delete(coverPath)).data.code).toBe('creator_required');
  });

  it('refuses an upload by a non-member', async () => {
    const { coverPath } = await createGroupWithImages();

    expect((await sendPhoto(await server.createUser(), coverPath)).data.code).toBe(
      'group_not_found',
    );
  });
});

describe('GET /images/:id', () => {
  it.each(PURPOSES)('serves the %s to a free member', async (purpose) => {
    const { ben, urls } = await createGroupWithImages();

    expect(await getStatus(ben, urls[purpose])).toBe(200);
  });

  it.each(PURPOSES)('hides the %s from a member of another group', async (purpose) => {
    const { urls } = await createGroupWithImages();
    const nonMember = await server.createUser();
    await nonMember.createGroup();

    expect(await getStatus(nonMember, urls[purpose])).toBe(404);
  });

  it.each(PURPOSES)('hides the %s from a former member', async (purpose) => {
    const { ben, urls } = await createGroupWithImages();

    await db.delete(memberships).where(eq(memberships.userId, ben.user.id));

    expect(await getStatus(ben, urls[purpose])).toBe(404);
  });

  it.each(PURPOSES)(
    'hides the %s of a deleted account before the cleanup runs',
    async (purpose) => {
      const { ana, ben, urls } = await createGroupWithImages();

      await deleteUserRow(ana);

      expect(await getStatus(ben, urls[purpose])).toBe(404);
    },
  );

  it('serves an unattached receipt only to its owner', async () => {
    const { ana, ben } = await createGroupWithImages();
    const { receiptUrl } = (await sendPhoto(ana, '/receipts')).data;

    expect([await getStatus(ana, receiptUrl), await getStatus(ben, receiptUrl)]).toEqual([
      200, 404,
    ]);
  });

  it('returns 401 without a session', async () => {
    const { urls } = await createGroupWithImages();

    expect((await fetch(server.url + urls.cover)).status).toBe(401);
  });

  it('forbids shared caching and content sniffing', async () => {
    const { ana, urls } = await createGroupWithImages();

    expect((await ana.http.get(urls.receipt)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=3600',
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('deleteUnusedImages', () => {
  it.each(PURPOSES)('keeps a referenced %s', async (purpose) => {
    const { ben, urls } = await createGroupWithImages();

    await runCleanup(365);

    expect(await getStatus(ben, urls[purpose])).toBe(200);
  });

  it('keeps an unattached receipt attachable for 29 days', async () => {
    const { ana, group, expenseId } = await createGroupWithImages();
    const { receiptUrl } = (await sendPhoto(ana, '/receipts')).data;

    await runCleanup(29);

    expect((await editReceipt(ana, group, expenseId, 1, receiptUrl)).status).toBe(200);
  });

  it('deletes an unattached receipt after 31 days and releases its quota once', async () => {
    const ana = await server.createUser({ isPro: true, storageUsedBytes: 5000 });
    const { receiptUrl } = (await sendPhoto(ana, '/receipts')).data;

    await Promise.all([runCleanup(31), runCleanup(31)]);

    expect(await hasFile(receiptUrl)).toBe(false);
    expect(await getStorageUsedBytes(ana)).toBe(5000);
  });

  it('deletes the receipt of a purged expense and releases its quota', async () => {
    const { ana, urls, expenseId } = await createGroupWithImages();
    await db.delete(expenses).where(eq(expenses.id, expenseId));

    await runCleanup(1);

    expect(await hasFile(urls.receipt)).toBe(false);
    expect(await getStorageUsedBytes(ana)).toBe(0);
  });

  it('keeps the receipt of an earlier version restorable', async () => {
    const { ben, group, urls, expenseId } = await createGroupWithImages();
    await editReceipt(ben, group, expenseId, 1, null);

    await runCleanup(365);

    expect((await editReceipt(ben, group, expenseId, 2, urls.receipt)).status).toBe(200);
  });

  it('keeps the receipt of a conflicted edit attachable', async () => {
    const { ana, ben, group, expenseId } = await createGroupWithImages();
    const { receiptUrl } = (await sendPhoto(ana, '/receipts')).data;
    await editReceipt(ben, group, expenseId, 1, null);
    const conflictedEdit = await editReceipt(ana, group, expenseId, 1, receiptUrl);

    await runCleanup(365);

    const appliedEdit = await editReceipt(ana, group, expenseId, 2, receiptUrl);
    expect([conflictedEdit.status, appliedEdit.status]).toEqual([409, 200]);
  });

  it('deletes a replaced avatar', async () => {
    const { ana, urls } = await createGroupWithImages();
    await sendPhoto(ana, '/me/avatar');

    await runCleanup(1);

    expect(await hasFile(urls.avatar)).toBe(false);
  });

  it('deletes a replaced cover and keeps its replacement', async () => {
    const { ana, coverPath, urls } = await createGroupWithImages();
    const { coverUrl } = (await sendPhoto(ana, coverPath)).data;

    await runCleanup(1);

    expect(await hasFile(urls.cover)).toBe(false);
    expect(await getStatus(ana, coverUrl)).toBe(200);
  });

  it.each(['cover', 'receipt'] as const)('deletes the %s of a purged group', async (purpose) => {
    const { group, urls } = await createGroupWithImages();
    await db.delete(groups).where(eq(groups.id, group.groupId));

    await runCleanup(1);

    expect(await hasFile(urls[purpose])).toBe(false);
  });

  it.each(PURPOSES)('deletes the %s of a deleted account', async (purpose) => {
    const { ana, urls } = await createGroupWithImages();
    await deleteUserRow(ana);

    await runCleanup(0);

    expect(await hasFile(urls[purpose])).toBe(false);
  });

  it('syncs the removal of a cover that a deleted account uploaded', async () => {
    const { ana, ben } = await createGroupWithImages();
    await deleteUserRow(ana);
    const { cursor } = await ben.fetchState();

    await runCleanup(0);

    const { data } = await ben.http.get('/sync', { params: { since: cursor } });
    expect(data.changes).toMatchObject([{ group: { coverUrl: null } }]);
  });
});
