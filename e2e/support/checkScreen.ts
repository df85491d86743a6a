import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from './screenOptions.ts';

function waitForAnimations(page: Page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/** Asserts that axe-core finds no serious violation in either theme, and saves screenshots when asked. */
export async function checkScreen(page: Page, screenName: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForAnimations(page);
    if (SCREENSHOT_DIRECTORY)
      await page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${screenName}-${colorScheme}.png`),
      });
    // Polls, because text that JavaScript is fading in or out has too little contrast for a moment.
    await expect
      .poll(() => listSeriousViolations(page), `${screenName} in the ${colorScheme} theme`)
      .toEqual([]);
  }
}
