import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from '../support/backupActions';
import { captureState } from '../support/captureState';
import { pressButton } from '../support/controls';
import { delayBatches } from '../support/delayBatches';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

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
