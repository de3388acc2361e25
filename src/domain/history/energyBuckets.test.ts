import { NO_ENERGY } from '@/domain/energy/energyTotals';
import { getDaySpan } from '@/domain/time/localTime';
import {
  buildDailyTotal,
  buildReading,
  buildSite,
  TEST_DATE,
} from '@test/builders';
import { buildReadings } from '@test/timeSeries';

import {
  listDayBuckets,
  listHourBuckets,
  listMonthBuckets,
} from './energyBuckets';

const SITE = buildSite();
const BOUNDS = { installDate: SITE.installDate, today: TEST_DATE };

describe('listHourBuckets', () => {
  /** The only reading is at 13:00 local time. */
  function listMissingHours(isInProgress: boolean) {
    const day = { date: TEST_DATE, readings: [buildReading()], isInProgress };
    return listHourBuckets(day, SITE).flatMap(({ isMissing }, hour) =>
      isMissing ? hour : [],
    );
  }

  it.each([
    ['2026-03-29', 23],
    ['2026-06-14', 24],
    ['2025-10-26', 25],
  ])('divides the readings of %s into %i full hours', (date, hourCount) => {
    const readings = buildReadings(getDaySpan(date, SITE.timeZone));

    const buckets = listHourBuckets(
      { date, readings, isInProgress: false },
      SITE,
    );

    expect(buckets.map(({ energy }) => energy?.productionKwh)).toEqual(
      Array(hourCount).fill(6),
    );
  });

  it('marks only daylight hours without readings as missing', () => {
    expect(listMissingHours(false)).toEqual([
      6, 7, 8, 9, 10, 11, 12, 14, 15, 16, 17, 18, 19, 20,
    ]);
  });

  it("does not mark the hours after today's last reading as missing", () => {
    expect(listMissingHours(true)).toEqual([6, 7, 8, 9, 10, 11, 12]);
  });
});

describe('listDayBuckets', () => {
  const date = '2026-06-14';
  const dateRange = { from: date, to: date };

  it('leaves a date without a daily total blank', () => {
    expect(listDayBuckets(dateRange, [], BOUNDS)).toEqual([
      { date, energy: null, isMissing: false },
    ]);
  });

  it('keeps the recorded energy of a missing day', () => {
    const total = buildDailyTotal({ date, productionKwh: 9, missing: true });

    expect(listDayBuckets(dateRange, [total], BOUNDS)).toMatchObject([
      { energy: { productionKwh: 9 }, isMissing: true },
    ]);
  });

  it('does not report the zeros of a missing day as energy', () => {
    const total = buildDailyTotal({ date, ...NO_ENERGY, missing: true });

    expect(listDayBuckets(dateRange, [total], BOUNDS)).toEqual([
      { date, energy: null, isMissing: true },
    ]);
  });
});

describe('listMonthBuckets', () => {
  it('marks a month as missing only when all of its stored days are', () => {
    const totals = [
      buildDailyTotal({ date: '2026-01-05', missing: true }),
      buildDailyTotal({ date: '2026-02-05', missing: true }),
      buildDailyTotal({ date: '2026-02-06' }),
    ];

    const buckets = listMonthBuckets(
      { from: '2026-01-01', to: '2026-03-31' },
      totals,
      BOUNDS,
    );

    expect(buckets.map(bucket => bucket.isMissing)).toEqual([
      true,
      false,
      false,
    ]);
  });
});
