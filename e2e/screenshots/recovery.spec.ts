import { test as testAllowingConsoleErrors } from '@playwright/test';

import { captureState } from '../support/captureState';
import { pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import { test } from '../support/test';

const STORAGE_FAILURES = [
  { storage: 'corrupt', name: 'corrupt', title: "can't be read" },
  { storage: 'newer_format', name: 'newer-format', title: 'Update Sunvane' },
  { storage: 'unavailable', name: 'unavailable', title: "can't be opened" },
];

for (const { storage, name, title } of STORAGE_FAILURES) {
  test(`recovery: ${name}`, async ({ page }) => {
    await openApp(page, { storage });
    await captureState(page, `recovery-${name}`, title);
  });
}

test('recovery: locked storage', async ({ page }) => {
  await openApp(page, { storage: 'locked' });
  await captureState(page, 'recovery-locked', 'Unlock your phone');
  await pressButton(page, 'Try again');
  await captureState(page, 'recovery-still-locked', 'still locked');
});

test('recovery: lost key', async ({ page }) => {
  await openApp(page, { storage: 'key_lost' });
  await captureState(page, 'recovery-key-lost', "can't be unlocked");
  await pressButton(page, 'Start again');
  await captureState(page, 'recovery-erase', 'Erase and start again?');
});

// React logs every error that an error boundary catches.
testAllowingConsoleErrors('recovery: render error', async ({ page }) => {
  await openApp(page, { fixture: 'no-meter' });
  await page.getByText('Producing now').waitFor();
  await page.evaluate(() => window.devControls.setSwitch('storage', 'corrupt'));
  await page.getByRole('tab', { name: 'Insights' }).click();
  await captureState(page, 'recovery-crash', 'Something went wrong');
});
