import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function visitSystemStep(visitor: ScreenVisitor) {
  await visitor.inspectState('site-empty', 'siteForm.system');
  await visitor.pressButton('siteForm.useMyLocation');
  await visitor.enterTexts({ 'siteForm.capacity': '9800' });
  await visitor.pressButton('siteForm.nextTariff');
  await visitor.inspectState('site-errors', 'common.field.required');
  await visitor.pressButton('common.back');
  await visitor.inspectAndPress('site-discard', 'common.discard.cancel');

  await visitor.enterTexts({
    'siteForm.name': 'Home roof',
    'siteForm.capacity': '9.8',
    'siteForm.tilt': '35',
    'siteForm.direction': '180',
    'siteForm.lat': '48.137, 11.575',
  });
  await visitor.inspectState('site-system');
  await visitor.pressButton('siteForm.timeZone');
  await visitor.inspectState('site-time-zone', 'common.close');
  await visitor.enterTexts({ 'common.search': 'xqxqxq' });
  await visitor.inspectState('site-no-matches', 'common.noMatches');
  await visitor.pressButton('common.close');
  await visitor.pressButton('siteForm.nextTariff');
}

async function visitTariffStep(visitor: ScreenVisitor) {
  await visitor.enterTexts({
    'tariff.fixedTariff.fixed': '32',
    'tariff.feedInTariff': '0.08',
  });
  await visitor.inspectState('site-tariff-cents', 'tariff.looksLikeCents');
  await visitor.pressButton('tariff.currency');
  await visitor.inspectAndPress('site-currency', 'common.close');
  await visitor.enterTexts({ 'tariff.fixedTariff.fixed': '0.32' });
  await visitor.pressButton('siteForm.nextCost');
}

async function visitCostStep(visitor: ScreenVisitor) {
  const options = visitor.page.getByRole('dialog').getByRole('radio');
  await visitor.enterTexts({ 'siteForm.systemCost': '15000' });
  await visitor.pressButton('siteForm.installDate');
  await visitor.inspectState('site-install-date');
  await visitor.pressControl('button', 'history.selectMonth');
  await visitor.pressControl('button', 'history.selectYear');
  await visitor.inspectState('site-install-year');
  await options.nth(4).click();
  await visitor.inspectState('site-install-month');
  await options.nth(4).click();
  await options.nth(4).click();
  await visitor.inspectState('site-cost');
}

async function visitNewSite(visitor: ScreenVisitor) {
  await openApp(visitor.page, { location: 'denied' });
  await visitor.inspectAndPress('welcome', 'welcome.addSite');
  await visitSystemStep(visitor);
  await visitTariffStep(visitor);
  await visitCostStep(visitor);
  await visitor.pressButton('siteForm.saveSite');
  await visitor.inspectState('site-connect', 'inverterLink.connectLater');
}

async function visitSiteManagement(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'demo' });
  await visitor.pressControl('tab', 'navigation.more');
  await visitor.inspectAndPress('more', 'siteForm.editTitle');
  await visitor.inspectAndPress('site-details', 'common.back');

  await visitor.pressButton('settings.title');
  await visitor.pressButton('settings.sites.title');
  await visitor.inspectState('sites', 'settings.sites.active');
  await visitor.page.getByRole('button', { name: 'Lake house' }).click();
  await visitor.inspectAndPress('sites-site', 'settings.sites.delete');
  await visitor.inspectAndPress('sites-delete', 'common.delete');
  await visitor.inspectState('sites-deleted', 'settings.sites.deleted');
}

export const SITE_VISITS = {
  'site: adding': visitNewSite,
  'site: management': visitSiteManagement,
};
