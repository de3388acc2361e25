import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { saveScreenshot } from './saveScreenshot';

/** Saves a screenshot once `expectedText` is visible. */
export async function captureState(
  page: Page,
  name: string,
  expectedText: string,
) {
  await expect(page.getByText(expectedText)).toBeVisible({ timeout: 30_000 });
  await saveScreenshot(page, name);
}
