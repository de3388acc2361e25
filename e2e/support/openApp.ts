import type { Page } from '@playwright/test';

/** A sunny midday, so that runs are repeatable and screens show production. */
const DEFAULT_NOW = '2026-05-18T12:05:00Z';

/**
 * Opens the dev entry and waits until it is ready. `parameters` are its query
 * parameters, such as `fixture` and `now`.
 */
export async function openApp(
  page: Page,
  parameters: Record<string, string> = {},
) {
  const query = new URLSearchParams({
    panel: 'hidden',
    now: DEFAULT_NOW,
    ...parameters,
  });
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => 'devControls' in window, undefined, {
    timeout: 60_000,
  });
}
