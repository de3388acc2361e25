import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { pressButton } from '../support/controls';
import {
  advancePhone,
  openAssistant,
  startPhoneScript,
} from '../support/orientation';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

async function captureStep(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await saveScreenshot(page, `orientation-${name}`);
}

test('orientation: measuring', async ({ page }) => {
  await openAssistant(page);
  await captureStep(page, 'help', 'How to measure');
  await pressButton(page, 'Got it');
  await captureStep(page, 'find-north', 'Start a metre');
  await pressButton(page, 'Find north');
  await captureStep(page, 'finding-north', 'Finding north');
  await captureStep(page, 'adjusting', 'Turn 17° clockwise');

  await pressButton(page, 'Target: Best all year');
  await page.getByRole('radio', { name: 'My own values' }).click();
  await captureStep(page, 'target', 'My own values');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Hold reading');
  await captureStep(page, 'held', 'Reading held');
  await pressButton(page, 'Save to site');
  await captureStep(page, 'save', 'Yearly forecast');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Measure again');

  await advancePhone(page, 4, { tiltDeg: 38, azimuthDeg: 181 });
  await captureStep(page, 'on-target', 'On target · 1° off');
  await page.setViewportSize({ width: 320, height: 640 });
  await advancePhone(page, 6, { tiltDeg: 80, azimuthDeg: 288 });
  await captureStep(page, 'small-phone', 'anticlockwise');
});

test('orientation: conditions', async ({ page }) => {
  await openAssistant(page, { isFieldDisturbed: true });
  await pressButton(page, 'Got it');
  await pressButton(page, 'Find north');
  await captureStep(page, 'disturbed', 'Magnetic disturbance');
  await pressButton(page, 'Measure tilt only');
  await captureStep(page, 'tilt-only', "won't be measured");

  await advancePhone(page, 4, { isFieldDisturbed: false, tiltDeg: 2 });
  await pressButton(page, 'Find north');
  await captureStep(page, 'flat', 'Nearly flat');
  await advancePhone(page, 4, { isFaceDown: true });
  await captureStep(page, 'face-down', 'Turn the phone over');
  await advancePhone(page, 4, {
    isFaceDown: false,
    tiltDeg: 45,
    azimuthDeg: 215,
    isFieldDisturbed: true,
  });
  await captureStep(page, 'gyroscope', 'Gyroscope north');
  await startPhoneScript(page, 'wobble');
  await captureStep(page, 'moving', 'Still moving');
  await advancePhone(page, 62);
  await captureStep(page, 'expired', 'North is out of date');

  await advancePhone(page, 2, { isFieldDisturbed: false, isIndoors: true });
  await pressButton(page, 'Find north');
  await captureStep(page, 'low-accuracy', 'Compass accuracy is low');
});

test('orientation: calibration', async ({ page }) => {
  await openAssistant(page, { tiltDeg: 1, hasCameraBump: true });
  await pressButton(page, 'Got it');
  await pressButton(page, 'Calibration');
  await captureStep(page, 'calibration', 'For this phone');

  await pressButton(page, 'Calibrate compass');
  await startPhoneScript(page, 'planarSweep');
  await advancePhone(page, 3);
  await captureStep(page, 'compass-sweep', 'Draw a figure eight');
  await advancePhone(page, 20);
  await captureStep(page, 'compass-rejected', 'only turned one way');
  await pressButton(page, 'Try again');
  await startPhoneScript(page, 'figureEight');
  await advancePhone(page, 12);
  await captureStep(page, 'compass-accepted', 'The quality is good');
  await pressButton(page, 'Back');

  await pressButton(page, 'Calibrate level');
  await captureStep(page, 'level-first', 'Step 1 of 2');
  await pressButton(page, 'Take reading');
  await captureStep(page, 'level-second', 'Step 2 of 2');
  await advancePhone(page, 5, { spinDeg: 180 });
  await pressButton(page, 'Take reading');
  await captureStep(page, 'level-accepted', 'corrected by 1.2°');
  await pressButton(page, 'Back');

  await pressButton(page, 'North from the sun');
  await captureStep(page, 'sun', 'Phone is flat');
  await pressButton(page, 'Set north');
  await advancePhone(page, 4, { tiltDeg: 30 });
  await captureStep(page, 'sun-north', 'Sun north');
});

test('orientation: missing sensors', async ({ page }) => {
  await openAssistant(page, { hasAccelerometer: false });
  await captureStep(page, 'no-sensor', 'Sensor not available');
  await openAssistant(page, { hasMagnetometer: false });
  await pressButton(page, 'Got it');
  await captureStep(page, 'no-compass', 'This phone has no compass');
});
