import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium.ts';
import { SCREEN_LOCALE, SCREEN_WIDTH } from './e2e/support/screenOptions.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    viewport: { width: SCREEN_WIDTH, height: 844 },
    locale: SCREEN_LOCALE,
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] },
  },
});
