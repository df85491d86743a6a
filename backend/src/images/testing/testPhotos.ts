import type { TestUser } from '@tallygrove/dev/testing/testUser';
import sharp from 'sharp';

export function createPhoto(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: '#87c0b2' } });
}

/** Sends `body`, by default a small JPEG, to an upload route. Resolves for every status. */
export async function sendPhoto(
  testUser: TestUser,
  url: string,
  body?: Buffer,
  contentType = 'image/jpeg',
) {
  return testUser.http.request({
    method: url === '/receipts' ? 'POST' : 'PUT',
    url,
    data: body ?? (await createPhoto().jpeg().toBuffer()),
    headers: { 'Content-Type': contentType },
  });
}

export async function getStorageUsedBytes(testUser: TestUser): Promise<number> {
  return (await testUser.fetchState()).account.user.storageUsedBytes;
}
