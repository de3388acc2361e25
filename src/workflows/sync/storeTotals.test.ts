import {
  buildEnergyTotals,
  buildLiveReading,
  buildReading,
  TEST_DATE,
  TEST_PRICE_ZONE,
} from '@test/builders';
import { createSyncStore, simulateClouds } from '@test/stores/createSyncStore';
import { ZERO_ENERGY } from '@test/timeSeries';

jest.mock('@/log');

const NEXT_NOON = '2026-06-16T10:00:00.000Z';

function buildProviderTotal(date, productionKwh) {
  return { ...buildEnergyTotals({ productionKwh }), date };
}

/** The first sync has stored 20 kWh for TEST_DATE. */
async function createSyncedStore(site) {
  const app = await createSyncStore(site);
  await app.runSync();

  function syncAtTime(ts, todayTotals = ZERO_ENERGY) {
    app.services.clock.setNow(ts);
    app.inverter.setData({
      liveReading: buildLiveReading({ ts, todayTotals }),
    });
    return app.runSync();
  }
  return { ...app, syncAtTime };
}

it("replaces a finished day with the provider's total", async () => {
  const { syncAtTime, inverter, readTotal } = await createSyncedStore();
  inverter.setData({ dailyTotals: [buildProviderTotal(TEST_DATE, 41.5)] });

  await syncAtTime(NEXT_NOON);

  expect(readTotal(TEST_DATE).productionKwh).toBe(41.5);
});

it.each([
  ['the last counters', 12_000, 20],
  ['the readings', 45_000, 45],
])(
  "uses %s where they are larger and the provider's row is all zeros",
  async (_title, productionWh, expectedKwh) => {
    const { syncAtTime, inverter, readTotal } = await createSyncedStore();
    inverter.setData({
      dailyTotals: [{ ...ZERO_ENERGY, date: TEST_DATE }],
      readings: [buildReading({ productionWh })],
    });

    await syncAtTime(NEXT_NOON);

    expect(readTotal(TEST_DATE).productionKwh).toBe(expectedKwh);
  },
);

it('marks a day without a total and readings as missing', async () => {
  const { readTotal } = await createSyncedStore();

  expect(readTotal('2026-06-13')).toMatchObject({
    completeness: 0,
    missing: true,
  });
});

it('loads a missing day that the provider supplies later', async () => {
  const { syncAtTime, inverter, readTotal } = await createSyncedStore();
  inverter.setData({ dailyTotals: [buildProviderTotal('2026-06-13', 33)] });

  await syncAtTime(NEXT_NOON);

  expect(readTotal('2026-06-13').productionKwh).toBe(33);
});

it("replaces the last counters when the provider's total appears a day late", async () => {
  const { syncAtTime, inverter, readTotal } = await createSyncedStore();
  await syncAtTime(NEXT_NOON);
  inverter.setData({ dailyTotals: [buildProviderTotal(TEST_DATE, 41.5)] });

  await syncAtTime('2026-06-17T10:00:00.000Z');

  expect(readTotal(TEST_DATE).productionKwh).toBe(41.5);
});

it('loads the days since the last sync', async () => {
  const { syncAtTime, inverter, readTotal, readReadings } =
    await createSyncedStore();
  inverter.setData({
    dailyTotals: [buildProviderTotal('2026-06-18', 33)],
    readings: [buildReading({ ts: '2026-06-18T10:00:00.000Z' })],
  });

  await syncAtTime('2026-06-25T10:00:00.000Z');

  expect(readTotal('2026-06-18').productionKwh).toBe(33);
  expect(readReadings('2026-06-18')).toHaveLength(1);
});

it('keeps the total when the counters reset an hour early', async () => {
  const { syncAtTime, readTotal } = await createSyncedStore();

  await syncAtTime('2026-06-15T21:05:00.000Z');

  expect(readTotal(TEST_DATE).productionKwh).toBe(20);
});

