import { act, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/slices/settings';
import { unlinkSite } from '@/workflows/links/unlinkSite';
import { changeTariff } from '@/workflows/tariff/changeTariff';
import {
  buildInverterLink,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import { findFigure } from '@test/screens/findFigure';
import { pressButton, selectTab, setSwitch } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';

const SITES = [
  buildSite({ installDate: TEST_DATE }),
  buildSite({ id: 'site-2', name: 'Lake house' }),
];

async function enableDailySummary() {
  const app = await renderApp({ sites: SITES, links: [buildInverterLink()] });
  const { notifier } = app.services;
  await findFigure(/^Produced today, 20.0 kWh/);
  await selectTab('More');
  await pressButton('Alerts, Off');
  await setSwitch('Daily summary', true);
  await waitFor(() =>
    expect(notifier.listScheduledNotifications()).toHaveLength(8),
  );
  return { ...app, notifier };
}

async function expectDashboardOf(siteName) {
  expect(
    await screen.findByRole('tab', { name: 'Dashboard', selected: true }),
  ).toBeOnTheScreen();
  expect(screen.getByText(siteName)).toBeOnTheScreen();
}

describe('acceptance check 9: the daily summary', () => {
  it("shows today's kWh and savings at 20:00", async () => {
    const { services, notifier } = await enableDailySummary();

    services.clock.setNow('2026-06-15T17:59:00.000Z');
    expect(notifier.listDeliveredNotifications()).toEqual([]);
    services.clock.advanceMinutes(1);

    expect(notifier.listDeliveredNotifications()).toMatchObject([
      {
        title: "Home roof: today's summary",
        body: '20.0\u00A0kWh produced and €4.24 saved.\nLast reading at 13:00.',
      },
    ]);
  });

  it('shows its time in the More row', async () => {
    await enableDailySummary();

    await pressButton('Back');

    expect(await screen.findByText('Daily summary at 20:00')).toBeOnTheScreen();
  });
});

describe('a scheduled summary', () => {
  it('follows a change of units', async () => {
    const { store, notifier } = await enableDailySummary();

    await act(() => store.dispatch(updateSettings({ units: 'MWh' })));

    await waitFor(() =>
      expect(notifier.listScheduledNotifications()[0].body).toMatch(
        /^0.0200\sMWh/,
      ),
    );
  });

  it('follows a change of language', async () => {
    const { store, notifier } = await enableDailySummary();

    await act(() => store.dispatch(updateSettings({ language: 'de' })));

    await waitFor(() =>
      expect(notifier.listScheduledNotifications()[0].body).toMatch(
        /^20,0\skWh erzeugt/,
      ),
    );
  });

  it('follows a change of tariff', async () => {
    const { store, notifier } = await enableDailySummary();
    const tariff = { ...SITES[0], fixedTariff: 0.5 };

    await act(() =>
      store.dispatch(
        changeTariff({ siteId: TEST_SITE_ID, tariff, fromDate: null }),
      ),
    );

    await waitFor(() =>
      expect(notifier.listScheduledNotifications()[0].body).toContain(
        '€6.64 saved',
      ),
    );
  });

  it('is cancelled when the inverter is disconnected', async () => {
    const { store, notifier } = await enableDailySummary();

    await act(() => store.dispatch(unlinkSite(TEST_SITE_ID)));

    await waitFor(() =>
      expect(notifier.listScheduledNotifications()).toEqual([]),
    );
  });
});

describe('a tapped notification', () => {
  it("opens its site's Dashboard from another screen", async () => {
    const { notifier } = await enableDailySummary();

    await act(() => notifier.tapNotification('site-2'));

    await expectDashboardOf('Lake house');
  });

  it("opens its site's Dashboard on a cold start", async () => {
    const services = createTestServices();
    services.notifier.tapNotification('site-2');

    await renderApp({ services, sites: SITES });

    await expectDashboardOf('Lake house');
  });
});
