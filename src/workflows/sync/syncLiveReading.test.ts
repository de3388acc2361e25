import { asyncNoop } from 'es-toolkit';

import { ProviderError } from '@/api/ProviderError';
import { selectLinks, setLink } from '@/slices/links';
import { selectLiveReading } from '@/slices/liveReadings';
import { selectIsRefreshing } from '@/slices/syncActivity';
import { deleteSite } from '@/workflows/sites/deleteSite';
import { replaceAllData } from '@/workflows/storage/replaceAllData';
import {
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { createSyncStore, deferNextCall } from '@test/stores/createSyncStore';
import { createTestStore } from '@test/stores/createTestStore';

import { refreshSite, syncAllSites } from './syncSite';

jest.mock('@/log');

it("stores today's total with its savings", async () => {
  const { runSync, readTotal } = await createSyncStore();

  await runSync();

  expect(readTotal(TEST_DATE)).toMatchObject({
    productionKwh: 20,
    savings: 4.24,
  });
});

it("assigns the counters to the date in the site's time zone", async () => {
  const { runSync, readTotal } = await createSyncStore({
    timeZone: 'Pacific/Kiritimati',
  });

  await runSync();

  expect(readTotal('2026-06-16').productionKwh).toBe(20);
});

it('sends one request for two concurrent syncs', async () => {
  const { runSync, inverter } = await createSyncStore();

  await Promise.all([runSync(), runSync()]);

  expect(inverter.fetchCurrent).toHaveBeenCalledTimes(1);
  expect(inverter.fetchDailyTotals).toHaveBeenCalledTimes(1);
});

it('reports that it is refreshing until the response arrives', async () => {
  const { store, runSync, inverter } = await createSyncStore();
  const call = deferNextCall(inverter.fetchCurrent);
  const sync = runSync();
  const sendResponse = await call;
  expect(selectIsRefreshing(store.getState(), TEST_SITE_ID)).toBe(true);

  sendResponse(buildLiveReading());
  await sync;

  expect(selectIsRefreshing(store.getState(), TEST_SITE_ID)).toBe(false);
});

it.each([
  ['deletion', () => deleteSite(TEST_SITE_ID)],
  ['relink', () => setLink(buildInverterLink({ id: 'other-link' }))],
  [
    'restore',
    ({ sites, links }) => replaceAllData({ sites, links }, asyncNoop),
  ],
])(
  'discards a response that arrives after a %s',
  async (_title, createAction) => {
    const { store, runSync, inverter, readSeries } = await createSyncStore();
    const call = deferNextCall(inverter.fetchCurrent);
    const sync = runSync();
    const sendResponse = await call;

    await store.dispatch(createAction(store.getState()));
    sendResponse(buildLiveReading());
    await sync;

    expect(selectLiveReading(store.getState(), TEST_SITE_ID)).toBeNull();
    expect(readSeries().size).toBe(0);
  },
);

it.each([
  ['auth', 'auth_failed'],
  ['unreachable', 'offline'],
  ['timeout', 'ok'],
  ['rate_limited', 'ok'],
])(
  'records a failure of kind %s with the link status %s',
  async (kind, expectedStatus) => {
    const { runSync, inverter, getLink, getFailure } = await createSyncStore();
    inverter.setFailure(kind, { providerMessage: '数据异常' });

    await runSync();

    expect(getLink().status).toBe(expectedStatus);
    expect(getFailure('live')).toMatchObject({
      kind,
      providerMessage: '数据异常',
    });
  },
);

it('stores nothing of a reading with NaN', async () => {
  const { runSync, inverter, readSeries, getFailure } = await createSyncStore();
  inverter.setData({ liveReading: buildLiveReading({ powerW: NaN }) });

  await runSync();

  expect(getFailure('live').kind).toBe('invalid_response');
  expect(readSeries().size).toBe(0);
});

it.each(['auth_failed', 'untested'])(
  'sends no automatic request with the status %s',
  async status => {
    const { runSync, inverter } = await createSyncStore({}, { status });

    await runSync();

    expect(inverter.fetchCurrent).not.toHaveBeenCalled();
  },
);

it('recovers from auth_failed on a manual refresh', async () => {
  const { store, getLink } = await createSyncStore(
    {},
    { status: 'auth_failed' },
  );

  await store.dispatch(refreshSite(TEST_SITE_ID));

  expect(getLink().status).toBe('ok');
});

it('marks a link without credentials as untested', async () => {
  const { runSync, services, getLink } = await createSyncStore();
  services.credentialStore.secrets.clear();

  await runSync();

  expect(getLink().status).toBe('untested');
});

it('keeps the link status while the keychain is locked', async () => {
  const { runSync, services, getLink, getFailure } = await createSyncStore();
  services.storage.setOpenResult('locked');

  await runSync();

  expect(getLink().status).toBe('ok');
  expect(getFailure('live').kind).toBe('storage');
});

it('records a full disk as a storage failure', async () => {
  const { runSync, services, getFailure } = await createSyncStore();
  services.storage.failWritesFrom(1);

  await runSync();

  expect(getFailure('live').kind).toBe('storage');
});

it('keeps the live reading in the state on a full disk', async () => {
  const { store, runSync, services } = await createSyncStore();
  services.storage.failWritesFrom(1);

  await runSync();

  expect(selectLiveReading(store.getState(), TEST_SITE_ID).powerW).toBe(6400);
});

it('sends no request without a network', async () => {
  const { runSync, services, inverter } = await createSyncStore();
  services.network.setIsOnline(false);

  await runSync();

  expect(inverter.fetchCurrent).not.toHaveBeenCalled();
});

it("syncs a site despite another site's failure", async () => {
  const { store, services } = await createTestStore({
    sites: ['first', 'second'].map(id =>
      buildSite({ id, installDate: TEST_DATE }),
    ),
    links: ['first', 'second'].map(siteId =>
      buildInverterLink({ siteId, status: 'offline' }),
    ),
  });
  services.inverter.fetchCurrent.mockRejectedValueOnce(
    new ProviderError('auth', 'Injected'),
  );

  await store.dispatch(syncAllSites());

  expect(selectLinks(store.getState()).map(link => link.status)).toEqual([
    'auth_failed',
    'ok',
  ]);
});
