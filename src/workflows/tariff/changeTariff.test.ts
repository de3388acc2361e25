import { getTariffOnDate } from '@/domain/tariff/tariffHistory';
import { selectRecalculationProgress } from '@/slices/syncActivity';
import {
  buildDailyTotal,
  buildSite,
  TEST_DATE,
  TEST_PRICE_ZONE,
  TEST_SITE_ID,
} from '@test/builders';
import { createSyncStore, simulateClouds } from '@test/stores/createSyncStore';

import { changeTariff, changeTariffLastDate } from './changeTariff';

jest.mock('@/log');

const DATES = ['2026-04-30', '2026-05-01', '2026-05-02'];

/** Each of DATES has 12 kWh of self-supply and savings of 4.24. */
async function createStoreWithTotals() {
  const app = await createSyncStore();
  app.database.upsertDailyTotals(
    TEST_SITE_ID,
    DATES.map(date => buildDailyTotal({ date })),
  );
  return app;
}

function applyChanges({ store }, changes, fromDate = null) {
  const tariff = getTariffOnDate(buildSite(changes), TEST_DATE);
  return store.dispatch(
    changeTariff({ siteId: TEST_SITE_ID, tariff, fromDate }),
  );
}

function listSavings({ readTotal }) {
  return DATES.map(date => readTotal(date).savings);
}

it('reprices all history', async () => {
  const app = await createStoreWithTotals();

  await applyChanges(app, { fixedTariff: 0.5 });

  expect(listSavings(app)).toEqual([6.64, 6.64, 6.64]);
});

it('keeps the savings before the start date', async () => {
  const app = await createStoreWithTotals();

  await applyChanges(app, { fixedTariff: 0.5 }, '2026-05-02');

  expect(listSavings(app)).toEqual([4.24, 4.24, 6.64]);
});

it.each([
  ['2026-04-29', [6.64, 6.64, 6.64]],
  ['2026-05-02', [4.24, 4.24, 4.24]],
])(
  'reprices the days after moving a last date from 1 May to %s',
  async (lastDate, expected) => {
    const app = await createStoreWithTotals();
    await applyChanges(app, { fixedTariff: 0.5 }, '2026-05-02');

    await app.store.dispatch(
      changeTariffLastDate({ siteId: TEST_SITE_ID, index: 0, lastDate }),
    );

    expect(listSavings(app)).toEqual(expected);
  },
);

it('reports its progress by month', async () => {
  const app = await createStoreWithTotals();
  const values = new Set();
  app.store.subscribe(() =>
    values.add(selectRecalculationProgress(app.store.getState(), TEST_SITE_ID)),
  );

  await applyChanges(app, { fixedTariff: 0.5 });

  expect([...values]).toEqual([null, 0.5, 1]);
});

it('applies both of two overlapping changes', async () => {
  const app = await createStoreWithTotals();
  const firstWrite = new Promise(resolve =>
    app.database.subscribeToChanges(resolve),
  );
  const firstChange = applyChanges(app, { fixedTariff: 0.5 });
  await firstWrite;

  await Promise.all([
    firstChange,
    applyChanges(app, { fixedTariff: 1 }, '2026-05-02'),
  ]);

  expect(listSavings(app)).toEqual([6.64, 6.64, 12.64]);
});

it('resumes after a kill, also without a network', async () => {
  const app = await createStoreWithTotals();
  app.services.network.setIsOnline(false);
  app.database.subscribeToChanges(() => app.services.storage.failWritesFrom(1));
  await applyChanges(app, { fixedTariff: 0.5 });
  expect(listSavings(app)).toEqual([6.64, 4.24, 4.24]);

  const restarted = await app.restartApp();
  await restarted.runSync();

  expect(listSavings(restarted)).toEqual([6.64, 6.64, 6.64]);
});

it('values stored readings at the prices of a new zone', async () => {
  const app = await createSyncStore();
  simulateClouds(app.services);
  await app.runSync();

  await applyChanges(app, { priceZone: TEST_PRICE_ZONE }, '2026-06-14');
  await app.runSync();

  expect(
    ['2026-06-13', '2026-06-14'].map(date => app.readTotal(date).priceBasis),
  ).toEqual(['fixed', 'market']);
});
