import { uniq } from 'es-toolkit/array/uniq';

import type { Database, DatabaseQuery } from '@/database/createDatabase';
import { encodeDailyTotal } from '@/database/dailyTotalRow';
import type { IsoDate, IsoMonth } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { listUsedPriceZones } from '@/domain/tariff/tariffHistory';
import { getMonthRange } from '@/domain/time/isoDate';

import type { SeriesRecord } from './backupFormat';

/** Returns null when the stored value is corrupt. */
export type RecordReader = DatabaseQuery<SeriesRecord | null>;

function createTotalsReader(siteId: string, month: IsoMonth): RecordReader {
  return reader => {
    const rows = reader
      .readDailyTotals(siteId, getMonthRange(month))
      .map(encodeDailyTotal);
    return rows.length > 0
      ? { type: 'dailyTotals', siteId, month, rows }
      : null;
  };
}

function createReadingsReader(siteId: string, date: IsoDate): RecordReader {
  return reader => {
    const readingDay = reader.readReadingDay(siteId, date);
    return readingDay && { type: 'readings', siteId, date, ...readingDay };
  };
}

function createPricesReader(zone: string, date: IsoDate): RecordReader {
  return reader => {
    const runs = reader.readPriceDay(zone, date);
    return runs.length > 0 ? { type: 'prices', zone, date, runs } : null;
  };
}

/** One reader for each database key of `sites` and of their price zones. */
export function listRecordReaders(
  database: Database,
  sites: Site[],
): RecordReader[] {
  const zones = uniq(sites.flatMap(listUsedPriceZones));

  return [
    ...sites.flatMap(({ id }) => [
      ...database
        .listTotalMonths(id)
        .map(month => createTotalsReader(id, month)),
      ...database
        .listReadingDates(id)
        .map(date => createReadingsReader(id, date)),
    ]),
    ...zones.flatMap(zone =>
      database.listPriceDates(zone).map(date => createPricesReader(zone, date)),
    ),
  ];
}
