import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import type { PhoneSettings } from '../../dev/motion/phoneSettings';
import { pressButton } from '../support/controls';
import { openAssistant } from '../support/orientation';
import { test } from '../support/test';

/** A browser has no safe-area insets, so the viewport is shorter instead. */
const INSETS_HEIGHT = 70;
const PHONE_SIZES = [
  { width: 320, height: 640 },
  { width: 375, height: 667 },
  { width: 360, height: 780 },
  { width: 390, height: 844 },
];

async function findNorth(page: Page, phoneSettings?: Partial<PhoneSettings>) {
  await openAssistant(page, phoneSettings);
  await pressButton(page, 'Got it');
  await pressButton(page, 'Find north');
}

async function expectInstructionsInViewport(page: Page) {
  await expect(page.getByText(/^Turn \d+°/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^Raise by/)).toBeInViewport({ ratio: 1 });
}

for (const { width, height } of PHONE_SIZES) {
  test.describe(`orientation instructions at ${width}x${height}`, () => {
    test.use({ viewport: { width, height: height - INSETS_HEIGHT } });

    test('fit above the buttons of a held reading', async ({ page }) => {
      await findNorth(page);

      await pressButton(page, 'Hold reading');
      await page.getByText('Measure again').waitFor();

      await expectInstructionsInViewport(page);
    });

    test('fit below the calibration prompt', async ({ page }) => {
      await findNorth(page, { isIndoors: true });

      await page.getByText('Compass accuracy is low').waitFor();

      await expectInstructionsInViewport(page);
    });
  });
}

test('keeps a typed target when the window is resized', async ({ page }) => {
  await findNorth(page);
  await pressButton(page, 'Target: Best all year');
  await page.getByRole('radio', { name: 'My own values' }).click();
  await page.getByRole('textbox', { name: /Direction/ }).fill('200');

  await page.setViewportSize({ width: 844, height: 600 });
  await pressButton(page, 'Done');

  await expect(page.getByText('Turn 37° clockwise')).toBeVisible();
});
