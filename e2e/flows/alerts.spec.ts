import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { enableAlerts, openAlerts } from '../support/alerts';
import { pressButton, selectOption } from '../support/controls';
import { test } from '../support/test';

function listScheduledNotifications(page: Page) {
  return page.evaluate(() => window.devControls.listScheduledNotifications());
}

test('delivers the daily summary, whose tap opens the Dashboard', async ({
  page,
}) => {
  await openAlerts(page, { fixture: 'first-day' });
  await enableAlerts(page, ['Daily summary']);
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(8);

  const delivered = await page.evaluate(() => {
    window.devControls.setNow('2026-05-18T18:00:00Z');
    return window.devControls.listDeliveredNotifications();
  });
  expect(delivered).toMatchObject([
    { body: expect.stringMatching(/kWh produced and €[\d.]+ saved/) },
  ]);

  for (const { siteId } of delivered)
    await page.evaluate(id => window.devControls.tapNotification(id), siteId);
  await expect(
    page.getByRole('tab', { name: 'Dashboard', selected: true }),
  ).toBeVisible();
});

test('moves the summary to the selected time', async ({ page }) => {
  await openAlerts(page, { fixture: 'first-day' });
  await enableAlerts(page, ['Daily summary']);

  await pressButton(page, /^Summary time/);
  await selectOption(page, 'Hour, 18');
  await selectOption(page, 'Minute, 30');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await listScheduledNotifications(page))[0]?.deliverAt)
    .toBe('2026-05-18T16:30:00.000Z');
});

test('enables the switches on return from the system settings', async ({
  page,
}) => {
  await openAlerts(page, { fixture: 'first-day', notifications: 'denied' });
  const summarySwitch = page.getByRole('switch', { name: 'Daily summary' });
  await expect(summarySwitch).toBeDisabled();

  await page.evaluate(() => {
    window.devControls.setSwitch('notifications', 'granted');
    window.devControls.resumeApp();
  });

  await expect(summarySwitch).toBeEnabled();
});
