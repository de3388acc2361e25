import type { InverterLink } from '@/domain/entities/inverterLink';
import type { Site } from '@/domain/entities/site';
import { selectSiteLink } from '@/slices/links';
import type { SyncStage } from '@/slices/syncFailures';
import { selectSyncFailure } from '@/slices/syncFailures';
import { resetSyncProgress } from '@/slices/syncProgress';
import { PRICE_TOKEN_KEY } from '@/workflows/prices/readPriceToken';
import { syncSite } from '@/workflows/sync/syncSite';
import { buildInverterLink, buildSite, TEST_SITE_ID } from '@test/builders';
import type { TestServices } from '@test/fakes/createTestServices';

import { createFakeInverter } from '../../dev/fakeInverter';
import { createFakePriceService } from '../../dev/fakePriceService';
import { PLANTS } from '../../dev/inverter/plants';
import { createSwitches } from '../../dev/switches';
import { TEST_PRICE_TOKEN } from '../../dev/testLogins';
import type { TestStoreOptions } from './createTestStore';
import { createTestStore } from './createTestStore';

export const SYNC_PLANT_ID = PLANTS.noBattery.id;

async function openSyncStore(options: TestStoreOptions) {
  const testStore = await createTestStore(options);
  const { store, services, database, dependencies } = testStore;

  return {
    ...testStore,
    inverter: services.inverter,
    runSync: () => store.dispatch(syncSite(TEST_SITE_ID)),
    getLink: () => selectSiteLink(store.getState(), TEST_SITE_ID),
    getFailure: (stage: SyncStage) =>
      selectSyncFailure(store.getState(), TEST_SITE_ID, stage),
    readTotal: (date: string) => database.readDailyTotal(TEST_SITE_ID, date),
    readReadings: (date: string) => database.readReadings(TEST_SITE_ID, date),
    /** The stored readings, totals and prices by key. */
    readSeries: () =>
      new Map(
        [...services.storage.values].filter(([key]) =>
          /^g\d+\/\w+\//.test(key),
        ),
      ),
    /** Opens a new store on the same device, and ends any injected write failure. */
    async restartApp() {
      dependencies.getPersistor().pause();
      await dependencies.getPersistor().flush();
      services.storage.clearWriteFailures();
      return openSyncStore({ services });
    },
  };
}

/** One linked site without history, installed three days before TEST_DATE. */
export function createSyncStore(
  site: Partial<Site> = {},
  link: Partial<InverterLink> = {},
) {
  return openSyncStore({
    sites: [buildSite({ installDate: '2026-06-12', ...site })],
    links: [buildInverterLink({ plantId: SYNC_PLANT_ID, ...link })],
    actions: [resetSyncProgress({ siteId: TEST_SITE_ID, plantKey: null })],
  });
}

/** Makes the provider mocks answer with plausible data for the current time, and stores a price token. */
export function simulateClouds({
  clock,
  inverter,
  priceProvider,
  credentialStore,
}: TestServices) {
  const switches = createSwitches();
  const cloud = createFakeInverter({ brand: 'solis', clock, switches });
  inverter.fetchCurrent.mockImplementation(cloud.fetchCurrent);
  inverter.fetchHistory.mockImplementation(cloud.fetchHistory);
  inverter.fetchDailyTotals.mockImplementation(cloud.fetchDailyTotals);
  priceProvider.fetchPrices.mockImplementation(
    createFakePriceService(clock, switches).fetchPrices,
  );
  credentialStore.secrets.set(PRICE_TOKEN_KEY, TEST_PRICE_TOKEN);
}

/** Resolves at the next call of `mock`, with the function that resolves that call. */
export function deferNextCall(
  mock: jest.Mock,
): Promise<(response: unknown) => void> {
  return new Promise(resolveCall => {
    mock.mockImplementationOnce(() => new Promise(resolveCall));
  });
}
