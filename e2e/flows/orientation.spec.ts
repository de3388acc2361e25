import { expect } from '@playwright/test';

import { openApp } from '../support/openApp';
import {
  advancePhone,
  clickButton,
  openAssistant,
  startPhoneScript,
} from '../support/orientation';
import { test } from '../support/test';

test('calibrates, aligns, saves and finds the values on the site', async ({
  page,
}) => {
  await openAssistant(page, { hasStaleOsCalibration: true });
  await clickButton(page, 'Got it');
  await clickButton(page, 'Find north');

  await clickButton(page, 'Calibrate compass');
  await expect(page.getByText('Draw a figure eight')).toBeVisible();
  await startPhoneScript(page, 'figureEight');
  await advancePhone(page, 15);
  await clickButton(page, 'Done');
  await clickButton(page, 'Find north');
  await expect(page.getByText('Turn 17° clockwise')).toBeVisible();
  await advancePhone(page, 10);

  await advancePhone(page, 5, {
    tiltDeg: 38,
    azimuthDeg: 181,
    isFieldDisturbed: true,
  });
  await expect(page.getByText('On target · 1° off')).toBeVisible();
  await clickButton(page, 'Save to site');
  await clickButton(page, 'Save');

  await page.getByRole('button', { name: 'Site details' }).click();
  await expect(page.getByRole('textbox', { name: /Tilt/ })).toHaveValue('38');
  await expect(page.getByRole('textbox', { name: /Direction/ })).toHaveValue(
    '181',
  );
});

test('returns a measurement to the site form', async ({ page }) => {
  await openApp(page, { fixture: 'empty' });
  await advancePhone(page, 0, { hasNoise: false });
  await clickButton(page, 'Add site');
  await clickButton(page, 'Measure with this phone');
  await clickButton(page, 'Got it');
  await clickButton(page, 'Find north');
  await expect(page.getByText('Turn 17° clockwise')).toBeVisible();
  await advancePhone(page, 10, { tiltDeg: 25 });

  await startPhoneScript(page, 'lift');
  await clickButton(page, 'Use these values');

  await expect(page.getByRole('textbox', { name: /Tilt/ })).toHaveValue('25');
  await expect(page.getByRole('textbox', { name: /Direction/ })).toHaveValue(
    '163',
  );
});
