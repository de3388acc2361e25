import { z } from 'zod';

import { getIntervalStartMs } from '@/domain/energy/readingTime';
import type { IsoDate } from '@/domain/entities/primitives';
import { isoDateSchema } from '@/domain/entities/primitives';

import type { Envelope } from './envelope';
import { isParameterRejected, parseResultData } from './envelope';
import { listTimestampInstantsMs } from './plantTime';
import type { PointValues } from './points';
import { codeSchema } from './values';

/** The `data_type` of a day's maximum, and the key of its value in a row. */
export const DAILY_MAXIMUM_TYPE = '2';

export interface MinuteRow {
  /** On the 5-minute grid. */
  timeMs: number;
  /** `yyyyMMdd` in the plant's zone: the day that the counters belong to. */
  plantDate: string;
  values: PointValues;
}

/** The counters of one device on one day. */
export interface DayRow {
  date: IsoDate;
  values: PointValues;
}

/** Sungrow writes an empty map as `{}`, `[]` or null. */
function createMapSchema<ValueSchema extends z.ZodType>(
  valueSchema: ValueSchema,
) {
  return z.preprocess(
    value => (Array.isArray(value) && value.length === 0 ? {} : (value ?? {})),
    z.record(z.string(), valueSchema),
  );
}

const minuteRowSchema = z.looseObject({
  time_stamp: codeSchema.pipe(z.string().regex(/^\d{14}$/)),
});

const dayEntrySchema = z.looseObject({
  time_stamp: codeSchema
    .transform(text => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
    .pipe(isoDateSchema),
});

/** Rows by device key. */
const minuteHistorySchema = createMapSchema(
  z.array(minuteRowSchema).nullable(),
);

/** Entries by device key and point. */
const dayHistorySchema = createMapSchema(
  createMapSchema(z.array(dayEntrySchema).nullable()),
);

/** Parses a `getDevicePointMinuteDataList` response for one device. */
export function parseMinuteHistory(
  body: unknown,
  timeZone: string,
): MinuteRow[] {
  const [rows] = Object.values(
    parseResultData(minuteHistorySchema, body, 'minute history'),
  );
  const seenTimestamps = new Set<string>();

  return (rows ?? []).flatMap(({ time_stamp: timestamp, ...values }) => {
    // When daylight saving time ends, a timestamp's second row is the later one.
    const instantsMs = listTimestampInstantsMs(timestamp, timeZone);
    const instantMs = instantsMs.at(seenTimestamps.has(timestamp) ? -1 : 0);
    seenTimestamps.add(timestamp);
    if (instantMs === undefined) return [];

    return {
      timeMs: getIntervalStartMs(instantMs),
      plantDate: timestamp.slice(0, 8),
      values,
    };
  });
}

/** Parses a `getDevicePointsDayMonthYearDataList` response for days. */
export function parseDayHistory(body: unknown): DayRow[] {
  const devices = parseResultData(dayHistorySchema, body, 'day history');

  return Object.values(devices).flatMap(entriesByPoint => {
    const valuesByDate = new Map<IsoDate, PointValues>();
    for (const [point, entries] of Object.entries(entriesByPoint)) {
      for (const { time_stamp: date, ...entry } of entries ?? []) {
        valuesByDate.set(date, {
          ...valuesByDate.get(date),
          [point]: entry[DAILY_MAXIMUM_TYPE],
        });
      }
    }
    return [...valuesByDate].map(([date, values]) => ({ date, values }));
  });
}

/** Day history of the plant key is unconfirmed, so a rejected key gives no rows. */
export function parsePlantDayHistory(envelope: Envelope): DayRow[] {
  return isParameterRejected(envelope) ? [] : parseDayHistory(envelope);
}
