import { fillFields, openMoreRow, pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import { saveScreenshot } from '../support/saveScreenshot';
import { test } from '../support/test';

const DIALOGS = [
  { name: 'language', row: /^Language/, dismissLabel: 'Close' },
  { name: 'theme', row: /^Theme/, dismissLabel: 'Close' },
  { name: 'units', row: /^Units/, dismissLabel: 'Close' },
  { name: 'refresh', row: /^Refresh interval/, dismissLabel: 'Cancel' },
];

test('the settings and their dialogs', async ({ page }) => {
  await openApp(page, { fixture: 'unlinked' });
  await openMoreRow(page, /^Settings/);
  await saveScreenshot(page, 'settings');

  for (const { name, row, dismissLabel } of DIALOGS) {
    await pressButton(page, row);
    await saveScreenshot(page, `settings-${name}`);
    await pressButton(page, dismissLabel);
  }

  await pressButton(page, 'Delete all data');
  await saveScreenshot(page, 'settings-delete-all');

  await page.evaluate(() => window.devControls.setSwitch('storage', 'locked'));
  await pressButton(page, 'Delete all');
  await page.getByText("Some data wasn't deleted").waitFor();
  await saveScreenshot(page, 'settings-delete-all-failed');
});

test('site management', async ({ page }) => {
  await openApp(page, { fixture: 'demo' });
  await openMoreRow(page, /^Settings/);
  await pressButton(page, /^Manage sites/);
  await saveScreenshot(page, 'sites');

  await pressButton(page, /Sungrow · connected$/);
  await saveScreenshot(page, 'sites-site');

  await pressButton(page, 'Delete site');
  await saveScreenshot(page, 'sites-delete');

  await pressButton(page, 'Delete');
  await page.getByText('Site deleted.').waitFor();
  await saveScreenshot(page, 'sites-deleted');
});

test('About and the licenses', async ({ page }) => {
  await openApp(page, { fixture: 'unlinked' });
  await openMoreRow(page, /^Settings/);
  await pressButton(page, /^About/);
  await saveScreenshot(page, 'about', { fullHeight: true });

  await pressButton(page, /^Open-source licences/);
  await saveScreenshot(page, 'about-licenses');

  await fillFields(page, { Search: 'no-such-package' });
  await saveScreenshot(page, 'about-licenses-empty');

  await fillFields(page, { Search: 'luxon' });
  await pressButton(page, 'luxon, MIT');
  await saveScreenshot(page, 'about-license-text');
});
