import type { Page } from '@playwright/test';

const BATCH_DELAY_MS = 150;

/** Lengthens the zero timeouts between batches, so that progress stays visible. */
export async function delayBatches(page: Page) {
  await page.evaluate(batchDelayMs => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        startTimer(handler, delayMs === 0 ? batchDelayMs : delayMs),
    });
  }, BATCH_DELAY_MS);
}
