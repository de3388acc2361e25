import { readFile } from 'node:fs/promises';

import { downloadBackup, pickBackupFile } from '../support/backupActions';
import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function openBackup(
  visitor: ScreenVisitor,
  parameters: Record<string, string>,
) {
  await openApp(visitor.page, parameters);
  await visitor.openMoreRow('settings.title');
  await visitor.pressButton('backup.title');
}

function createBackup({ page, t }: ScreenVisitor) {
  return downloadBackup(page, t('backup.create.button'));
}

function pickFile({ page, t }: ScreenVisitor, text: string) {
  return pickBackupFile(page, text, t('welcome.restoreBackup'));
}

async function visitRoundTrip(visitor: ScreenVisitor) {
  const { inspectState, inspectProgress, pressButton } = visitor;
  await openBackup(visitor, { fixture: 'demo' });
  await inspectState('backup', 'backup.contents.title');

  const download = visitor.page.waitForEvent('download', { timeout: 0 });
  await inspectProgress('backup-progress', 'backup.create.progress', () =>
    pressButton('backup.create.button'),
  );
  const backupText = await readFile(await (await download).path(), 'utf8');

  await inspectProgress('restore-checking', 'backup.restore.checking', () =>
    pickFile(visitor, backupText),
  );
  await inspectState('restore-confirm', 'backup.restore.confirmTitle');
  await inspectProgress('restore-progress', 'backup.restore.progress', () =>
    pressButton('backup.restore.confirm'),
  );
  await inspectState('restore-done', 'dashboard.connection.enterKeys');
}

async function visitFullDisk(visitor: ScreenVisitor) {
  await openBackup(visitor, { fixture: 'first-day' });
  const backupText = await createBackup(visitor);
  await visitor.page.evaluate(() =>
    window.devControls.setSwitch('storage', 'full'),
  );

  await visitor.pressButton('backup.create.button');
  await visitor.inspectState('backup-failed', 'backup.create.failedTitle');
  await pickFile(visitor, backupText);
  await visitor.pressButton('backup.restore.confirm');
  await visitor.inspectState('restore-failed', 'backup.restore.failedTitle');
}

async function visitRejectedFiles(visitor: ScreenVisitor) {
  await openBackup(visitor, { fixture: 'restored' });
  const backupText = await createBackup(visitor);
  await openApp(visitor.page, { fixture: 'empty' });

  const invalidFiles = {
    truncated: backupText.slice(0, 500),
    newer: backupText
      .replace('"version":1', '"version":2')
      .replace(/"appVersion":"[^"]+"/, '"appVersion":"9.0.0"'),
    'invalid-value': backupText.replace(/"tiltDeg":\d+/, '"tiltDeg":120'),
  };
  for (const [name, text] of Object.entries(invalidFiles)) {
    await pickFile(visitor, text);
    await visitor.waitForText('backup.restore.rejectedTitle');
    await visitor.inspectAndPress(`restore-${name}`, 'common.close');
  }

  await pickFile(visitor, backupText);
  await visitor.inspectState('restore-welcome', 'backup.restore.confirmTitle');
}

export const BACKUP_VISITS = {
  'backup: round trip': visitRoundTrip,
  'backup: full disk': visitFullDisk,
  'backup: rejected files': visitRejectedFiles,
};
