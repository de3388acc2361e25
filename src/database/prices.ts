import { groupBy } from 'es-toolkit/array/groupBy';

import type { PricePoint } from '@/domain/entities/pricePoint';
import type { IsoDate } from '@/domain/entities/primitives';
import type { WholesalePrice } from '@/domain/tariff/importPrices';
import { toWholesalePrice } from '@/domain/tariff/importPrices';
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

function hasOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.startMs < second.endMs && first.endMs > second.startMs;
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

  /** The prices that overlap `span`, in ascending order. */
  function readPrices(zone: string, span: TimeSpan): WholesalePrice[] {
    return listDates({
      from: toUtcDate(span.startMs),
      to: toUtcDate(span.endMs - 1),
    })
      .flatMap(utcDate => decodePriceDay(readPriceDay(zone, utcDate)))
      .filter(price => hasOverlap(price, span));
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
    const pricesByDate = groupBy(points.map(toWholesalePrice), price =>
      toUtcDate(price.startMs),
    );
    for (const [utcDate, updates] of Object.entries(pricesByDate)) {
      const retained = decodePriceDay(readPriceDay(zone, utcDate)).filter(
        stored => !updates.some(update => hasOverlap(update, stored)),
      );
      const merged = mergeByKey(retained, updates, price => price.startMs);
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
