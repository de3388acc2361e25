import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { getButton } from '../support/controls';
import { openApp } from '../support/openApp';
import { test } from '../support/test';

async function openTab(page: Page, name: string) {
  await openApp(page, { fixture: 'no-battery' });
  await page.getByRole('tab', { name }).tap();
}

function getPeriodButton(page: Page) {
  return getButton(page, /Select date$/);
}

test('History drills down from a year to a day and returns', async ({
  page,
}) => {
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Year' }).tap();

  await getButton(page, /^April 2026, Produced/).tap();
  await getButton(page, /^5 April, Produced/).tap();
  await expect(getPeriodButton(page)).toContainText('5 Apr 2026');

  await getButton(page, 'Back').tap();
  await expect(getPeriodButton(page)).toContainText(/^April 2026/);
  await getButton(page, 'Back').tap();
  await expect(getPeriodButton(page)).toContainText(/^2026/);
});

test('press and drag shows the values of a bar without opening it', async ({
  page,
}) => {
  await openTab(page, 'History');

  await getButton(page, /^7 May,/).hover();
  await page.mouse.down();
  await expect(page.getByText('7 May', { exact: true })).toBeVisible();
  await getButton(page, /^18 May,/).hover({ force: true });
  await expect(page.getByText('18 May', { exact: true })).toBeVisible();
  await page.mouse.up();

  await expect(page.getByText('18 May', { exact: true })).toBeHidden();
  await expect(getPeriodButton(page)).toContainText(/^May 2026/);
});

test('a Calendar day opens its chart, and back returns to its month', async ({
  page,
}) => {
  await openTab(page, 'Calendar');
  await getButton(page, 'Previous month').tap();

  await getButton(page, /^5 April,/).tap();
  await expect(
    page.getByRole('img', { name: /^Energy chart for Sun,? 5 Apr 2026/ }),
  ).toBeVisible();

  await getButton(page, 'Back').tap();
  await expect(getPeriodButton(page)).toContainText(/^April 2026/);
});
