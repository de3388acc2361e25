import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { enableAlerts, openAlerts } from '../support/alerts';
import { pressButton } from '../support/controls';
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
  // The dial handles the pointer events of its labels, hence `force`.
  for (const label of ['18', '30'])
    await page.getByText(label, { exact: true }).last().click({ force: true });
  await pressButton(page, 'Done');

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
