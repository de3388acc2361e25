import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';
import { MINUTE_MS } from '@/domain/time/durations';
import { getMonth, toIsoDateTime, toUtcDate } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';

import type { FieldPath } from './BackupError';
import { createFieldError, parseField } from './BackupError';
import type { SeriesRecord } from './backupFormat';
import { seriesRecordSchema } from './backupFormat';

/** Far above any real power, energy, price or amount, and low enough that sums stay finite. */
const MAX_MAGNITUDE = 1e12;

type RecordOfType<Type> = Extract<SeriesRecord, { type: Type }>;

function isExcessive(value: unknown): boolean {
  return (
    typeof value === 'number' &&
    (value > MAX_MAGNITUDE || value < -MAX_MAGNITUDE)
  );
}

function checkDailyTotals(
  { month, rows }: RecordOfType<'dailyTotals'>,
  path: FieldPath,
): void {
  const dates = new Set<string>();
  rows.forEach((row, index) => {
    const [date] = row;
    const rowPath = [...path, 'rows', index];
    if (row.some(isExcessive))
      throw createFieldError('invalid_value', rowPath, row);
    if (getMonth(date) !== month)
      throw createFieldError('outside_date', rowPath, date);
    if (dates.has(date)) throw createFieldError('duplicate', rowPath, date);
    dates.add(date);
  });
}

function checkReadings(
  { date, start, rows }: RecordOfType<'readings'>,
  timeZone: string,
  path: FieldPath,
): void {
  let timeMs = Date.parse(start);
  if (timeMs % READING_INTERVAL_MS !== 0) {
    throw createFieldError('invalid_value', [...path, 'start'], start);
  }

  const getRowPath = (index: number) => [...path, 'rows', index];
  rows.forEach((row, index) => {
    const intervalStep = row[0];
    timeMs += intervalStep * READING_INTERVAL_MS;
    if (row.some(isExcessive)) {
      throw createFieldError('invalid_value', getRowPath(index), row);
    }
    if (index > 0 && intervalStep === 0) {
      throw createFieldError(
        'duplicate',
        getRowPath(index),
        toIsoDateTime(timeMs),
      );
    }
    // Rows ascend in time, so the first and the last bound all others.
    const isBoundary = index === 0 || index === rows.length - 1;
    if (isBoundary && getLocalDate(timeMs, timeZone) !== date) {
      throw createFieldError(
        'outside_date',
        getRowPath(index),
        toIsoDateTime(timeMs),
      );
    }
  });
}

function checkPrices(
  { date, runs }: RecordOfType<'prices'>,
  path: FieldPath,
): void {
  let previousEndMs = -Infinity;
  runs.forEach(({ start, resolutionMin, pricesPerMwh }, index) => {
    const runPath = [...path, 'runs', index];
    const excessivePrice = pricesPerMwh.find(isExcessive);
    if (excessivePrice !== undefined) {
      throw createFieldError(
        'invalid_value',
        [...runPath, 'pricesPerMwh'],
        excessivePrice,
      );
    }

    const resolutionMs = resolutionMin * MINUTE_MS;
    const startMs = Date.parse(start);
    const endMs = startMs + pricesPerMwh.length * resolutionMs;
    for (const timeMs of [startMs, endMs - resolutionMs]) {
      if (toUtcDate(timeMs) !== date) {
        throw createFieldError('outside_date', runPath, toIsoDateTime(timeMs));
      }
    }
    if (startMs < previousEndMs)
      throw createFieldError('duplicate', runPath, start);
    previousEndMs = endMs;
  });
}

function getRecordKey(record: SeriesRecord): string {
  const owner = record.type === 'prices' ? record.zone : record.siteId;
  const period = record.type === 'dailyTotals' ? record.month : record.date;
  return `${record.type}/${owner}/${period}`;
}

/** Returns a parser for the records of one file. It throws a `BackupError`. */
export function createSeriesParser(sites: Site[]) {
  const sitesById = new Map(sites.map(site => [site.id, site]));
  const recordKeys = new Set<string>();

  function checkRecord(record: SeriesRecord, path: FieldPath): void {
    if (record.type === 'prices') {
      checkPrices(record, path);
      return;
    }
    const site = sitesById.get(record.siteId);
    if (!site)
      throw createFieldError(
        'unknown_site',
        [...path, 'siteId'],
        record.siteId,
      );

    if (record.type === 'readings') checkReadings(record, site.timeZone, path);
    else checkDailyTotals(record, path);
  }

  return function parseRecord(input: unknown): SeriesRecord {
    const path = ['payload', 'series', recordKeys.size];
    const record = parseField(seriesRecordSchema, input, path);
    checkRecord(record, path);

    const key = getRecordKey(record);
    if (recordKeys.has(key)) throw createFieldError('duplicate', path, key);
    recordKeys.add(key);
    return record;
  };
}
