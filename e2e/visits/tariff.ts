import { TEST_PRICE_TOKEN } from '../../dev/testLogins';
import { selectOption } from '../support/controls';
import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

async function visitMarketTariff(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'unlinked' });
  await visitor.openMoreRow('tariff.title');
  await visitor.pressControl('radio', 'tariff.billing.market');
  await visitor.pressButton('common.save');
  await visitor.inspectState('tariff-errors', 'common.field.range');

  await visitor.enterTexts({
    'tariff.surcharge': '0.18',
    'tariff.vat': '19',
    'tariff.token.label': TEST_PRICE_TOKEN,
  });
  await visitor.pressButton('tariff.token.test');
  await visitor.inspectState('tariff-market', 'tariff.token.accepted');
  await visitor.pressButton('tariff.priceZone');
  await visitor.inspectAndPress('tariff-zones', 'common.close');
  await visitor.pressButton('tariff.token.howTo');
  await visitor.inspectAndPress('tariff-instructions', 'common.close');

  await visitor.enterTexts({ 'tariff.token.label': 'wrong-token' });
  await visitor.pressButton('tariff.token.test');
  await visitor.inspectState(
    'tariff-token-refused',
    'providerError.auth.title',
  );
}

async function visitTariffChange(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'no-meter' });
  await visitor.openMoreRow('tariff.title');
  await visitor.enterTexts({ 'tariff.fixedTariff.fixed': '0.35' });
  await visitor.pressButton('common.save');
  await visitor.inspectAndPress('tariff-effective-date', 'tariff.scope.apply');

  // The snackbar would cover the list of earlier tariffs.
  const snackbar = visitor.page.getByText(visitor.t('tariff.saved'));
  await snackbar.waitFor();
  await visitor.openMoreRow('tariff.title');
  await snackbar.waitFor({ state: 'hidden' });
  await visitor.inspectState('tariff-earlier', 'tariff.earlierTariffs');
  await visitor.pressControl('button', 'tariff.earlierDetails');
  await visitor.inspectAndPress('tariff-last-day', 'common.close');

  await visitor.enterTexts({ 'tariff.fixedTariff.fixed': '0.3' });
  await visitor.pressButton('common.save');
  await visitor.pressButton('tariff.scope.firstDay');
  await visitor.page
    .getByTestId('month-grid')
    .getByRole('radio')
    .first()
    .click();
  await visitor.waitForText('tariff.scope.replacesLater');
  await visitor.inspectAndPress('tariff-backdated', 'common.cancel');

  await visitor.pressButton('tariff.currency');
  await visitor.enterTexts({ 'common.search': 'CHF' });
  await selectOption(visitor.page, /^CHF/);
  await visitor.pressButton('common.save');
  await visitor.inspectAndPress('tariff-currency-change', 'common.cancel');
  await visitor.pressControl('radio', 'tariff.billing.market');
  await visitor.inspectState('tariff-exchange-rate', 'tariff.exchangeRate');
}

async function visitSavedTariff(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'demo' });
  await visitor.openMoreRow('tariff.title');
  await visitor.inspectAndPress('tariff-token-saved', 'tariff.token.remove');
  await visitor.inspectAndPress('tariff-token-deletion', 'common.cancel');

  await visitor.page.evaluate(() =>
    window.devControls.setSwitch('prices', 'no_data'),
  );
  await visitor.pressButton('tariff.token.test');
  await visitor.inspectState('tariff-no-prices', 'tariff.token.noPrices');

  await visitor.enterTexts({ 'tariff.feedInTariff': '0.1' });
  await visitor.pressButton('common.save');
  await visitor.pressControl('radio', 'tariff.scope.allHistory');
  await visitor.inspectProgress(
    'tariff-repricing',
    'tariff.recalculating',
    () => visitor.pressButton('tariff.scope.apply'),
  );
}

export const TARIFF_VISITS = {
  'tariff: market price': visitMarketTariff,
  'tariff: change': visitTariffChange,
  'tariff: saved': visitSavedTariff,
};
