import { LIMITS } from '@tallygrove/core/limits';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { createLogger } from '../createLogger.ts';
import { createPhoto, getStorageUsedBytes, sendPhoto } from '../images/testing/testPhotos.ts';

const server = await startTestServer({ logger: createLogger('silent') });
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

const NON_PRO_ACCOUNTS = [
  ['a free', {}],
  ['an expired', { isPro: true, proExpiresAt: '2020-01-01T00:00:00.000Z' }],
] as const;

function createProUser(storageUsedBytes = 0) {
  return server.createUser({ isPro: true, storageUsedBytes });
}

async function downloadImage(testUser: TestUser, url: string): Promise<Buffer> {
  return (await testUser.http.get(url, { responseType: 'arraybuffer' })).data;
}

async function getStoredMetadata(upload: Buffer, contentType?: string) {
  const ana = await createProUser();
  const { data } = await sendPhoto(ana, '/receipts', upload, contentType);
  return sharp(await downloadImage(ana, data.receiptUrl)).metadata();
}

describe('POST /receipts', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('stores a %s upload as JPEG', async (format) => {
    const upload = await createPhoto().toFormat(format).toBuffer();

    expect(await getStoredMetadata(upload, `image/${format}`)).toMatchObject({
      format: 'jpeg',
      width: 40,
      height: 30,
    });
  });

  it('resizes the long edge to 3000 pixels', async () => {
    const upload = await createPhoto(400, 4000).jpeg().toBuffer();

    expect(await getStoredMetadata(upload)).toMatchObject({ width: 300, height: 3000 });
  });

  it('applies the EXIF orientation', async () => {
    const upload = await createPhoto(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(upload)).toMatchObject({ width: 30, height: 40 });
  });

  it('strips GPS data', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
    const upload = await createPhoto().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    expect(await sharp(upload).metadata()).toHaveProperty('exif');
    expect(await getStoredMetadata(upload)).not.toHaveProperty('exif');
  });

  it('serves a 400 pixel thumbnail', async () => {
    const ana = await createProUser();
    const { data } = await sendPhoto(
      ana,
      '/receipts',
      await createPhoto(600, 1200).jpeg().toBuffer(),
    );

    const thumbnail = await downloadImage(ana, `${data.receiptUrl}?size=thumbnail`);

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 200, height: 400 });
  });

  it.each(NON_PRO_ACCOUNTS)('refuses %s user', async (_name, account) => {
    const { status, data } = await sendPhoto(await server.createUser(account), '/receipts');

    expect([status, data.code]).toEqual([402, 'pro_required']);
  });

  it.each([
    ['an empty body', 'image_invalid', async () => Buffer.alloc(0)],
    ['text', 'image_invalid', async () => Buffer.from('Date,Description,Cost')],
    ['an SVG', 'image_invalid', async () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['a GIF', 'image_invalid', () => createPhoto().gif().toBuffer()],
    ['a corrupt header', 'image_invalid', async () => Buffer.from('ffd8ff000102030405', 'hex')],
    [
      'a truncated JPEG',
      'image_invalid',
      async () => (await createPhoto(800, 800).jpeg().toBuffer()).subarray(0, 2000),
    ],
    ['more than 15 MB', 'image_too_large', async () => Buffer.alloc(LIMITS.imageUploadBytes + 1)],
    [
      'more than 50 megapixels',
      'image_too_large',
      () => createPhoto(10_000, 5001).jpeg().toBuffer(),
    ],
  ])('refuses %s with %s and uses no quota', async (_name, expectedCode, createBody) => {
    const ana = await createProUser();

    const { data } = await sendPhoto(ana, '/receipts', await createBody());

    expect(data.code).toBe(expectedCode);
    expect(await getStorageUsedBytes(ana)).toBe(0);
  });

  it.each(['application/pdf', 'application/json', 'text/plain'])(
    'refuses the content type %s',
    async (contentType) => {
      const { data } = await sendPhoto(
        await createProUser(),
        '/receipts',
        Buffer.from('{}'),
        contentType,
      );

      expect(data.code).toBe('image_invalid');
    },
  );
});

describe('the storage quota', () => {
  it('counts the stored size', async () => {
    const ana = await createProUser();

    const { data } = await sendPhoto(ana, '/receipts');

    expect(await getStorageUsedBytes(ana)).toBe((await downloadImage(ana, data.receiptUrl)).length);
  });

  it('refuses an upload at 10 GB', async () => {
    const ana = await createProUser(10_737_418_240);

    const { status, data } = await sendPhoto(ana, '/receipts');

    expect([status, data.code]).toEqual([413, 'storage_full']);
    expect(await getStorageUsedBytes(ana)).toBe(10_737_418_240);
  });

  it('accepts only the concurrent uploads that fit', async () => {
    const { receiptBytes } = (await sendPhoto(await createProUser(), '/receipts')).data;
    const ana = await createProUser(LIMITS.receiptStorageBytes - 3 * receiptBytes);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => sendPhoto(ana, '/receipts')),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(await getStorageUsedBytes(ana)).toBe(LIMITS.receiptStorageBytes);
  });

  it('uses no quota when the file cannot be written', async () => {
    const ana = await createProUser();
    vi.spyOn(server.dependencies.fileStore, 'write').mockRejectedValue(new Error('ENOSPC'));

    const { status } = await sendPhoto(ana, '/receipts');

    expect(status).toBe(500);
    expect(await getStorageUsedBytes(ana)).toBe(0);
  });

  it('does not apply to avatars', async () => {
    const ana = await createProUser(LIMITS.receiptStorageBytes);

    expect((await sendPhoto(ana, '/me/avatar')).status).toBe(200);
  });
});

describe('POST /receipts/scan', () => {
  it('scans the stored file in the requested currency', async () => {
    const expectedScan = {
      items: [{ name: 'Ramen', amountMinor: 980 }],
      totalMinor: 980,
      isConfident: true,
    };
    const scan = vi
      .spyOn(server.dependencies.receiptScanner, 'scan')
      .mockResolvedValue(expectedScan);
    const ana = await createProUser();
    const { receiptUrl } = (await sendPhoto(ana, '/receipts')).data;

    const { data } = await ana.http.post('/receipts/scan', { receiptUrl, currency: 'JPY' });

    expect(scan).toHaveBeenCalledWith(await downloadImage(ana, receiptUrl), 'JPY');
    expect(data).toEqual(expectedScan);
  });

  it("returns 404 for another user's upload", async () => {
    const { receiptUrl } = (await sendPhoto(await createProUser(), '/receipts')).data;
    const ben = await createProUser();

    expect((await ben.http.post('/receipts/scan', { receiptUrl, currency: 'USD' })).status).toBe(
      404,
    );
  });

  it.each(NON_PRO_ACCOUNTS)('refuses %s user', async (_name, account) => {
    const { receiptUrl } = (await sendPhoto(await createProUser(), '/receipts')).data;
    const ben = await server.createUser(account);

    const { status, data } = await ben.http.post('/receipts/scan', { receiptUrl, currency: 'USD' });

    expect([status, data.code]).toEqual([402, 'pro_required']);
  });
});
