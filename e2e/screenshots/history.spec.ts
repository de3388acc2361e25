import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { NARROW_VIEWPORT } from '../support/narrowLayout';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

async function clickControl(
  page: Page,
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
) {
  await page.getByRole(role, { name, exact: true }).click();
}

function saveFullScreenshot(page: Page, name: string) {
  return saveScreenshot(page, name, { fullHeight: true });
}

test('history: every period', async ({ page }) => {
  await openApp(page, { fixture: 'demo', now: '2026-05-31T14:05:00Z' });
  await clickControl(page, 'tab', 'History');
  await saveFullScreenshot(page, 'history-month');

  await page.getByRole('button', { name: /^12 May/ }).hover();
  await page.mouse.down();
  await expect(page.getByText('12 May', { exact: true }).first()).toBeVisible();
  await saveScreenshot(page, 'history-tooltip');
  await page.mouse.up();

  await clickControl(page, 'radio', 'Week');
  await saveScreenshot(page, 'history-week');
  await clickControl(page, 'button', /^27 May,/);
  await saveFullScreenshot(page, 'history-day');
  await clickControl(page, 'button', /Select date/);
  await saveScreenshot(page, 'history-date-picker');
  await clickControl(page, 'button', 'Done');

  await clickControl(page, 'radio', 'Year');
  await clickControl(page, 'button', 'Previous year');
  await saveFullScreenshot(page, 'history-year');
  await clickControl(page, 'button', /^October 2025/);
  await clickControl(page, 'button', /^9 October/);
  await saveFullScreenshot(page, 'history-day-total-only');
});

test('calendar: a month with missing days', async ({ page }) => {
  await openApp(page, { fixture: 'no-battery', now: '2026-05-28T12:05:00Z' });
  await clickControl(page, 'tab', 'Calendar');
  await saveFullScreenshot(page, 'calendar-month');

  await clickControl(page, 'button', /^6 May/);
  await saveScreenshot(page, 'calendar-day-missing');
  await clickControl(page, 'button', 'Next day');
  await saveFullScreenshot(page, 'calendar-day-partial');
  await clickControl(page, 'button', 'Back');

  await clickControl(page, 'button', /Select date/);
  await saveScreenshot(page, 'calendar-month-picker');
  await clickControl(page, 'radio', 'March 2026');
  await clickControl(page, 'button', /^29 March/);
  await saveScreenshot(page, 'calendar-day-23-hours');
});

for (const fixture of [
  'unlinked',
  'connecting',
  'backfilling',
  'first-day',
  'no-meter',
]) {
  test(`history and calendar: ${fixture}`, async ({ page }) => {
    await openApp(page, { fixture });
    await clickControl(page, 'tab', 'History');
    await saveFullScreenshot(page, `history-${fixture}`);
    await clickControl(page, 'tab', 'Calendar');
    await saveFullScreenshot(page, `calendar-${fixture}`);
  });
}

for (const fixture of ['tiny', 'huge']) {
  test(`history and calendar: ${fixture} on a narrow phone`, async ({
    page,
  }) => {
    await page.setViewportSize(NARROW_VIEWPORT);
    await openApp(page, { fixture });
    await clickControl(page, 'tab', 'History');
    await clickControl(page, 'radio', fixture === 'tiny' ? 'Day' : 'Year');
    await saveFullScreenshot(page, `history-${fixture}`);
    await clickControl(page, 'tab', 'Calendar');
    await saveFullScreenshot(page, `calendar-${fixture}`);
  });
}
