import { selectAlertRules } from '@/slices/alertRules';
import { selectSites } from '@/slices/sites';
import { saveAlertRule } from '@/workflows/alerts/saveAlertRule';
import {
  buildDailyTotal,
  buildReading,
  buildSite,
  TEST_SITE_ID,
} from '@test/builders';
import { createSyncStore } from '@test/stores/createSyncStore';

import { editSite } from './editSite';

jest.mock('@/log');

const DATE = '2026-06-01';

it('reprices unmetered days after a change of the assumed self-consumption', async () => {
  const { store, database, readTotal } = await createSyncStore();
  database.upsertDailyTotals(TEST_SITE_ID, [
    buildDailyTotal({
      date: DATE,
      consumptionKwh: null,
      importKwh: null,
      exportKwh: null,
    }),
  ]);

  await store.dispatch(
    editSite(TEST_SITE_ID, { assumedSelfConsumptionPct: 100 }),
  );

  expect(readTotal(DATE).savings).toBe(6);
});

it('moves readings to their date in a new time zone', async () => {
  const { store, database, readReadings } = await createSyncStore();
  const morning = buildReading({ ts: `${DATE}T08:00:00.000Z` });
  const evening = buildReading({ ts: `${DATE}T18:00:00.000Z` });
  database.upsertReadings(TEST_SITE_ID, DATE, [morning, evening]);

  await store.dispatch(
    editSite(TEST_SITE_ID, { timeZone: 'Australia/Sydney' }),
  );

  expect([readReadings(DATE), readReadings('2026-06-02')]).toEqual([
    [morning],
    [evening],
  ]);
});

it('assesses completeness with the daylight of new coordinates', async () => {
  const { store, database, readTotal } = await createSyncStore();
  database.upsertReadings(TEST_SITE_ID, DATE, [
    buildReading({ ts: `${DATE}T11:00:00.000Z` }),
  ]);
  database.upsertDailyTotals(TEST_SITE_ID, [buildDailyTotal({ date: DATE })]);

  await store.dispatch(editSite(TEST_SITE_ID, { lon: -170 }));

  expect(readTotal(DATE).completeness).toBe(0);
});

it('extends backfill to an earlier install date', async () => {
  const { store, runSync, inverter, readTotal } = await createSyncStore();
  inverter.setData({ dailyTotals: [buildDailyTotal({ date: DATE })] });
  await runSync();

  await store.dispatch(editSite(TEST_SITE_ID, { installDate: DATE }));
  await runSync();

  expect(readTotal(DATE).productionKwh).toBe(20);
});

it.each([
  [{ currency: 'SEK' }, null],
  [{ name: 'Barn' }, 0.5],
])(
  'after the change %j, the price threshold is %s',
  async (changes, expected) => {
    const { store } = await createSyncStore();
    store.dispatch(
      saveAlertRule(buildSite(), 'price_spike', { threshold: 0.5 }),
    );

    await store.dispatch(editSite(TEST_SITE_ID, changes));

    expect(selectAlertRules(store.getState())).toMatchObject([
      { threshold: expected },
    ]);
  },
);

it('leaves the site unchanged on a full disk', async () => {
  const { store, services } = await createSyncStore();
  const sites = selectSites(store.getState());
  services.storage.fillDisk();

  await expect(
    store.dispatch(editSite(TEST_SITE_ID, { name: 'Barn' })),
  ).rejects.toThrow('No space');

  expect(selectSites(store.getState())).toEqual(sites);
});
