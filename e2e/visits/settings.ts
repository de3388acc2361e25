import { pressButton } from '../support/controls';
import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function visitDialogs(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'unlinked' });
  await visitor.openMoreRow('settings.title');
  await visitor.inspectState('settings', 'settings.display');

  await visitor.pressButton('settings.language');
  await visitor.inspectState('settings-language', 'common.search');
  await visitor.enterTexts({ 'common.search': 'no-such-language' });
  await visitor.waitForText('common.noMatches');
  await visitor.inspectAndPress('settings-language-empty', 'common.close');
  await visitor.pressButton('settings.theme.title');
  await visitor.inspectAndPress('settings-theme', 'common.close');
  await visitor.pressButton('settings.units.title');
  await visitor.inspectAndPress('settings-units', 'common.close');
  await visitor.pressButton('settings.refresh.title');
  await visitor.inspectAndPress('settings-refresh', 'common.cancel');

  await visitor.pressButton('settings.deleteAll.row');
  await page.evaluate(() => window.devControls.setSwitch('storage', 'locked'));
  await visitor.inspectAndPress(
    'settings-delete',
    'settings.deleteAll.confirm',
  );
  await visitor.inspectState(
    'settings-delete-failed',
    'settings.deleteAll.failedTitle',
  );
}

async function visitAbout(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'unlinked' });
  await visitor.openMoreRow('settings.title');
  await visitor.pressButton('about.title');
  await visitor.inspectAndPress('about', 'about.licenses.title');
  await visitor.page.getByRole('textbox').waitFor();
  await visitor.inspectState('about-licenses');

  await visitor.enterTexts({ 'common.search': 'no-such-package' });
  await visitor.inspectState('about-licenses-empty', 'common.noMatches');

  await visitor.enterTexts({ 'common.search': 'luxon' });
  await pressButton(visitor.page, 'luxon, MIT');
  await visitor.inspectAndPress('about-license-text', 'common.close');
}

export const SETTINGS_VISITS = {
  'settings: dialogs': visitDialogs,
  'settings: about': visitAbout,
};
