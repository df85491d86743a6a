import { readFile } from 'node:fs/promises';
import { createPhoto } from '@tallygrove/backend/images/testing/testPhotos';
import { LIMITS } from '@tallygrove/core/limits';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { choosePhoto, RECEIPT_FIXTURE_PATH } from '../support/choosePhoto.ts';
import { expect, test } from '../support/fixtures.ts';

async function createFormPath(testUser: TestUser) {
  const { groupId } = await testUser.createGroup({ placeholderNames: ['Ben'] });
  return `/expense-form?groupId=${groupId}`;
}

async function createViewerPath(testUser: TestUser) {
  const { data } = await testUser.http.post('/receipts', await readFile(RECEIPT_FIXTURE_PATH), {
    headers: { 'Content-Type': 'image/png' },
  });
  return `/receipt?receiptUrl=${data.receiptUrl}`;
}

test('acceptance check 11: a Pro user at 10 GB gets the storage-full message', async ({
  openApp,
  server,
}) => {
  const ana = await server.createUser({
    isPro: true,
    storageUsedBytes: LIMITS.receiptStorageBytes,
  });
  const page = await openApp(ana, await createFormPath(ana));

  await page.getByRole('button', { name: 'Attach receipt' }).click();
  await choosePhoto(page);

  await expect(page.getByText('Your 10 GB of receipt storage is full.')).toBeVisible();
  expect((await ana.fetchState()).account.user.storageUsedBytes).toBe(LIMITS.receiptStorageBytes);
});

test('a file that is not an image is refused', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const page = await openApp(ana, await createFormPath(ana));

  await page.getByRole('button', { name: 'Attach receipt' }).click();
  await choosePhoto(page, {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByText('That file isn’t a photo we can read.')).toBeVisible();
});

test('a photo of more than 3000 pixels is attached', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const page = await openApp(ana, await createFormPath(ana));
  const buffer = await createPhoto(400, 4000).jpeg().toBuffer();

  await page.getByRole('button', { name: 'Attach receipt' }).click();
  await choosePhoto(page, { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });

  await expect(page.getByRole('button', { name: 'View receipt' })).toBeVisible();
});

test('a scan fills the items and the total', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const page = await openApp(ana, await createFormPath(ana));

  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await choosePhoto(page);
  await page.getByRole('button', { name: 'Add item' }).waitFor();

  await expect(page.getByRole('button', { name: 'Roast Chicken $18.90' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Amount', exact: true })).toHaveValue('30.95');
});

test('the zoom button doubles the scale', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const page = await openApp(ana, await createViewerPath(ana));
  const image = page.getByRole('img', { name: 'Receipt photo' });
  const { width } = await image.boundingBox();

  await page.getByRole('button', { name: 'Zoom in' }).click();

  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(2 * width);
});

test('a double tap triples the scale', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const page = await openApp(ana, await createViewerPath(ana));
  const image = page.getByRole('img', { name: 'Receipt photo' });
  const { width } = await image.boundingBox();

  await image.dblclick();

  await expect.poll(async () => (await image.boundingBox()).width).toBeCloseTo(3 * width);
});

test('a drag pans the zoomed photo', async ({ openApp, server }) => {
  const ana = await server.createUser({ isPro: true });
  const page = await openApp(ana, await createViewerPath(ana));
  const image = page.getByRole('img', { name: 'Receipt photo' });
  const { width } = await image.boundingBox();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(async () => (await image.boundingBox()).x).toBeCloseTo(-width / 2);

  await page.mouse.move(20, 400);
  await page.mouse.down();
  await page.mouse.move(width - 20, 400, { steps: 20 });
  await page.mouse.up();

  await expect.poll(async () => (await image.boundingBox()).x).toBeCloseTo(0);
});
