import { setAlertRule } from '@/slices/alertRules';
import { createStore } from '@/store';
import { restoreBackup } from '@/workflows/backup/restoreBackup';
import { runBackgroundSync } from '@/workflows/sync/runBackgroundSync';
import {
  buildAlertRule,
  buildLiveReading,
  buildPricePoint,
  buildSite,
  TEST_PRICE_ZONE,
} from '@test/builders';
import { exportBackupText, readBackupText } from '@test/stores/backups';
import { createAlertStore } from '@test/stores/createAlertStore';

jest.mock('@/log');

describe('a delivered summary', () => {
  it('is not repeated at a later summary time', async () => {
    const { store, notifier, runUpdate, setSiteTime } =
      await createAlertStore();
    await runUpdate();

    setSiteTime('20:30');
    store.dispatch(setAlertRule(buildAlertRule({ time: '21:00' })));
    await runUpdate();
    setSiteTime('21:00');

    expect(notifier.listDeliveredNotifications()).toHaveLength(1);
  });

  it('is not repeated after the restore of a backup with a later time', async () => {
    const app = await createAlertStore({ time: '21:00' });
    const backup = await readBackupText(await exportBackupText(app));
    app.store.dispatch(setAlertRule(buildAlertRule({ time: '20:00' })));
    await app.runUpdate();

    app.setSiteTime('20:30');
    await app.store.dispatch(restoreBackup(backup));
    app.setSiteTime('21:00');

    expect(app.notifier.listDeliveredNotifications()).toHaveLength(1);
  });

  it('is not repeated after the clock is set back', async () => {
    const { notifier, runUpdate, setSiteTime } = await createAlertStore();
    await runUpdate();
    setSiteTime('20:00');
    expect(notifier.listDeliveredNotifications()).toHaveLength(1);

    setSiteTime('19:00');
    await runUpdate();
    setSiteTime('20:00');

    expect(notifier.listDeliveredNotifications()).toHaveLength(1);
  });
});

describe('an outage', () => {
  function createOutageStore() {
    const liveReading = buildLiveReading({ ts: '2026-06-15T08:00:00.000Z' });
    return createAlertStore({ type: 'offline' }, { liveReading });
  }

  it('is reported once by concurrent and later syncs', async () => {
    const { notifier, runSync, setSiteTime } = await createOutageStore();

    await Promise.all([runSync(), runSync()]);
    setSiteTime('13:00', '2026-06-18');
    await runSync();

    expect(notifier.listDeliveredNotifications()).toMatchObject([
      {
        title: 'Home roof: inverter offline',
        body: expect.stringMatching(/^No data since 15 Jun.*10:00/),
      },
    ]);
  });

  it('is not reported again after a restart', async () => {
    const { services, notifier, runSync } = await createOutageStore();
    await runSync();

    await createStore(services).store.dispatch(runBackgroundSync());

    expect(notifier.listDeliveredNotifications()).toHaveLength(1);
  });

  it('does not suppress the next outage', async () => {
    const { services, notifier, runSync, setSiteTime } =
      await createOutageStore();
    await runSync();

    services.inverter.setData({
      liveReading: buildLiveReading({ ts: '2026-06-15T12:00:00.000Z' }),
    });
    setSiteTime('16:00');
    await runSync();

    expect(notifier.listDeliveredNotifications()).toHaveLength(2);
  });

  it('is reported by the next update when scheduling failed', async () => {
    const { notifier, runUpdate } = await createOutageStore();
    notifier.scheduleNotification.mockRejectedValueOnce(
      new Error('Injected failure'),
    );
    expect(await runUpdate()).toBe(false);

    await runUpdate();

    expect(notifier.listDeliveredNotifications()).toHaveLength(1);
  });

  it('is not reported while its record cannot be stored', async () => {
    const { services, notifier, runUpdate } = await createOutageStore();
    services.storage.failWritesFrom(1);

    await runUpdate();
    await runUpdate();

    expect(notifier.listDeliveredNotifications()).toEqual([]);
  });

  it('is reported once the permission is granted', async () => {
    const { notifier, runUpdate } = await createOutageStore();
    notifier.setPermissionStatus('denied');
    await runUpdate();
    expect(notifier.listDeliveredNotifications()).toEqual([]);

    notifier.setPermissionStatus('granted');
    await runUpdate();

    expect(notifier.listDeliveredNotifications()).toHaveLength(1);
  });
});

describe('a price spike from 22:00 to 02:00', () => {
  async function createSpikeStore() {
    const app = await createAlertStore(
      { type: 'price_spike', threshold: 0.4 },
      {
        sites: [buildSite({ priceZone: TEST_PRICE_ZONE })],
        prices: [500, 500, 700, 700].map((pricePerMwh, index) =>
          buildPricePoint({
            start: new Date(Date.UTC(2026, 5, 15, 20 + index)).toISOString(),
            end: new Date(Date.UTC(2026, 5, 15, 21 + index)).toISOString(),
            pricePerMwh,
          }),
        ),
      },
    );
    await app.runUpdate();
    return app;
  }

  it('is not reported again after midnight', async () => {
    const { notifier, runUpdate, setSiteTime } = await createSpikeStore();

    setSiteTime('00:30', '2026-06-16');
    await runUpdate();

    expect(notifier.listDeliveredNotifications()).toMatchObject([
      {
        body: expect.stringMatching(
          /up to €0.70\/kWh from 22:00 until 16 Jun.*02:00/,
        ),
      },
    ]);
  });

  it('is not reported again when a new threshold moves its start', async () => {
    const { store, notifier, runUpdate, setSiteTime } =
      await createSpikeStore();

    setSiteTime('22:30');
    store.dispatch(
      setAlertRule(buildAlertRule({ type: 'price_spike', threshold: 0.6 })),
    );
    await runUpdate();
    setSiteTime('01:00', '2026-06-16');

    expect(notifier.listDeliveredNotifications()).toHaveLength(1);
  });
});
