import { groupBy } from 'es-toolkit';

import type { PricePoint } from '@/domain/entities/pricePoint';
import type { IsoDate } from '@/domain/entities/primitives';
import { listDates, toUtcDate } from '@/domain/time/isoDate';
import type { TimeSpan } from '@/domain/time/localTime';
import type { KeyValueStorage } from '@/services';

import { mergeByKey } from './mergeByKey';
import { listKeySuffixes } from './prefixedStorage';
import type { PriceDay } from './priceDay';
import { decodePriceDay, encodePriceDay, priceDaySchema } from './priceDay';
import type { ReadableStorage } from './storedJson';
import { readJson, writeJson } from './storedJson';

function getKeyPrefix(zone: string): string {
  return `prices/${zone}/`;
}

/**
 * Published prices are stored under one key per zone and UTC date, so sites in
 * different time zones share them. Fallback prices are derived, not stored.
 */
export function createPriceReader(storage: ReadableStorage) {
  function readPriceDay(zone: string, utcDate: IsoDate): PriceDay {
    return (
      readJson(storage, getKeyPrefix(zone) + utcDate, priceDaySchema) ?? []
    );
  }

  /** The points that overlap the span, in ascending order. */
  function readPrices(
    zone: string,
    { startMs, endMs }: TimeSpan,
  ): PricePoint[] {
    return listDates({ from: toUtcDate(startMs), to: toUtcDate(endMs - 1) })
      .flatMap(utcDate => decodePriceDay(zone, readPriceDay(zone, utcDate)))
      .filter(
        point =>
          Date.parse(point.end) > startMs && Date.parse(point.start) < endMs,
      );
  }

  return { readPriceDay, readPrices };
}

export function createPriceWriter(storage: KeyValueStorage) {
  const { readPriceDay } = createPriceReader(storage);

  function writePriceDay(
    zone: string,
    utcDate: IsoDate,
    priceDay: PriceDay,
  ): void {
    writeJson(storage, getKeyPrefix(zone) + utcDate, priceDay);
  }

  /** Replaces the stored points that a new point overlaps, at any resolution. */
  function upsertPrices(zone: string, points: PricePoint[]): void {
    const pointsByDate = groupBy(points, point =>
      toUtcDate(Date.parse(point.start)),
    );
    for (const [utcDate, updates] of Object.entries(pointsByDate)) {
      const retained = decodePriceDay(zone, readPriceDay(zone, utcDate)).filter(
        stored =>
          !updates.some(
            update => update.start < stored.end && update.end > stored.start,
          ),
      );
      const merged = mergeByKey(retained, updates, point => point.start);
      writePriceDay(
        zone,
        utcDate,
        priceDaySchema.parse(encodePriceDay(merged)),
      );
    }
  }

  /** Scans every key, so it is for bulk operations and not for screens. */
  function listPriceDates(zone: string): IsoDate[] {
    return listKeySuffixes(storage, getKeyPrefix(zone));
  }

  return { writePriceDay, upsertPrices, listPriceDates };
}
