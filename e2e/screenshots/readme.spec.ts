import path from 'node:path';

import type { Page } from '@playwright/test';

import { pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import { openAssistant } from '../support/orientation';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');

async function openPreviousMonth(page: Page, tabName: string) {
  await openApp(page, { fixture: 'demo' });
  await page.getByRole('tab', { name: tabName }).click();
  await pressButton(page, 'Previous month');
}

async function openDashboard(page: Page) {
  await openApp(page, { fixture: 'demo' });
  await page.getByText('Producing now').waitFor();
}

async function openOrientation(page: Page) {
  await openAssistant(page);
  await pressButton(page, 'Got it');
  await pressButton(page, 'Find north');
  await page.getByText('Turn 17° clockwise').waitFor();
}

const IMAGES = [
  { name: 'dashboard', theme: 'light', openScreen: openDashboard },
  { name: 'orientation', theme: 'dark', openScreen: openOrientation },
  {
    name: 'calendar',
    theme: 'light',
    openScreen: (page: Page) => openPreviousMonth(page, 'Calendar'),
  },
  {
    name: 'history',
    theme: 'dark',
    openScreen: (page: Page) => openPreviousMonth(page, 'History'),
  },
];

// Keeps each image below 250 kB.
test.use({ deviceScaleFactor: 1.5 });

for (const { name, theme, openScreen } of IMAGES) {
  test(`README image: ${name}`, async ({ page, colorScheme }) => {
    test.skip(colorScheme !== theme, `The README shows the ${theme} theme`);

    await openScreen(page);
    // Also waits for fonts and transitions.
    await saveScreenshot(page, `readme-${name}`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      animations: 'disabled',
    });
  });
}
