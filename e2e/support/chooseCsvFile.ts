import type { Page } from '@playwright/test';
import { t } from './translate.ts';

/** Picks a file on the import screen. */
export async function chooseCsvFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: t('csv.import.chooseFile') })
    .or(page.getByRole('button', { name: t('csv.import.chooseAnotherFile') }))
    .click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
