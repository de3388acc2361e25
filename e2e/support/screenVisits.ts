import { openApp } from './openApp';
import { advancePhone } from './orientation';
import type { ScreenVisitor } from './screenVisitor';

async function visitSetup(visitor: ScreenVisitor) {
  await openApp(visitor.page, { storage: 'key_lost' });
  await visitor.waitForButton('recovery.startAgain');
  await visitor.inspectScreen('recovery');
  await visitor.visitButtons({ 'recovery.startAgain': 'common.cancel' });

  await openApp(visitor.page);
  await visitor.inspectAndClose('welcome', 'welcome.addSite');
  await visitor.pressButton('siteForm.nextTariff');
  await visitor.inspectScreen('siteForm.errors');
  await visitor.enterTexts({
    'siteForm.name': 'Home roof',
    'siteForm.capacity': '9.8',
    'siteForm.tilt': '35',
    'siteForm.direction': '180',
    'siteForm.lat': '48.137, 11.575',
  });
  await visitor.visitButtons({
    'siteForm.timeZone': 'common.close',
    'common.back': 'common.discard.cancel',
  });
  await visitor.visitScreen('siteForm.nextTariff');
  await visitor.visitButtons({ 'tariff.currency': 'common.close' });
  await visitor.enterTexts({
    'tariff.fixedTariff.fixed': '0.32',
    'tariff.feedInTariff': '0.08',
  });
  await visitor.visitScreen('siteForm.nextCost');
  await visitor.visitButtons({ 'siteForm.installDate': 'common.close' });
}

async function visitTabs(visitor: ScreenVisitor) {
  const { page, t } = visitor;
  await openApp(page, { fixture: 'demo' });
  await visitor.visitOption('tab', 'navigation.dashboard');
  await page
    .getByRole('button', { name: t('dashboard.header.switchSite') })
    .click();
  await visitor.inspectAndClose('dashboard.sites', 'common.close');

  await visitor.visitOption('tab', 'navigation.history');
  await visitor.visitOption('radio', 'history.units.day');
  await visitor.visitOption('radio', 'history.units.week');
  await visitor.visitOption('radio', 'history.units.year');

  await visitor.visitOption('tab', 'navigation.calendar');
  await page
    .getByRole('button', { name: t('common.picker.selectDate') })
    .click();
  await visitor.inspectAndClose('history.selectMonth', 'common.close');
  await page.getByRole('button').filter({ hasText: /^16/ }).first().click();
  await visitor.inspectAndClose('history.dayTitle', 'common.back');

  await visitor.visitOption('tab', 'navigation.insights');
}

async function visitTools(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'demo' });
  await visitor.visitOption('tab', 'navigation.more');
  await visitor.visitButtons({
    'reports.title': 'common.back',
    'siteForm.editTitle': 'common.back',
  });

  await visitor.visitScreen('inverterLink.title');
  await visitor.visitButtons({
    'inverterLink.howTo': 'common.close',
    'inverterLink.disconnect.row': 'common.cancel',
  });
  await visitor.pressButton('common.back');

  await visitor.visitScreen('tariff.title');
  await visitor.visitButtons({
    'tariff.priceZone': 'common.close',
    'tariff.token.howTo': 'common.close',
  });
  await visitor.pressButton('common.back');

  await visitor.pressButton('alerts.title');
  await visitor.selectControl('switch', 'alerts.name.daily_summary');
  await visitor.selectControl('switch', 'alerts.name.low_production');
  await visitor.selectControl('switch', 'alerts.name.price_spike');
  await visitor.visitButtons({
    'alerts.summaryTime': 'common.cancel',
    'alerts.lowProduction.title': 'common.cancel',
    'alerts.priceSpike.title': 'common.cancel',
  });
  await visitor.inspectAndClose('alerts.title', 'common.back');

  await visitor.pressButton('simulator.title');
  await visitor.enterTexts({
    'simulator.fields.panels.cost': '2900',
    'simulator.fields.battery.cost': '4500',
  });
  await visitor.inspectScreen('simulator.title');
  await visitor.visitButtons({
    'simulator.scenarios.save': 'common.cancel',
    'simulator.scenarios.title': 'common.close',
  });
}

async function visitSettings(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'unlinked' });
  await visitor.waitForButton('dashboard.connection.connect');
  await visitor.inspectScreen('dashboard.unlinked');
  await visitor.selectControl('tab', 'navigation.more');
  await visitor.visitScreen('settings.title');
  await visitor.visitButtons({
    'settings.language': 'common.close',
    'settings.theme.title': 'common.close',
    'settings.units.title': 'common.close',
    'settings.refresh.title': 'common.cancel',
    'settings.deleteAll.row': 'common.cancel',
    'backup.title': 'common.back',
  });

  await visitor.visitScreen('settings.sites.title');
  await visitor.page.getByRole('button', { name: 'Home roof' }).click();
  await visitor.visitButtons({ 'settings.sites.delete': 'common.cancel' });
  await visitor.inspectAndClose('settings.site', 'common.back');
  await visitor.pressButton('common.back');

  await visitor.visitScreen('about.title');
  await visitor.visitButtons({ 'about.licenses.title': 'common.back' });
}

async function visitOrientation(visitor: ScreenVisitor) {
  const { page, t } = visitor;
  await openApp(page, { fixture: 'unlinked' });
  await advancePhone(page, 0, { hasNoise: false });
  await visitor.selectControl('tab', 'navigation.more');
  await visitor.visitButtons({
    'more.orientation': 'orientation.help.dismiss',
  });
  await visitor.inspectAndClose('orientation.north', 'orientation.north.find');
  await page
    .getByText(t('orientation.dial.clockwise', { angle: '17°' }))
    .waitFor();
  await visitor.inspectScreen('orientation.dial');
  await page
    .getByRole('button', { name: t('orientation.target.best') })
    .click();
  await visitor.inspectAndClose('orientation.target', 'common.cancel');
  await visitor.visitScreen('orientation.hold');
  await visitor.visitButtons({ 'orientation.save.title': 'common.cancel' });
  await visitor.pressButton('orientation.measureAgain');

  await visitor.visitScreen('calibration.title');
  await visitor.visitButtons({
    'calibration.compass.title': 'common.back',
    'calibration.level.title': 'common.back',
    'calibration.sun.title': 'common.back',
  });
}

/** Together they open every screen and the main dialogs. */
export const SCREEN_VISITS = {
  setup: visitSetup,
  tabs: visitTabs,
  tools: visitTools,
  settings: visitSettings,
  orientation: visitOrientation,
};
