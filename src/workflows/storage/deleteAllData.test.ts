import { selectSettings, updateSettings } from '@/slices/settings';
import { selectSites } from '@/slices/sites';
import { PRICE_TOKEN_KEY } from '@/workflows/prices/readPriceToken';
import {
  buildLiveReading,
  buildNotification,
  buildPricePoint,
  buildReading,
  TEST_PRICE_ZONE,
  TEST_SITE_ID,
} from '@test/builders';
import { createSyncStore, deferNextCall } from '@test/stores/createSyncStore';

import { deleteAllData } from './deleteAllData';
import { flushState } from './flushState';

jest.mock('@/log');

async function createPopulatedStore() {
  const testStore = await createSyncStore();
  const { inverter, credentialStore, files, notifier } = testStore.services;
  inverter.setData({ readings: [buildReading()] });
  await testStore.runSync();
  await credentialStore.writeSecret(PRICE_TOKEN_KEY, 'token');
  files.createExportFile('report.csv');
  await notifier.scheduleNotification(
    buildNotification({ id: 'summary', deliverAt: '2026-06-15T18:00:00.000Z' }),
  );
  return testStore;
}

it('leaves no site or time series in the storage', async () => {
  const { store, services } = await createPopulatedStore();

  const failedSteps = await store.dispatch(deleteAllData());

  expect(failedSteps).toEqual([]);
  expect(JSON.stringify([...services.storage.values])).not.toContain(
    TEST_SITE_ID,
  );
});

it('deletes the data on a full disk', async () => {
  const { store, services, restartApp } = await createPopulatedStore();
  services.storage.fillDisk();

  const failedSteps = await store.dispatch(deleteAllData());
  const restarted = await restartApp();

  expect(failedSteps).toEqual([]);
  expect(selectSites(restarted.store.getState())).toEqual([]);
});

it('restarts with the default settings', async () => {
  const { store, restartApp } = await createPopulatedStore();
  store.dispatch(updateSettings({ theme: 'dark' }));

  await store.dispatch(deleteAllData());
  const restarted = await restartApp();

  expect(selectSettings(restarted.store.getState()).theme).toBe('system');
});

it('deletes the inverter credentials and the price token', async () => {
  const { store, services } = await createPopulatedStore();

  await store.dispatch(deleteAllData());

  expect(services.credentialStore.secrets.size).toBe(0);
});

it('cancels the scheduled notifications', async () => {
  const { store, services } = await createPopulatedStore();

  await store.dispatch(deleteAllData());

  expect(services.notifier.listScheduledNotifications()).toEqual([]);
});

it('dismisses the delivered notifications', async () => {
  const { store, services } = await createPopulatedStore();
  services.notifier.setPermissionStatus('granted');
  await services.notifier.scheduleNotification(buildNotification());

  await store.dispatch(deleteAllData());

  expect(services.notifier.listDeliveredNotifications()).toEqual([]);
});

it('unregisters the background task', async () => {
  const { store, services } = await createPopulatedStore();

  await store.dispatch(deleteAllData());

  expect(services.backgroundScheduler.unregisterSyncTask).toHaveBeenCalled();
});

it('deletes the exported files', async () => {
  const { store, services } = await createPopulatedStore();

  await store.dispatch(deleteAllData());

  expect(services.files.listExportFileNames()).toEqual([]);
});

describe('during a sync', () => {
  it.each([
    ['inverter', 'fetchCurrent', buildLiveReading()],
    ['inverter', 'fetchHistory', [buildReading()]],
    ['priceProvider', 'fetchPrices', [buildPricePoint()]],
  ])('discards a late response of %s.%s', async (service, method, response) => {
    const { store, services, runSync, readSeries } = await createSyncStore({
      priceZone: TEST_PRICE_ZONE,
    });
    await services.credentialStore.writeSecret(PRICE_TOKEN_KEY, 'token');
    const request = deferNextCall(services[service][method]);
    const sync = runSync();
    const sendResponse = await request;

    await store.dispatch(deleteAllData());
    sendResponse(response);
    await sync;
    await store.dispatch(flushState());

    expect(readSeries().size).toBe(0);
    expect(JSON.stringify([...services.storage.values])).not.toContain(
      TEST_SITE_ID,
    );
  });

  it('discards a late session token', async () => {
    const { store, services, inverter, runSync } = await createSyncStore();
    inverter.fetchCurrent.mockImplementation(async ({ tokenStore }) => {
      await store.dispatch(deleteAllData());
      await tokenStore.writeToken('late-token');
      return buildLiveReading();
    });

    await runSync();

    expect(services.credentialStore.secrets.size).toBe(0);
  });
});

describe('with a failing step', () => {
  it('reports each failure', async () => {
    const { store, services } = await createPopulatedStore();
    services.storage.failWritesFrom(1);
    services.backgroundScheduler.unregisterSyncTask.mockRejectedValue(
      new Error('Injected failure'),
    );

    const failedSteps = await store.dispatch(deleteAllData());

    expect(failedSteps).toEqual(['database', 'backgroundTask']);
  });

  it('runs the remaining steps', async () => {
    const { store, services } = await createPopulatedStore();
    services.storage.failWritesFrom(1);

    await store.dispatch(deleteAllData());

    expect(services.credentialStore.secrets.size).toBe(0);
    expect(services.notifier.listScheduledNotifications()).toEqual([]);
    expect(services.files.listExportFileNames()).toEqual([]);
  });

  it('deletes the secrets of a locked keychain at the next start', async () => {
    const { store, services, restartApp } = await createPopulatedStore();
    services.storage.setOpenResult('locked');
    await store.dispatch(deleteAllData());

    services.storage.setOpenResult('ready');
    await restartApp();

    expect(services.credentialStore.secrets.size).toBe(0);
  });
});
