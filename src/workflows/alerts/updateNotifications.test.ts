import { asyncNoop } from 'es-toolkit';

import { setAlertRule } from '@/slices/alertRules';
import { createStore } from '@/store';
import { deleteSite } from '@/workflows/sites/deleteSite';
import { replaceAllData } from '@/workflows/storage/replaceAllData';
import { runBackgroundSync } from '@/workflows/sync/runBackgroundSync';
import {
  buildAlertRule,
  buildEnergyTotals,
  buildLiveReading,
  TEST_SITE_ID,
} from '@test/builders';
import { createAlertStore } from '@test/stores/createAlertStore';
import { deferNextCall } from '@test/stores/createSyncStore';

import { updateNotifications } from './updateNotifications';

describe('the daily summary', () => {
  it('is scheduled by a background sync in a new process', async () => {
    const { services, notifier } = await createAlertStore();

    await createStore(services).store.dispatch(runBackgroundSync());

    expect(notifier.listScheduledNotifications()[0]).toMatchObject({
      siteId: TEST_SITE_ID,
      deliverAt: '2026-06-15T18:00:00.000Z',
      title: "Home roof: today's summary",
      body: '20.0\u00A0kWh produced and €4.24 saved.\nLast reading at 13:00.',
    });
  });

  it('has no figures on the next day while the sync fails', async () => {
    const { services, notifier, runSync, setSiteTime } =
      await createAlertStore();
    await runSync();

    setSiteTime('13:00', '2026-06-16');
    services.inverter.setFailure('timeout');
    await runSync();

    expect(
      notifier.listScheduledNotifications().map(({ body }) => body),
    ).toEqual(
      Array(8).fill('Open Sunvane to see what you produced and saved today.'),
    );
  });
});

describe('the low-production alert', () => {
  async function syncLowProduction() {
    const liveReading = buildLiveReading({
      ts: '2026-06-15T13:00:00.000Z',
      todayTotals: buildEnergyTotals({ productionKwh: 1, exportKwh: 0 }),
    });
    const app = await createAlertStore(
      { type: 'low_production' },
      { liveReading },
    );
    app.setSiteTime('15:00');
    await app.runSync();
    return app;
  }

  it('is delivered at the summary time', async () => {
    const { notifier, setSiteTime } = await syncLowProduction();

    setSiteTime('20:00');

    expect(notifier.listDeliveredNotifications()).toMatchObject([
      {
        title: 'Home roof: low production',
        body: expect.stringMatching(/^Only 1.0\skWh by 15:00/),
      },
    ]);
  });

  it('is cancelled when production recovers', async () => {
    const { services, notifier, runSync, setSiteTime } =
      await syncLowProduction();

    setSiteTime('18:00');
    services.inverter.setData({
      liveReading: buildLiveReading({ ts: '2026-06-15T16:00:00.000Z' }),
    });
    await runSync();

    expect(notifier.listScheduledNotifications()).toEqual([]);
  });

  it('is cancelled when its reading has become stale', async () => {
    const { notifier, runSync, setSiteTime } = await syncLowProduction();

    setSiteTime('18:00');
    await runSync();

    expect(notifier.listScheduledNotifications()).toEqual([]);
  });
});

it.each([
  ['the rule is disabled', setAlertRule(buildAlertRule({ enabled: false }))],
  ['all data is replaced', replaceAllData({}, asyncNoop)],
])('cancels everything when %s', async (_description, action) => {
  const { store, notifier, runUpdate } = await createAlertStore();
  await runUpdate();

  await store.dispatch(action);
  await runUpdate();

  expect(notifier.listScheduledNotifications()).toEqual([]);
});

it('cancels the notifications of a deleted site', async () => {
  const { store, notifier, runUpdate } = await createAlertStore();
  await runUpdate();

  await store.dispatch(deleteSite(TEST_SITE_ID));

  expect(notifier.listScheduledNotifications()).toEqual([]);
});

it('keeps the notifications while the storage is not open', async () => {
  const { services, notifier, runUpdate } = await createAlertStore();
  await runUpdate();

  await createStore(services).store.dispatch(updateNotifications());

  expect(notifier.listScheduledNotifications()).toHaveLength(8);
});

it('changes nothing when it runs again', async () => {
  const { store, notifier, runUpdate } = await createAlertStore();
  await runUpdate();
  const state = store.getState();
  const notifications = notifier.listScheduledNotifications();

  await runUpdate();

  expect(store.getState()).toBe(state);
  expect(notifier.listScheduledNotifications()).toEqual(notifications);
});

it('applies a change that is made during a running update', async () => {
  const { store, notifier, runUpdate } = await createAlertStore();
  const scheduleCall = deferNextCall(notifier.scheduleNotification);
  const firstUpdate = runUpdate();
  const resolveScheduleCall = await scheduleCall;

  store.dispatch(setAlertRule(buildAlertRule({ enabled: false })));
  const secondUpdate = runUpdate();
  resolveScheduleCall();
  await Promise.all([firstUpdate, secondUpdate]);

  expect(notifier.listScheduledNotifications()).toEqual([]);
});
