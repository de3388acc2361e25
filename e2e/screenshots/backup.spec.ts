import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from '../support/backupActions';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { pressButton } from '../support/setupActions';
import { test } from '../support/test';

const BATCH_DELAY_MS = 150;

async function captureState(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText)).toBeVisible({ timeout: 30_000 });
  await saveScreenshot(page, name);
}

/** Lengthens the zero timeouts between batches, so that progress stays visible. */
async function delayBatches(page: Page) {
  await page.evaluate(batchDelayMs => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        startTimer(handler, delayMs === 0 ? batchDelayMs : delayMs),
    });
  }, BATCH_DELAY_MS);
}

test('backup and restore', async ({ page }) => {
  await openApp(page, { fixture: 'demo' });
  await openBackupScreen(page);
  await captureState(page, 'backup', 'In your backup');

  await delayBatches(page);
  const [backupText] = await Promise.all([
    downloadBackup(page),
    captureState(page, 'backup-progress', 'Creating your backup'),
  ]);
  await pickBackupFile(page, backupText);
  await captureState(page, 'restore-checking', 'Checking the file');
  await captureState(page, 'restore-confirm', 'Restore this backup?');
  await pressButton(page, 'Restore');
  await captureState(page, 'restore-progress', 'Restoring your backup');
  await captureState(page, 'restore-done', 'Backup restored');
});

test('full disk', async ({ page }) => {
  await openApp(page, { fixture: 'first-day' });
  await openBackupScreen(page);
  const backupText = await downloadBackup(page);

  await openApp(page, { storage: 'full', network: 'offline' });
  await openBackupScreen(page);
  await page.getByText("Couldn't save").waitFor({ state: 'hidden' });
  await pressButton(page, 'Create backup');
  await captureState(page, 'backup-failed', 'No backup was made');
  await pickBackupFile(page, backupText);
  await pressButton(page, 'Restore');
  await captureState(page, 'restore-failed', "The backup wasn't restored");
});

test('restore from Welcome', async ({ page }) => {
  await openApp(page, { fixture: 'restored' });
  await openBackupScreen(page);
  const backupText = await downloadBackup(page);
  await openApp(page, { fixture: 'empty' });

  const invalidFiles = {
    truncated: backupText.slice(0, 500),
    newer: backupText.replace('"version":1', '"version":2'),
    'invalid-value': backupText.replace(/"tiltDeg":\d+/, '"tiltDeg":120'),
  };
  for (const [name, text] of Object.entries(invalidFiles)) {
    await pickBackupFile(page, text);
    await captureState(page, `restore-${name}`, "This file can't be restored");
    await pressButton(page, 'Close');
  }

  await pickBackupFile(page, backupText);
  await captureState(page, 'restore-welcome', 'Restore this backup?');
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshot(page, 'restore-narrow');
});

test('locked storage', async ({ page }) => {
  await openApp(page, { storage: 'locked' });
  await captureState(page, 'recovery-locked', 'Unlock your phone');
  await pressButton(page, 'Try again');
  await captureState(page, 'recovery-still-locked', 'still locked');
});

test('lost key', async ({ page }) => {
  await openApp(page, { storage: 'key_lost' });
  await captureState(page, 'recovery-key-lost', "can't be unlocked");
  await pressButton(page, 'Start again');
  await captureState(page, 'recovery-erase', 'Erase and start again?');
});
