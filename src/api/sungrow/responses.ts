import { z } from 'zod';

import { ProviderError } from '@/api/ProviderError';
import type { LiveReading } from '@/domain/entities/energy';
import { toIsoDateTime } from '@/domain/time/isoDate';

import { parseResultData } from './envelope';
import { listTimestampInstantsMs } from './plantTime';
import type { PointValues } from './points';
import { readEnergyTotals } from './points';
import { readPowerFlows } from './powerFlows';
import { codeSchema } from './values';

interface RealTimeContext {
  /** The zone of the plant's timestamps. */
  timeZone: string;
  hasMeter: boolean;
  /** Selects the row of a response that covers several plants. */
  plantKey?: string;
  /** Real-time rows of the plant's hybrid inverters. */
  inverterRows?: PointValues[];
  /** Selects the instant in the hour that repeats when daylight saving ends. */
  nowMs?: number;
}

const realTimeSchema = z.object({
  device_point_list: z
    .array(z.object({ device_point: z.record(z.string(), z.unknown()) }))
    .nullish(),
  fail_ps_key_list: z.array(z.unknown()).catch([]),
});

export function parseRealTimeRows(body: unknown) {
  const data = parseResultData(realTimeSchema, body, 'real-time data');
  return {
    rows: (data.device_point_list ?? []).map(row => row.device_point),
    hasUnknownKey: data.fail_ps_key_list.length > 0,
  };
}

/** Returns the row of `plantKey`, or else the first row. */
export function parsePlantValues(
  body: unknown,
  plantKey?: string,
): PointValues {
  const { rows, hasUnknownKey } = parseRealTimeRows(body);
  const values = rows.find(row => row.ps_key === plantKey) ?? rows[0];
  if (values) return values;

  throw hasUnknownKey
    ? new ProviderError(
        'plant_not_found',
        'Sungrow listed the plant key in fail_ps_key_list',
      )
    : new ProviderError(
        'invalid_response',
        'Sungrow returned an empty device_point_list',
      );
}

function readDeviceTimeMs(
  values: PointValues,
  { timeZone, nowMs = 0 }: RealTimeContext,
): number {
  const timestamp = codeSchema.catch('').parse(values.device_time);
  const [firstMs, repeatedMs] = listTimestampInstantsMs(timestamp, timeZone);
  if (firstMs === undefined) {
    throw new ProviderError(
      'invalid_response',
      `device_time "${timestamp}" is not a time in zone ${timeZone}`,
    );
  }
  return repeatedMs !== undefined && repeatedMs <= nowMs ? repeatedMs : firstMs;
}

/** Parses a whole `getDeviceRealTimeData` response of a plant or an inverter. */
export function parseRealTimeData(
  body: unknown,
  context: RealTimeContext,
): LiveReading {
  const { hasMeter, plantKey, inverterRows = [] } = context;
  const values = parsePlantValues(body, plantKey);
  const todayTotals = readEnergyTotals(values, hasMeter);
  if (todayTotals === null) {
    throw new ProviderError(
      'invalid_response',
      'Sungrow real-time data has no production counter',
    );
  }
  return {
    ts: toIsoDateTime(readDeviceTimeMs(values, context)),
    ...readPowerFlows(values, inverterRows, hasMeter),
    hasMeter,
    todayTotals,
  };
}
