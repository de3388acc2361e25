import path from 'node:path';

import type { Page } from '@playwright/test';
import { test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Transitions and canvas drawing run in JavaScript and signal no completion. */
const TRANSITION_DURATION_MS = 500;

/** Limits the picture of a long list. */
const MAX_HEIGHT = 3000;

/** Returns the most pixels that any visible scroll view hides vertically. */
function measureOverflowHeight(page: Page) {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div')]
      .filter(element =>
        /auto|scroll/.test(getComputedStyle(element).overflowY),
      )
      .filter(element => !element.closest('[aria-hidden="true"]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/**
 * Writes screenshots/<project>/<name>.png. `fullHeight` enlarges the viewport
 * to the whole scroll view for this screenshot.
 */
export async function saveScreenshot(
  page: Page,
  name: string,
  { fullHeight = false } = {},
) {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('saveScreenshot needs a fixed viewport');

  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  if (fullHeight) {
    const height = viewport.height + (await measureOverflowHeight(page));
    await page.setViewportSize({
      ...viewport,
      height: Math.min(height, MAX_HEIGHT),
    });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
  }
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    animations: 'disabled',
  });
  await page.setViewportSize(viewport);
}
