import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import {
  addDays,
  getMonthRange,
  getYearRange,
  listDates,
  listMonths,
} from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';

import { estimateMonthlyYield } from './estimateMonthlyYield';
import { integratePowerKwh } from './powerCurve';
import { createSiteForecast } from './siteForecast';

const BERLIN = {
  lat: 52.52,
  lon: 13.41,
  timeZone: 'Europe/Berlin',
  capacityKwp: 10,
  tiltDeg: 35,
  azimuthDeg: 180,
};
const SVALBARD = { ...BERLIN, lat: 78.22, lon: 15.63 };
const MIDSUMMER = '2026-06-21';
const BERLIN_SOLAR_NOON_MS = Date.parse('2026-06-21T11:08Z');

function calculateMorningShare(azimuthDeg) {
  const { getDayKwhUntil, getDayKwh } = createSiteForecast({
    ...BERLIN,
    azimuthDeg,
  });
  return getDayKwhUntil(MIDSUMMER, BERLIN_SOLAR_NOON_MS) / getDayKwh(MIDSUMMER);
}

describe('energy of a period', () => {
  const forecast = createSiteForecast(BERLIN);

  it('matches estimateMonthlyYield in a common year', () => {
    const months = listMonths({ from: '2026-01-01', to: '2026-12-31' });

    expect(months.map(forecast.getMonthKwh)).toEqual(
      estimateMonthlyYield(BERLIN).map(kwh => expect.closeTo(kwh, 6)),
    );
  });

  it('returns the kWh of a year', () => {
    expect(forecast.getRangeKwh(getYearRange(2026))).toBeCloseTo(9880, -2);
  });

  it.each(['2026-02', '2028-02', '2028-12'])(
    'sums the days of %s to the month',
    month => {
      const dates = listDates(getMonthRange(month));

      expect(sumBy(dates, forecast.getDayKwh)).toBeCloseTo(
        forecast.getMonthKwh(month),
        6,
      );
    },
  );

  it('adds one day to February in a leap year', () => {
    expect(
      forecast.getMonthKwh('2028-02') / forecast.getMonthKwh('2027-02'),
    ).toBeCloseTo(29 / 28, 6);
  });

  it('rises by over 25% in the course of March', () => {
    expect(
      forecast.getDayKwh('2026-03-31') / forecast.getDayKwh('2026-03-01'),
    ).toBeGreaterThan(1.25);
  });

  it.each([
    { from: '2026-06-21', to: '2026-06-21' },
    { from: '2026-12-29', to: '2027-01-04' },
    { from: '2016-06-22', to: '2026-06-21' },
  ])('sums the days from $from to $to', dateRange => {
    expect(forecast.getRangeKwh(dateRange)).toBeCloseTo(
      sumBy(listDates(dateRange), forecast.getDayKwh),
      6,
    );
  });

  it('returns 0 for a reversed range', () => {
    expect(forecast.getRangeKwh({ from: '2026-06-21', to: '2026-01-01' })).toBe(
      0,
    );
  });

  it('returns 0 for a day of polar night', () => {
    expect(createSiteForecast(SVALBARD).getDayKwh('2026-12-21')).toBe(0);
  });
});

describe('getPowerCurve', () => {
  it.each([BERLIN, SVALBARD])(
    'integrates to the day at latitude $lat',
    site => {
      const { getPowerCurve, getDayKwh } = createSiteForecast(site);

      expect(integratePowerKwh(getPowerCurve(MIDSUMMER))).toBeCloseTo(
        getDayKwh(MIDSUMMER),
        6,
      );
    },
  );

  it('is empty in polar night', () => {
    expect(createSiteForecast(SVALBARD).getPowerCurve('2026-12-21')).toEqual(
      [],
    );
  });

  it('lies on the local date at UTC+14', () => {
    const timeZone = 'Pacific/Kiritimati';
    const forecast = createSiteForecast({
      ...BERLIN,
      lat: 1.87,
      lon: -157.43,
      timeZone,
    });

    const dates = forecast
      .getPowerCurve(MIDSUMMER)
      .map(point => getLocalDate(point.timeMs, timeZone));

    expect(new Set(dates)).toEqual(new Set([MIDSUMMER]));
  });

  it('stays between 0 and 120% of the rated power for any site and date', () => {
    const arbitrarySystem = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lon: fc.integer({ min: -180, max: 180 }),
      tiltDeg: fc.integer({ min: 0, max: 90 }),
      azimuthDeg: fc.integer({ min: 0, max: 359 }),
    });

    fc.assert(
      fc.property(arbitrarySystem, fc.nat(365), (system, dayIndex) => {
        const forecast = createSiteForecast({ ...BERLIN, ...system });

        const powersW = forecast
          .getPowerCurve(addDays('2028-01-01', dayIndex))
          .map(point => point.powerW);

        expect(Math.min(...powersW)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...powersW)).toBeLessThanOrEqual(12_000);
      }),
      { seed: 1 },
    );
  });
});

describe('getDayKwhUntil', () => {
  const forecast = createSiteForecast(BERLIN);

  it('returns 0 before sunrise', () => {
    expect(
      forecast.getDayKwhUntil(MIDSUMMER, Date.parse('2026-06-21T02:00Z')),
    ).toBe(0);
  });

  it('returns the whole day after sunset', () => {
    expect(
      forecast.getDayKwhUntil(MIDSUMMER, Date.parse('2026-06-21T20:00Z')),
    ).toBeCloseTo(41.5, 0);
  });

  it('reaches half of the day at solar noon when facing south', () => {
    expect(calculateMorningShare(180)).toBeCloseTo(0.5, 2);
  });

  it('exceeds 60% of the day at solar noon when facing east', () => {
    expect(calculateMorningShare(90)).toBeGreaterThan(0.6);
  });
});
