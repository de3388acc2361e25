import { expect } from '@playwright/test';

import { openReports, shareReport } from '../support/reports';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

test('reports: choosing a site and a period', async ({ page }) => {
  await openReports(page, { fixture: 'demo' });
  await saveScreenshot(page, 'reports');

  await page.getByRole('radio', { name: 'All time' }).click();
  await saveScreenshot(page, 'reports-all-time');

  await page.getByRole('radio', { name: 'Last year' }).click();
  await saveScreenshot(page, 'reports-no-readings');

  await page.getByRole('button', { name: /^Site,/ }).click();
  await saveScreenshot(page, 'reports-sites');

  await page.getByRole('radio', { name: 'Lake house' }).click();
  await saveScreenshot(page, 'reports-empty-range');

  await page.getByRole('button', { name: /^From,/ }).click();
  await saveScreenshot(page, 'reports-date-picker');
});

test('reports: exporting', async ({ page }) => {
  await page.clock.install({ time: '2026-05-18T12:00:00Z' });
  await openReports(page, { fixture: 'no-meter' });
  await page.getByRole('radio', { name: 'All time' }).click();

  // Each batch waits for a timer, so paused timers hold the export in progress.
  await page.clock.pauseAt('2026-05-18T12:03:00Z');
  await page.getByRole('button', { name: 'Share CSV' }).click();
  await page.clock.runFor(6);

  await expect(
    page.getByRole('progressbar', { name: 'Creating your file' }),
  ).toBeVisible();
  await saveScreenshot(page, 'reports-exporting');
});

test('reports: full disk on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openReports(page, { fixture: 'huge', storage: 'full' });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText("Couldn't create the file")).toBeVisible();
  await expect(page.getByText(/^Couldn't save/)).toBeHidden();
  await saveScreenshot(page, 'reports-full-disk', { fullHeight: true });
});

test('reports: no history', async ({ page }) => {
  await openReports(page, { fixture: 'unlinked' });
  await saveScreenshot(page, 'reports-no-history');
});

test('reports: PDF', async ({ page }) => {
  await openReports(page, { fixture: 'demo' });
  await page.getByRole('radio', { name: 'Last month' }).click();
  const { text } = await shareReport(page, 'PDF');

  const printPage = await page.context().newPage();
  await printPage.setViewportSize({ width: 696, height: 3000 });
  await printPage.setContent(text);
  await saveScreenshot(printPage, 'reports-pdf');
});
