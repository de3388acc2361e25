import { TEST_LOGINS } from '../../dev/testLogins';
import { selectOption } from '../support/controls';
import { openApp } from '../support/openApp';
import type { ScreenVisitor } from './screenVisitor';

const SOLIS_KEYS = {
  'inverterLink.fields.keyId': TEST_LOGINS.solis.keyId,
  'inverterLink.fields.keySecret': TEST_LOGINS.solis.keySecret,
};

async function visitSolisForm(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'unlinked' });
  await visitor.openMoreRow('inverterLink.title');
  await visitor.inspectAndPress('link-solis', 'inverterLink.test');
  await visitor.inspectState('link-errors', 'inverterLink.plantRequired');
  await visitor.pressButton('inverterLink.howTo');
  await visitor.inspectAndPress('link-solis-instructions', 'common.close');

  await visitor.enterTexts(SOLIS_KEYS);
  await visitor.pressButton('inverterLink.findPlant');
  await visitor.inspectState('link-plants', 'inverterLink.choosePlant');
  await selectOption(page, /Lake house/);
  await visitor.inspectState('link-capacity', 'inverterLink.capacityAdvice');

  await page.evaluate(() =>
    window.devControls.setSwitch('inverter', 'pending'),
  );
  await visitor.pressButton('inverterLink.test');
  await visitor.inspectState('link-pending');
}

async function visitSungrowForm(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'unlinked' });
  await visitor.openMoreRow('inverterLink.title');
  await selectOption(visitor.page, 'Sungrow');
  await visitor.inspectAndPress('link-sungrow', 'inverterLink.fields.region');
  await visitor.inspectAndPress('link-regions', 'common.close');
  await visitor.pressButton('inverterLink.howTo');
  await visitor.inspectAndPress('link-instructions', 'common.close');

  await visitor.enterTexts({
    'inverterLink.fields.appKey': 'wrong-key',
    'inverterLink.fields.secretKey': 'wrong-secret',
    'inverterLink.fields.account': 'owner@example.com',
    'inverterLink.fields.password': 'wrong-password',
    'inverterLink.plantId': '5170042',
  });
  await visitor.pressButton('inverterLink.test');
  await visitor.inspectState('link-refused', 'providerError.auth.title');
}

async function visitLinkedInverter(visitor: ScreenVisitor) {
  await openApp(visitor.page, { fixture: 'first-day' });
  await visitor.openMoreRow('inverterLink.title');
  await visitor.inspectAndPress(
    'link-connected',
    'inverterLink.disconnect.row',
  );
  await visitor.inspectAndPress('link-disconnect', 'common.cancel');

  await visitor.enterTexts({ 'inverterLink.plantId': '42' });
  await visitor.pressButton('inverterLink.test');
  await visitor.inspectState('link-switch-plant', 'inverterLink.replace.title');
}

async function visitRefusedKeys(visitor: ScreenVisitor) {
  const { page } = visitor;
  await openApp(page, { fixture: 'first-day', inverter: 'auth' });
  await visitor.openMoreRow('inverterLink.title');
  await page.evaluate(() => window.devControls.setNow('2026-05-18T12:58:00Z'));
  await visitor.inspectState('link-keys-refused', 'providerError.auth.advice');
}

export const INVERTER_VISITS = {
  'inverter: Solis': visitSolisForm,
  'inverter: Sungrow': visitSungrowForm,
  'inverter: linked': visitLinkedInverter,
  'inverter: refused keys': visitRefusedKeys,
};
