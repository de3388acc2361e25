import type { Reading } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import type { KeyValueStorage } from '@/services';

import { mergeByKey } from './mergeByKey';
import { deleteKeysWithPrefix, listKeySuffixes } from './prefixedStorage';
import type { ReadingDay } from './readingDay';
import {
  decodeReadingDay,
  encodeReadingDay,
  readingDaySchema,
} from './readingDay';
import type { ReadableStorage } from './storedJson';
import { readJson, writeJson } from './storedJson';

function getKeyPrefix(siteId: string): string {
  return `readings/${siteId}/`;
}

/** Readings are stored under one key per site and site-local date. */
export function createReadingReader(storage: ReadableStorage) {
  function readReadingDay(siteId: string, date: IsoDate): ReadingDay | null {
    return readJson(storage, getKeyPrefix(siteId) + date, readingDaySchema);
  }

  function readReadings(siteId: string, date: IsoDate): Reading[] {
    const readingDay = readReadingDay(siteId, date);
    return readingDay ? decodeReadingDay(readingDay) : [];
  }

  return { readReadingDay, readReadings };
}

export function createReadingWriter(storage: KeyValueStorage) {
  const { readReadings } = createReadingReader(storage);

  function writeReadingDay(
    siteId: string,
    date: IsoDate,
    readingDay: ReadingDay,
  ): void {
    writeJson(storage, getKeyPrefix(siteId) + date, readingDay);
  }

  /** Replaces readings with the same `ts`. Throws on a NaN or negative value. */
  function upsertReadings(
    siteId: string,
    date: IsoDate,
    readings: Reading[],
  ): void {
    if (readings.length === 0) return;
    const merged = mergeByKey(
      readReadings(siteId, date),
      readings,
      reading => reading.ts,
    );
    writeReadingDay(
      siteId,
      date,
      readingDaySchema.parse(encodeReadingDay(merged)),
    );
  }

  /** `readings` must be in ascending order. An empty list deletes the day. */
  function replaceReadings(
    siteId: string,
    date: IsoDate,
    readings: Reading[],
  ): void {
    if (readings.length === 0) storage.deleteValue(getKeyPrefix(siteId) + date);
    else writeReadingDay(siteId, date, encodeReadingDay(readings));
  }

  /** Scans every key, so it is for bulk operations and not for screens. */
  function listReadingDates(siteId: string): IsoDate[] {
    return listKeySuffixes(storage, getKeyPrefix(siteId));
  }

  function deleteReadings(siteId: string): void {
    deleteKeysWithPrefix(storage, getKeyPrefix(siteId));
  }

  return {
    writeReadingDay,
    upsertReadings,
    replaceReadings,
    listReadingDates,
    deleteReadings,
  };
}