it("does not count yesterday's total again at dawn", async () => {
  const { syncAtTime, inverter, readTotal } = await createSyncedStore();
  inverter.setData({ dailyTotals: [buildProviderTotal(TEST_DATE, 41.5)] });

  await syncAtTime('2026-06-16T03:20:00.000Z', {
    ...ZERO_ENERGY,
    productionKwh: 41.5,
  });

  expect(readTotal('2026-06-16').productionKwh).toBe(0);
});

it("marks the days after the inverter's last report as missing", async () => {
  const { runSync, services, readTotal } = await createSyncedStore();
  services.clock.setNow('2026-06-18T10:00:00.000Z');

  await runSync();

  expect(readTotal('2026-06-17').missing).toBe(true);
});

it('loads a day that a forward clock jump had marked as missing', async () => {
  const { runSync, syncAtTime, services, inverter, readTotal } =
    await createSyncedStore();
  services.clock.setNow('2026-08-01T10:00:00.000Z');
  await runSync();
  inverter.setData({ dailyTotals: [buildProviderTotal('2026-06-16', 33)] });

  await syncAtTime('2026-06-17T10:00:00.000Z');

  expect(readTotal('2026-06-16')).toMatchObject({
    productionKwh: 33,
    missing: false,
  });
});

it('keeps a final total after the clock is set back', async () => {
  const { runSync, syncAtTime, services, inverter, readTotal } =
    await createSyncedStore();
  inverter.setData({
    dailyTotals: [buildProviderTotal(TEST_DATE, 10)],
    readings: [buildReading({ productionWh: 45_000 })],
  });
  await syncAtTime(NEXT_NOON);
  inverter.setData({
    liveReading: buildLiveReading({ ts: '2026-06-16T11:00:00.000Z' }),
  });
  services.clock.setNow('2020-01-01T00:00:00.000Z');

  await runSync();

  expect(readTotal(TEST_DATE).productionKwh).toBe(10);
});

it('restores a final total that a stale live reading replaced', async () => {
  const { runSync, syncAtTime, inverter, readTotal } =
    await createSyncedStore();
  inverter.setData({ dailyTotals: [buildProviderTotal(TEST_DATE, 41.5)] });
  await syncAtTime(NEXT_NOON);
  inverter.fetchCurrent.mockResolvedValueOnce(buildLiveReading());
  await runSync();

  await runSync();

  expect(readTotal(TEST_DATE).productionKwh).toBe(41.5);
});

it('reloads a corrupt month of totals on the next day', async () => {
  const { syncAtTime, services, inverter, readTotal } = await createSyncedStore(
    { installDate: '2026-05-30' },
  );
  services.storage.values.set('g1/dailyTotals/site-1/2026-05', '[["2026-');
  inverter.setData({ dailyTotals: [buildProviderTotal('2026-05-31', 33)] });

  await syncAtTime(NEXT_NOON);

  expect(readTotal('2026-05-31').productionKwh).toBe(33);
});

it("reloads today's corrupt readings", async () => {
  const { syncAtTime, services, inverter, readReadings } =
    await createSyncedStore();
  services.storage.values.set(`g1/readings/site-1/${TEST_DATE}`, '{"start":');
  inverter.setData({ readings: [buildReading()] });

  await syncAtTime('2026-06-15T12:00:00.000Z');

  expect(readReadings(TEST_DATE)).toHaveLength(1);
});

it.each([
  ['2026-03-29', '2026-03-30T10:00:00.000Z', 276],
  ['2026-10-25', '2026-10-26T10:00:00.000Z', 300],
])(
  'stores and prices every interval of the daylight saving change on %s',
  async (date, now, expectedCount) => {
    const { runSync, services, readTotal, readReadings } =
      await createSyncStore({ installDate: date, priceZone: TEST_PRICE_ZONE });
    simulateClouds(services);
    services.clock.setNow(now);

    await runSync();

    expect(readReadings(date)).toHaveLength(expectedCount);
    expect(readTotal(date)).toMatchObject({
      completeness: 1,
      priceBasis: 'market',
    });
  },
);
