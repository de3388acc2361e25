import { act, screen, waitFor } from '@testing-library/react-native';

import { selectAlertRules, setAlertRule } from '@/slices/alertRules';
import { setHasPriceToken } from '@/slices/syncActivity';
import {
  buildAlertRule,
  buildInverterLink,
  buildSite,
  TEST_PRICE_ZONE,
  TEST_SITE_ID,
} from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import {
  dragSlider,
  fillFields,
  pressButton,
  setSwitch,
} from '@test/screens/formActions';
import { renderWithProviders } from '@test/screens/renderWithProviders';

import { AlertsScreen } from './AlertsScreen';

function enableRule(type) {
  return setAlertRule(buildAlertRule({ type }));
}

async function renderAlerts({ permission = 'granted', ...options } = {}) {
  const services = createTestServices();
  services.notifier.setPermissionStatus(permission);
  const app = await renderWithProviders(
    <AlertsScreen route={{ params: { siteId: TEST_SITE_ID } }} />,
    {
      services,
      sites: [buildSite()],
      links: [buildInverterLink()],
      ...options,
    },
  );

  return {
    ...app,
    getRules: () => selectAlertRules(app.store.getState()),
    async resumeApp() {
      await act(() => services.lifecycle.setIsInForeground(false));
      await act(() => services.lifecycle.setIsInForeground(true));
    },
  };
}

function countDisabledSwitches() {
  return screen.queryAllByRole('switch', { disabled: true }).length;
}

describe('the permission', () => {
  async function denyPermissionRequest() {
    const app = await renderAlerts({ permission: 'undetermined' });
    app.services.notifier.denyNextPermissionRequest();
    await setSwitch('Daily summary', true);
    return app;
  }

  it('is requested by the first switch only', async () => {
    const { services } = await renderAlerts({ permission: 'undetermined' });
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();

    await setSwitch('Daily summary', true);
    await setSwitch('Inverter offline', true);

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('disables the switches when it is denied', async () => {
    await denyPermissionRequest();

    expect(countDisabledSwitches()).toBe(4);
  });

  it('saves no rule when it is denied', async () => {
    const { getRules } = await denyPermissionRequest();

    expect(getRules()).toEqual([]);
  });

  it('stays denied when Android reports it as undetermined again', async () => {
    const { services, resumeApp } = await renderAlerts({
      permission: 'undetermined',
    });
    services.notifier.requestPermission.mockResolvedValueOnce('denied');
    await setSwitch('Daily summary', true);

    await resumeApp();

    expect(countDisabledSwitches()).toBe(4);
  });

  it('links to the system settings when it is denied', async () => {
    const { services } = await renderAlerts({ permission: 'denied' });

    await pressButton('Open settings');

    expect(services.device.openSystemSettings).toHaveBeenCalled();
  });

  it('is checked again on return', async () => {
    const { services, resumeApp } = await renderAlerts({
      permission: 'denied',
    });
    expect(countDisabledSwitches()).toBe(4);

    services.notifier.setPermissionStatus('granted');
    await resumeApp();

    expect(countDisabledSwitches()).toBe(0);
  });

  it('can be requested for restored rules', async () => {
    const { services } = await renderAlerts({
      permission: 'undetermined',
      actions: [enableRule('daily_summary')],
    });

    await pressButton('Allow notifications');

    await waitFor(() =>
      expect(services.notifier.listScheduledNotifications()).toHaveLength(8),
    );
  });
});

describe('the rules', () => {
  it.each([
    [
      'Daily summary',
      { type: 'daily_summary', time: '20:00', threshold: null },
    ],
    ['Low production', { type: 'low_production', time: null, threshold: 15 }],
    ['Inverter offline', { type: 'offline', time: null, threshold: null }],
    ['Price spike', { type: 'price_spike', time: null, threshold: 0.45 }],
  ])('enables "%s" with its defaults', async (name, expectedRule) => {
    const { getRules } = await renderAlerts();

    await setSwitch(name, true);

    expect(getRules()).toMatchObject([{ ...expectedRule, enabled: true }]);
  });

  it('keeps the production threshold when the alert is switched off', async () => {
    const { getRules } = await renderAlerts({
      actions: [enableRule('low_production')],
    });
    await pressButton(/^Production threshold/);
    await dragSlider(25);
    await pressButton('Save');

    await setSwitch('Low production', false);

    expect(getRules()).toMatchObject([{ enabled: false, threshold: 25 }]);
  });

  it('saves a price threshold with a decimal comma', async () => {
    await renderAlerts({ actions: [enableRule('price_spike')] });

    await pressButton(/^Price threshold/);
    await fillFields({ 'Alert me above': '0,52' });
    await pressButton('Save');

    expect(await screen.findByText('Above €0.52/kWh')).toBeOnTheScreen();
  });

  it.each([
    ['', /^Enter 0 to 1.5/],
    ['-1', /^Enter 0 to 1.5/],
    ['52', /0\.52/],
  ])('rejects the price threshold "%s"', async (text, expectedMessage) => {
    const { getRules } = await renderAlerts({
      actions: [enableRule('price_spike')],
    });

    await pressButton(/^Price threshold/);
    await fillFields({ 'Alert me above': text });
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getRules()).toMatchObject([{ threshold: null }]);
  });
});

it.each([
  ['Connect inverter', 'InverterLink', { links: [] }],
  [
    'Enter keys',
    'InverterLink',
    { links: [buildInverterLink({ status: 'untested' })] },
  ],
  ['Change tariff', 'Tariff', { actions: [enableRule('price_spike')] }],
  [
    'Enter token',
    'Tariff',
    {
      sites: [buildSite({ priceZone: TEST_PRICE_ZONE })],
      actions: [enableRule('price_spike'), setHasPriceToken(false)],
    },
  ],
])(
  'offers "%s" for an alert that cannot work yet',
  async (label, route, options) => {
    const { onNavigate } = await renderAlerts(options);

    await pressButton(label);

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: route,
      params: { siteId: TEST_SITE_ID },
    });
  },
);
