import { expect } from '@playwright/test';

import { pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import {
  advancePhone,
  openAssistant,
  startPhoneScript,
} from '../support/orientation';
import { test } from '../support/test';

test('a measurement after a compass calibration reaches Site details', async ({
  page,
}) => {
  await openAssistant(page, { hasStaleOsCalibration: true });
  await pressButton(page, 'Got it');
  await pressButton(page, 'Find north');

  await pressButton(page, 'Calibrate compass');
  await expect(page.getByText('Draw a figure eight')).toBeVisible();
  await startPhoneScript(page, 'figureEight');
  await advancePhone(page, 15);
  await pressButton(page, 'Done');
  await pressButton(page, 'Find north');
  await expect(page.getByText('Turn 17° clockwise')).toBeVisible();
  await advancePhone(page, 10);

  await advancePhone(page, 5, {
    tiltDeg: 38,
    azimuthDeg: 181,
    isFieldDisturbed: true,
  });
  await expect(page.getByText('On target · 1° off')).toBeVisible();
  await pressButton(page, 'Save to site');
  await pressButton(page, 'Save');

  await page.getByRole('button', { name: 'Site details' }).click();
  await expect(page.getByRole('textbox', { name: /Tilt/ })).toHaveValue('38');
  await expect(page.getByRole('textbox', { name: /Direction/ })).toHaveValue(
    '181',
  );
});

test('returns a measurement to the site form', async ({ page }) => {
  await openApp(page, { fixture: 'empty' });
  await advancePhone(page, 0, { hasNoise: false });
  await pressButton(page, 'Add site');
  await pressButton(page, 'Measure with this phone');
  await pressButton(page, 'Got it');
  await pressButton(page, 'Find north');
  await expect(page.getByText('Turn 17° clockwise')).toBeVisible();
  await advancePhone(page, 10, { tiltDeg: 25 });

  await startPhoneScript(page, 'lift');
  await pressButton(page, 'Use these values');

  await expect(page.getByRole('textbox', { name: /Tilt/ })).toHaveValue('25');
  await expect(page.getByRole('textbox', { name: /Direction/ })).toHaveValue(
    '163',
  );
});
