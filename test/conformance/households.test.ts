import { mapValues, maxBy } from 'es-toolkit';

import { sumReadings } from '@/domain/energy/energyTotals';
import { sumDailyTotals } from '@/domain/energy/periodTotals';

import { loadHousehold } from './households';

describe.each([
  {
    name: 'konstanz',
    sums: {
      productionKwh: 10888.115,
      consumptionKwh: 6175.366,
      importKwh: 3886.845,
      exportKwh: 8645.535,
    },
    // The sample's 36.3% uses production − export, without its 45.941 kWh of clamped consumption.
    ratios: { selfConsumptionPct: 20.6, selfSufficiencyPct: 37.1 },
    bestDay: { date: '2016-05-05', productionKwh: 67.959 },
    // 21 December has 68 of 96 rows, but its gap covers most of the daylight.
    missingDates: ['2016-04-23', '2016-04-24', '2016-10-21', '2016-12-21'],
    shortDate: '2016-03-27',
  },
  {
    name: 'newcastle',
    sums: {
      productionKwh: 7112.871,
      consumptionKwh: 9928.783,
      importKwh: 7630.488,
      exportKwh: 4814.576,
    },
    ratios: { selfConsumptionPct: 32.3, selfSufficiencyPct: 23.1 },
    bestDay: { date: '2012-12-13', productionKwh: 32.04 },
    missingDates: [],
    shortDate: '2012-10-07',
  },
])('$name', ({ name, sums, ratios, bestDay, missingDates, shortDate }) => {
  let totals;
  let readReadings;

  beforeAll(async () => {
    const { database, site, dateRange } = await loadHousehold(name);
    totals = database.readDailyTotals(site.id, dateRange);
    readReadings = date => database.readReadings(site.id, date);
  }, 60_000);

  it('gives the yearly sums from the daily totals', () => {
    expect(sumDailyTotals(totals)).toMatchObject(
      mapValues(sums, kwh => expect.closeTo(kwh, 3)),
    );
  });

  it('gives the yearly sums from the stored readings within 0.5 kWh', () => {
    const readings = totals.flatMap(({ date }) => readReadings(date));

    expect(sumReadings(readings)).toEqual(
      mapValues(sums, kwh => expect.closeTo(kwh, 0)),
    );
  });

  it('gives both ratios', () => {
    expect(sumDailyTotals(totals)).toMatchObject(
      mapValues(ratios, percent => expect.closeTo(percent, 1)),
    );
  });

  it('gives the yearly savings to the cent', () => {
    const expected =
      (sums.consumptionKwh - sums.importKwh) * 0.3 + sums.exportKwh * 0.08;

    expect(sumDailyTotals(totals).savings).toBeCloseTo(expected, 2);
  });

  it('finds the best day', () => {
    expect(maxBy(totals, total => total.productionKwh)).toMatchObject(bestDay);
  });

  it('marks the missing days', () => {
    expect(
      totals.filter(total => total.missing).map(total => total.date),
    ).toEqual(missingDates);
  });

  it('stores 276 readings on the 23-hour day', () => {
    expect(readReadings(shortDate)).toHaveLength(276);
  });
});
