import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function visitRules(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'demo' });
  await visitor.openMoreRow('alerts.title');
  await visitor.inspectState('alerts-off', 'alerts.group.daily');

  await visitor.pressControl('switch', 'alerts.name.daily_summary');
  await visitor.pressControl('switch', 'alerts.name.offline');
  await visitor.pressControl('switch', 'alerts.name.low_production');
  await visitor.pressControl('switch', 'alerts.name.price_spike');
  await visitor.inspectState('alerts-on', 'alerts.priceSpike.title');

  await visitor.pressButton('alerts.summaryTime');
  await visitor.inspectAndPress('alerts-time', 'common.close');
  await visitor.pressButton('alerts.lowProduction.title');
  await visitor.inspectAndPress('alerts-production', 'common.cancel');
  await visitor.pressButton('alerts.priceSpike.title');
  await visitor.inspectState('alerts-price', 'alerts.priceSpike.label');
  await visitor.enterTexts({ 'alerts.priceSpike.label': '45' });
  await visitor.pressButton('common.save');
  await visitor.inspectAndPress('alerts-price-error', 'common.cancel');

  await visitor.page.evaluate(() => {
    window.devControls.setSwitch('prices', 'auth');
    window.devControls.setNow('2026-05-20T12:05:00Z');
  });
  await visitor.inspectState(
    'alerts-token',
    'alerts.requirement.priceToken.title',
  );
}

async function visitRequirements(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'first-day', notifications: 'denied' });
  await visitor.openMoreRow('alerts.title');
  await visitor.inspectState('alerts-denied', 'alerts.denied.body');

  await openApp(page, { fixture: 'unlinked', notifications: 'granted' });
  await visitor.openMoreRow('alerts.title');
  await visitor.pressControl('switch', 'alerts.name.price_spike');
  await visitor.inspectState(
    'alerts-unlinked',
    'alerts.requirement.marketTariff.title',
  );

  await openApp(page, { fixture: 'restored' });
  await visitor.openMoreRow('alerts.title');
  await visitor.pressControl('switch', 'alerts.name.daily_summary');
  await visitor.waitForText('alerts.summaryTime');
  await page.evaluate(() => {
    window.devControls.setSwitch('notifications', 'undetermined');
    window.devControls.resumeApp();
  });
  await visitor.inspectState('alerts-restored', 'alerts.undetermined.body');
}

export const ALERT_VISITS = {
  'alerts: rules': visitRules,
  'alerts: unmet requirements': visitRequirements,
};
