import { toWholesalePrice } from '@/domain/tariff/importPrices';
import { buildDailyTotal, buildPricePoint, buildReading } from '@test/builders';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { createDatabase } from './createDatabase';

jest.mock('@/log');

const SITE_ID = 'site-1';
const ZONE = '10Y1001A1001A82H';
const DATE = '2026-06-15';

async function openDatabase() {
  const storage = createFakeStorage();
  await storage.openStorage();
  return { storage, database: createDatabase(storage) };
}

describe('readings', () => {
  it('returns readings in ascending order with their null values', async () => {
    const { database } = await openDatabase();
    const early = buildReading({
      ts: '2026-06-15T08:00:00.000Z',
      importWh: null,
    });
    const late = buildReading({
      ts: '2026-06-15T09:35:00.000Z',
      source: 'live',
    });

    database.upsertReadings(SITE_ID, DATE, [late, early]);

    expect(database.readReadings(SITE_ID, DATE)).toEqual([early, late]);
  });

  it('replaces the reading with the same timestamp', async () => {
    const { database } = await openDatabase();
    database.upsertReadings(SITE_ID, DATE, [buildReading({ powerW: 100 })]);

    database.upsertReadings(SITE_ID, DATE, [buildReading({ powerW: 200 })]);

    expect(database.readReadings(SITE_ID, DATE)).toMatchObject([
      { powerW: 200 },
    ]);
  });

  it('does not write an unchanged day again', async () => {
    const { database, storage } = await openDatabase();
    database.upsertReadings(SITE_ID, DATE, [buildReading()]);

    database.upsertReadings(SITE_ID, DATE, [buildReading()]);

    expect(storage.getWriteCount()).toBe(1);
  });

  it.each([NaN, -1, Infinity])('refuses to store %d Wh', async productionWh => {
    const { database } = await openDatabase();

    expect(() =>
      database.upsertReadings(SITE_ID, DATE, [buildReading({ productionWh })]),
    ).toThrow();
  });

  it('reads a corrupt day as empty', async () => {
    const { database, storage } = await openDatabase();
    storage.writeValue(`readings/${SITE_ID}/${DATE}`, '{"start":');

    expect(database.readReadings(SITE_ID, DATE)).toEqual([]);
  });
});

describe('totals', () => {
  const totals = [
    '2025-12-30',
    '2025-12-31',
    '2026-01-01',
    '2026-01-02',
    '2026-02-01',
  ].map(date => buildDailyTotal({ date, savings: 2 }));

  it('returns only the days in the range', async () => {
    const { database } = await openDatabase();
    database.upsertDailyTotals(SITE_ID, totals);

    const days = database.readDailyTotals(SITE_ID, {
      from: '2025-12-31',
      to: '2026-01-01',
    });

    expect(days).toEqual(totals.slice(1, 3));
  });

  it('sums each month over the days in the range', async () => {
    const { database } = await openDatabase();
    database.upsertDailyTotals(SITE_ID, totals);

    const months = database.readMonthlyTotals(SITE_ID, {
      from: '2025-12-31',
      to: '2026-02-28',
    });

    expect(months.map(({ savings }) => savings)).toEqual([2, 4, 2]);
  });

  it('keeps every month when the monthly sums of a year are corrupt', async () => {
    const { database, storage } = await openDatabase();
    database.upsertDailyTotals(SITE_ID, totals);
    storage.writeValue(`monthlyTotals/${SITE_ID}/2026`, '[{"month":');
    database.upsertDailyTotals(SITE_ID, totals.slice(-1));

    const months = database.readMonthlyTotals(SITE_ID, {
      from: '2026-01-01',
      to: '2026-02-28',
    });

    expect(months.map(({ savings }) => savings)).toEqual([4, 2]);
  });

  it('finds the first date that has a total', async () => {
    const { database } = await openDatabase();
    database.upsertDailyTotals(SITE_ID, totals);

    expect(
      database.findFirstDate(SITE_ID, { from: '2020-01-01', to: DATE }),
    ).toBe('2025-12-30');
  });
});

describe('prices', () => {
  const hour = buildPricePoint({
    start: '2026-06-15T10:00:00.000Z',
    end: '2026-06-15T11:00:00.000Z',
  });
  const span = {
    startMs: Date.parse('2026-06-14T22:00:00Z'),
    endMs: Date.parse('2026-06-15T22:00:00Z'),
  };

  it('reads a span that covers two UTC dates', async () => {
    const { database } = await openDatabase();
    const evening = buildPricePoint({
      start: '2026-06-14T22:00:00.000Z',
      end: '2026-06-14T22:15:00.000Z',
    });
    database.upsertPrices(ZONE, [evening, hour]);

    expect(database.readPrices(ZONE, span)).toEqual(
      [evening, hour].map(toWholesalePrice),
    );
  });

  it('replaces an overlapping price of another resolution', async () => {
    const { database } = await openDatabase();
    database.upsertPrices(ZONE, [
      buildPricePoint({
        start: '2026-06-15T10:15:00.000Z',
        end: '2026-06-15T10:30:00.000Z',
      }),
    ]);

    database.upsertPrices(ZONE, [hour]);

    expect(database.readPrices(ZONE, span)).toEqual([toWholesalePrice(hour)]);
  });
});

describe('memoizeQuery', () => {
  it('runs again after a key that the query read is written', async () => {
    const { database } = await openDatabase();
    const getReadings = database.memoizeQuery(reader =>
      reader.readReadings(SITE_ID, DATE),
    );
    getReadings();

    database.upsertReadings(SITE_ID, DATE, [buildReading()]);

    expect(getReadings()).toHaveLength(1);
  });

  it('keeps its result when another key is written', async () => {
    const { database } = await openDatabase();
    const getReadings = database.memoizeQuery(reader =>
      reader.readReadings(SITE_ID, DATE),
    );
    const firstResult = getReadings();

    database.upsertReadings('site-2', DATE, [buildReading()]);

    expect(getReadings()).toBe(firstResult);
  });
});
