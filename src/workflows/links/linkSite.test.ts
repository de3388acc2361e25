import { selectLinks } from '@/slices/links';
import { selectLiveReading } from '@/slices/liveReadings';
import { deleteSite } from '@/workflows/sites/deleteSite';
import {
  buildEnergyTotals,
  buildLiveReading,
  buildReading,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import {
  createSyncStore,
  deferNextCall,
  SYNC_PLANT_ID,
} from '@test/stores/createSyncStore';
import { createTestStore } from '@test/stores/createTestStore';

import { linkSite } from './linkSite';

jest.mock('@/log');

const REQUEST = {
  siteId: TEST_SITE_ID,
  brand: 'solis',
  plantId: SYNC_PLANT_ID,
  credentials: { keySecret: 'new-secret' },
};
const OTHER_PLANT_REQUEST = { ...REQUEST, plantId: 'other-plant' };
const PAST_DATE = '2026-06-13';

function createUnlinkedStore() {
  return createTestStore({ sites: [buildSite({ installDate: TEST_DATE })] });
}

async function createStoreWithHistory() {
  const app = await createSyncStore();
  app.inverter.setData({
    readings: [buildReading({ ts: `${PAST_DATE}T10:00:00.000Z` })],
  });
  await app.runSync();
  app.inverter.setData({ readings: [] });
  return app;
}

it('stores the link and its first reading with one request', async () => {
  const { store, services } = await createUnlinkedStore();

  await store.dispatch(linkSite(REQUEST));

  expect(selectLinks(store.getState())).toMatchObject([{ status: 'ok' }]);
  expect(selectLiveReading(store.getState(), TEST_SITE_ID).powerW).toBe(6400);
  expect(services.inverter.fetchCurrent).not.toHaveBeenCalled();
});

it('keeps the credentials out of the state and the storage', async () => {
  const { store, services } = await createUnlinkedStore();

  await store.dispatch(linkSite(REQUEST));

  expect(
    JSON.stringify([store.getState(), ...services.storage.values]),
  ).not.toContain('new-secret');
});

it('passes the session token of the test to later requests', async () => {
  const { store, inverter, runSync } = await createSyncStore();
  inverter.testConnection.mockImplementation(async ({ tokenStore }) => {
    await tokenStore.writeToken('session-token');
    return buildLiveReading();
  });

  await store.dispatch(linkSite(REQUEST));
  await runSync();

  const [{ tokenStore }] = inverter.fetchCurrent.mock.lastCall;
  expect(await tokenStore.readToken()).toBe('session-token');
});

it('stores nothing after a failed test', async () => {
  const { store, services } = await createUnlinkedStore();
  services.inverter.setFailure('timeout');

  await expect(store.dispatch(linkSite(REQUEST))).rejects.toMatchObject({
    kind: 'timeout',
  });

  expect(selectLinks(store.getState())).toEqual([]);
  expect(services.credentialStore.secrets.size).toBe(0);
});

it('sets auth_failed after a refusal', async () => {
  const { store, inverter, getLink } = await createSyncStore();
  inverter.setFailure('auth');

  await expect(store.dispatch(linkSite(REQUEST))).rejects.toThrow('auth');

  expect(getLink().status).toBe('auth_failed');
});

it('keeps the stored credentials after a refusal', async () => {
  const { store, services } = await createSyncStore();
  const expectedSecrets = new Map(services.credentialStore.secrets);
  services.inverter.setFailure('auth');

  await expect(store.dispatch(linkSite(REQUEST))).rejects.toThrow('auth');

  expect(services.credentialStore.secrets).toEqual(expectedSecrets);
});

it('leaves no link, reading or secret on a full disk', async () => {
  const { store, services } = await createUnlinkedStore();
  services.storage.failWritesFrom(1);

  await expect(store.dispatch(linkSite(REQUEST))).rejects.toThrow(
    'Injected failure',
  );

  expect(selectLinks(store.getState())).toEqual([]);
  expect(selectLiveReading(store.getState(), TEST_SITE_ID)).toBeNull();
  expect(services.credentialStore.secrets.size).toBe(0);
});

it('keeps the live reading when a relink fails on a full disk', async () => {
  const { store, services, inverter, runSync } = await createSyncStore();
  await runSync();
  inverter.setData({ liveReading: buildLiveReading({ powerW: 1 }) });
  services.storage.fillDisk();

  await expect(store.dispatch(linkSite(REQUEST))).rejects.toThrow('No space');

  expect(selectLiveReading(store.getState(), TEST_SITE_ID)?.powerW).toBe(6400);
});

it('stores no link while the keychain is locked', async () => {
  const { store, services } = await createUnlinkedStore();
  services.storage.setOpenResult('locked');

  await expect(store.dispatch(linkSite(REQUEST))).rejects.toThrow('locked');

  expect(selectLinks(store.getState())).toEqual([]);
});

it('stores nothing when the site is deleted during the test', async () => {
  const { store, services } = await createUnlinkedStore();
  const call = deferNextCall(services.inverter.testConnection);
  const linking = store.dispatch(linkSite(REQUEST));
  const sendResponse = await call;

  await store.dispatch(deleteSite(TEST_SITE_ID));
  sendResponse(buildLiveReading());
  await linking;

  expect(selectLinks(store.getState())).toEqual([]);
  expect(services.credentialStore.secrets.size).toBe(0);
});

it('keeps only the newest credentials after a double tap', async () => {
  const { store, services, getLink } = await createSyncStore();

  await Promise.all([
    store.dispatch(linkSite(REQUEST)),
    store.dispatch(linkSite(REQUEST)),
  ]);

  expect([...services.credentialStore.secrets.keys()]).toEqual([
    getLink().credentialRef,
  ]);
});

it('keeps the history on a relink to the same plant', async () => {
  const { store, readReadings } = await createStoreWithHistory();

  await store.dispatch(linkSite(REQUEST));

  expect(readReadings(PAST_DATE)).toHaveLength(1);
});

it('replaces the history on a relink to another plant', async () => {
  const { store, inverter, runSync, readReadings, readTotal } =
    await createStoreWithHistory();
  inverter.setData({
    dailyTotals: [
      { ...buildEnergyTotals({ productionKwh: 7 }), date: PAST_DATE },
    ],
  });

  await store.dispatch(linkSite(OTHER_PLANT_REQUEST));
  await runSync();

  expect(readReadings(PAST_DATE)).toEqual([]);
  expect(readTotal(PAST_DATE).productionKwh).toBe(7);
});
