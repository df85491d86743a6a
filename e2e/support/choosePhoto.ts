import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import { t } from './translate.ts';

/** Tomato Soup 6.50, Roast Chicken 18.90, Lemonade 3.25, tax 2.30, total 30.95. */
export const RECEIPT_FIXTURE_PATH = path.join(
  import.meta.dirname,
  '../../frontend/src/features/photos/testing/receipt.png',
);

/** Picks `file` from the photo source sheet, which must be open. */
export async function choosePhoto(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0] = RECEIPT_FIXTURE_PATH,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.sources.library') }).click();
  await (await fileChooser).setFiles(file);
}
