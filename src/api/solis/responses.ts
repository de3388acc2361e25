import { attempt } from 'es-toolkit/util/attempt';
import { IANAZone } from 'luxon';
import { z } from 'zod';

import type { Plant } from '@/api/InverterProvider';
import { parseWithSchema } from '@/api/parseResponse';
import { ProviderError } from '@/api/ProviderError';
import type {
  DailyEnergy,
  LiveReading,
  Reading,
} from '@/domain/entities/energy';

import { unwrapEnvelope } from './envelope';
import { readLiveReading } from './liveReading';
import { KILOWATTS_PEAK, readQuantity } from './quantities';
import type { StationDayOptions } from './readings';
import { readDayReadings } from './readings';
import { readDailyTotals } from './totals';

const stationListSchema = z.object({
  page: z.object({
    records: z.array(
      z.looseObject({
        // JSON.parse would have rounded a numeric ID of 19 digits.
        id: z.string().min(1),
        stationName: z.string().trim().catch(''),
      }),
    ),
  }),
});

const stationZoneSchema = z.object({
  timeZoneStandardId: z.string().catch(''),
  /** Such as "(UTC+01:00) Europe/Amsterdam", or a localized label. */
  timeZoneName: z.string().catch(''),
});

/** Parses one page of `userStationList`. */
export function parseStationList(body: unknown): Plant[] {
  const { page } = parseWithSchema(
    stationListSchema,
    unwrapEnvelope(body),
    'Solis station list',
  );
  return page.records.map(record => {
    // The capacity is only a label, so an invalid one must not hide the station.
    const [, capacityKwp] = attempt(() =>
      readQuantity(record, 'capacity', KILOWATTS_PEAK, 'kWp'),
    );
    return {
      id: record.id,
      name: record.stationName || record.id,
      capacityKwp,
    };
  });
}

export function parseStationDetail(body: unknown): LiveReading {
  const data = unwrapEnvelope(body);
  if (data === null) {
    throw new ProviderError(
      'plant_not_found',
      'Solis stationDetail returned null data',
    );
  }
  return readLiveReading(data);
}

/** Returns the IANA zone that a `stationDetail` response names, if any. */
export function parseStationTimeZone(body: unknown): string | undefined {
  const { timeZoneStandardId, timeZoneName } = parseWithSchema(
    stationZoneSchema,
    unwrapEnvelope(body),
    'Solis station',
  );
  return [timeZoneStandardId, timeZoneName.replace(/^\(.*\)\s*/, '')].find(
    name => IANAZone.isValidZone(name),
  );
}

/** Returns no readings for a date in the future or before the installation. */
export function parseStationDay(
  body: unknown,
  options: StationDayOptions,
): Reading[] {
  const data = unwrapEnvelope(body);
  return data === null ? [] : readDayReadings(data, options);
}

export function parseStationMonth(
  body: unknown,
  { hasMeter }: { hasMeter: boolean },
): DailyEnergy[] {
  const data = unwrapEnvelope(body);
  return data === null ? [] : readDailyTotals(data, hasMeter);
}
