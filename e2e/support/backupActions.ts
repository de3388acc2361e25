import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { openMoreRow, pressButton } from './controls';

export async function openBackupScreen(page: Page) {
  await openMoreRow(page, /^Settings/);
  await pressButton(page, /^Backup and restore/);
}

/** Resolves with the text of the file. */
export async function downloadBackup(
  page: Page,
  buttonLabel = 'Create backup',
) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonLabel);
  return readFile(await (await download).path(), 'utf8');
}

export async function pickBackupFile(
  page: Page,
  text: string,
  buttonLabel = 'Restore backup',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonLabel);
  const file = {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}
