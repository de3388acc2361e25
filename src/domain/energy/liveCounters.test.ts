import { buildEnergyTotals, buildLiveReading, buildSite } from '@test/builders';

import { NO_ENERGY } from './energyTotals';
import { resolveLiveCounters } from './liveCounters';

const DAWN = '2026-06-15T03:20:00.000Z';
const NOON = '2026-06-15T10:00:00.000Z';
const LATE_EVENING = '2026-06-15T21:10:00.000Z';
const FULL_DAY = buildEnergyTotals();
const SMALL_ENERGY = {
  productionKwh: 0,
  consumptionKwh: 0.2,
  importKwh: 0.2,
  exportKwh: 0,
};

function resolveCounters(ts, todayTotals, knownEnergy) {
  return resolveLiveCounters(
    buildLiveReading({ ts, todayTotals }),
    {
      readingSum: NO_ENERGY,
      storedTotal: NO_ENERGY,
      previousDayTotal: NO_ENERGY,
      ...knownEnergy,
    },
    buildSite(),
  );
}

it("uses the readings when the counters still show yesterday's total", () => {
  expect(
    resolveCounters(DAWN, FULL_DAY, {
      previousDayTotal: FULL_DAY,
      readingSum: SMALL_ENERGY,
    }),
  ).toEqual(SMALL_ENERGY);
});

it('keeps a carried-over day metered before its first reading', () => {
  expect(
    resolveCounters(DAWN, FULL_DAY, { previousDayTotal: FULL_DAY }),
  ).toEqual({
    productionKwh: 0,
    consumptionKwh: 0,
    importKwh: 0,
    exportKwh: 0,
  });
});

it("accepts counters that reach yesterday's total by noon", () => {
  expect(
    resolveCounters(NOON, FULL_DAY, { previousDayTotal: FULL_DAY }),
  ).toEqual(FULL_DAY);
});

it('lets the counters correct a stored carry-over', () => {
  expect(
    resolveCounters(NOON, SMALL_ENERGY, { storedTotal: FULL_DAY }),
  ).toEqual(SMALL_ENERGY);
});

it('keeps the stored total when the counters reset before midnight', () => {
  expect(
    resolveCounters(LATE_EVENING, SMALL_ENERGY, { storedTotal: FULL_DAY }),
  ).toEqual(FULL_DAY);
});

it('keeps the stored total when only the production counter resets', () => {
  expect(
    resolveCounters(
      LATE_EVENING,
      { ...FULL_DAY, productionKwh: 0 },
      { storedTotal: FULL_DAY },
    ),
  ).toEqual(FULL_DAY);
});

it('uses the readings when the counters drop during the day', () => {
  expect(resolveCounters(NOON, SMALL_ENERGY, { readingSum: FULL_DAY })).toEqual(
    FULL_DAY,
  );
});

it('accepts a small downward correction', () => {
  const corrected = { ...FULL_DAY, productionKwh: 19.8 };

  expect(
    resolveCounters(LATE_EVENING, corrected, { storedTotal: FULL_DAY }),
  ).toEqual(corrected);
});

it("ignores yesterday's total at noon when the inverter has not started", () => {
  const energy = resolveLiveCounters(
    buildLiveReading({ ts: NOON, powerW: 0, todayTotals: FULL_DAY }),
    {
      readingSum: NO_ENERGY,
      storedTotal: NO_ENERGY,
      previousDayTotal: FULL_DAY,
    },
    buildSite(),
  );

  expect(energy.productionKwh).toBe(0);
});
