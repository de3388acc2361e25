import { chunk, sum, sumBy } from 'es-toolkit';

import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { estimateMonthlySavings } from '@/domain/insights/expectedSavings';
import { simulateUpgrade } from '@/domain/simulator/simulateUpgrade';
import { addDays, listDates } from '@/domain/time/isoDate';
import { loadBaseline } from '@/views/simulator/loadBaseline';

import { buildScenario } from '../builders';
import { loadHousehold } from './households';

const BATTERY_SIZES_KWH = [5, 10, 15];

/** min(batteryKwh × 0.9 × 365, yearly export), by battery size. */
const BEST_CASE_KWH = {
  konstanz: { 5: 1642.5, 10: 3285, 15: 4927.5 },
  newcastle: { 5: 1642.5, 10: 3285, 15: 4814.6 },
};

/** Charges from each interval's export and discharges into its import. */
function replayBatteryKwh(readings, batteryKwh) {
  let storedWh = 0;
  let shiftedWh = 0;

  for (const { importWh, exportWh } of readings) {
    storedWh = Math.min(storedWh + exportWh, batteryKwh * 1000);
    const deliveredWh = Math.min(importWh, 0.9 * storedWh);
    storedWh -= deliveredWh / 0.9;
    shiftedWh += deliveredWh;
  }
  return shiftedWh / 1000;
}

describe.each(['konstanz', 'newcastle'])('%s', name => {
  let site, totals, readings, baseline;

  beforeAll(async () => {
    const household = await loadHousehold(name);
    const { database, dateRange } = household;
    site = household.site;
    totals = database.readDailyTotals(site.id, dateRange);
    readings = listDates(dateRange).flatMap(date =>
      database.readReadings(site.id, date),
    );
    baseline = loadBaseline(database, site, addDays(dateRange.to, 1));
  }, 120_000);

  function simulateShiftedKwh(method, batteryKwh) {
    const { batterySavings } = simulateUpgrade(
      baseline,
      buildScenario({ batteryKwh }),
    )[method];
    return batterySavings / (site.fixedTariff - site.feedInTariff);
  }

  it.each(BATTERY_SIZES_KWH)(
    'estimates %d kWh from history within 10 percent of the interval replay',
    batteryKwh => {
      const ratio =
        simulateShiftedKwh('history', batteryKwh) /
        replayBatteryKwh(readings, batteryKwh);

      expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
    },
  );

  it.each(BATTERY_SIZES_KWH)(
    'applies the best-case formula to %d kWh',
    batteryKwh => {
      expect(simulateShiftedKwh('bestCase', batteryKwh)).toBeCloseTo(
        BEST_CASE_KWH[name][batteryKwh],
        1,
      );
    },
  );

  it.each([0, 1, 2, 3])(
    "projects the year's savings from quarter index %d within 20 percent",
    quarterIndex => {
      const days = chunk(totals, 92)[quarterIndex].filter(day => !day.missing);

      const ratio =
        sum(estimateMonthlySavings(site, days, createSiteForecast(site))) /
        sumBy(totals, day => day.savings);

      expect(Math.abs(ratio - 1)).toBeLessThan(0.2);
    },
  );
});
