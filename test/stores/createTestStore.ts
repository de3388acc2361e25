import type { UnknownAction } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit';

import { getReadingDate } from '@/domain/energy/readingTime';
import type {
  DailyTotal,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';
import type { InverterLink } from '@/domain/entities/inverterLink';
import type { PricePoint } from '@/domain/entities/pricePoint';
import type { Settings } from '@/domain/entities/settings';
import type { Site } from '@/domain/entities/site';
import { addDays } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import type { Services } from '@/services';
import { setLink } from '@/slices/links';
import { setLiveReading } from '@/slices/liveReadings';
import { updateSettings } from '@/slices/settings';
import { addSite, setActiveSite } from '@/slices/sites';
import { markDatesLoaded } from '@/slices/syncProgress';
import type { AppThunk } from '@/store';
import { createStore } from '@/store';
import { startApp } from '@/workflows/startApp';
import { flushState } from '@/workflows/storage/flushState';
import type { TestServices } from '@test/fakes/createTestServices';
import { createTestServices } from '@test/fakes/createTestServices';

import { TEST_LOGINS } from '../../dev/testLogins';

/** The first site is the active one, and owns the live reading and the series. */
interface Seed {
  sites?: Site[];
  links?: InverterLink[];
  liveReading?: LiveReading;
  readings?: Reading[];
  dailyTotals?: DailyTotal[];
  prices?: PricePoint[];
  settings?: Partial<Settings>;
  /** Dispatched last, to seed any other slice. */
  actions?: UnknownAction[];
}

export interface TestStoreOptions extends Seed {
  /** Pass the services of an earlier store to simulate a restart. */
  services?: TestServices;
  /** For example a real client that calls a loopback server. */
  serviceOverrides?: Partial<Services>;
}

function seedActiveSite(
  site: Site,
  { liveReading, readings = [], dailyTotals = [] }: Seed,
): AppThunk {
  return (dispatch, _getState, { database }) => {
    dispatch(setActiveSite(site.id));
    if (liveReading)
      dispatch(setLiveReading({ siteId: site.id, reading: liveReading }));

    database.upsertDailyTotals(site.id, dailyTotals);
    const readingsByDate = groupBy(readings, reading =>
      getReadingDate(reading, site.timeZone),
    );
    for (const [date, dayReadings] of Object.entries(readingsByDate)) {
      database.upsertReadings(site.id, date, dayReadings);
    }
  };
}

/** Keeps a sync from backfilling. Undo it with `resetSyncProgress` in `actions`. */
function markHistoryLoaded(site: Site): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const yesterday = addDays(
      getLocalDate(clock.getNowMs(), site.timeZone),
      -1,
    );
    if (yesterday < site.installDate) return;

    const dateRange = { from: site.installDate, to: yesterday };
    dispatch(markDatesLoaded({ siteId: site.id, series: 'totals', dateRange }));
    dispatch(
      markDatesLoaded({ siteId: site.id, series: 'readings', dateRange }),
    );
  };
}

function seedStore(seed: Seed): AppThunk<Promise<void>> {
  const { sites = [], links = [], prices = [], settings, actions = [] } = seed;

  return async (dispatch, _getState, { credentialStore, database }) => {
    for (const site of sites) {
      dispatch(addSite(site));
      if (links.some(link => link.siteId === site.id))
        dispatch(markHistoryLoaded(site));
    }
    for (const link of links) {
      await credentialStore.writeSecret(
        link.credentialRef,
        JSON.stringify(TEST_LOGINS[link.brand]),
      );
      dispatch(setLink(link));
    }
    if (sites[0]) dispatch(seedActiveSite(sites[0], seed));
    for (const [zone, points] of Object.entries(
      groupBy(prices, point => point.zone),
    )) {
      database.upsertPrices(zone, points);
    }
    if (settings) dispatch(updateSettings(settings));
    for (const action of actions) dispatch(action);
    await dispatch(flushState());
  };
}

/** Returns a started store. The seed is skipped when the storage does not open. */
export async function createTestStore({
  services = createTestServices(),
  serviceOverrides,
  ...seed
}: TestStoreOptions = {}) {
  const { store, dependencies } = createStore({
    ...services,
    ...serviceOverrides,
  });

  // The inverter reports the seeded values, so a sync does not replace them.
  const { liveReading, readings, dailyTotals } = seed;
  if (liveReading) services.inverter.setData({ liveReading });
  if (readings) services.inverter.setData({ readings });
  if (dailyTotals) services.inverter.setData({ dailyTotals });

  const status = await store.dispatch(startApp());
  if (status === 'ready') await store.dispatch(seedStore(seed));

  return { store, dependencies, services, database: dependencies.database };
}
