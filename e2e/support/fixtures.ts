import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { type SampleData, seedSampleData } from '@tallygrove/dev/seed/seedSampleData';
import { startTestServer, type TestServer } from '@tallygrove/dev/testing/startTestServer';
import { readSignInCode } from '@tallygrove/dev/testing/testControl';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { t } from './translate.ts';

const WEB_DIRECTORY =
  process.env.WEB_DIRECTORY ?? path.join(import.meta.dirname, '../../dev/dist/web');

interface Fixtures {
  /** Opens `appPath` in a new browser profile, signed in as `testUser` when given. */
  openApp: (testUser?: TestUser, appPath?: string) => Promise<Page>;
  /** The dev seed, with accounts of this test's own. */
  sample: SampleData;
}

/** Signs in, or signs up, from the sign-in screen with an email code. */
export async function signInWithCode(page: Page, server: TestServer, email: string): Promise<void> {
  const codeInput = page.getByLabel(t('auth.codeLabel'));
  await page.getByRole('textbox', { name: t('auth.email') }).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).click();
  await codeInput.waitFor();
  await codeInput.fill(await readSignInCode(server.control, email));
  await codeInput.waitFor({ state: 'detached' });
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ settings: { webDirectory: WEB_DIRECTORY } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  sample: async ({ server }, provide) => provide(await seedSampleData(server)),
  async openApp({ browser, server }, provide) {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (testUser, appPath = '/') => {
      const context = await browser.newContext({
        baseURL: server.url,
        permissions: ['clipboard-read', 'clipboard-write'],
      });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(appPath);
      if (testUser) await signInWithCode(page, server, testUser.user.email);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
