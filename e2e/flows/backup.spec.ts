import { expect } from '@playwright/test';

import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from '../support/backupActions';
import { pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import { test } from '../support/test';

/** Every line after the first is a series record. */
const listRecordLines = (backupText: string) => backupText.split('\n').slice(1);

test('a backup restores the data after it was deleted', async ({ page }) => {
  await openApp(page, { fixture: 'demo', network: 'offline' });
  await openBackupScreen(page);
  const backupText = await downloadBackup(page);

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete all data');
  await page
    .getByTestId('dialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await pickBackupFile(page, backupText);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Dashboard', selected: true }),
  ).toBeVisible();
  await openBackupScreen(page);
  expect(listRecordLines(await downloadBackup(page))).toEqual(
    listRecordLines(backupText),
  );
});
