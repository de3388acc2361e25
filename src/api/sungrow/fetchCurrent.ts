import type { LiveReading } from '@/domain/entities/energy';
import { addDays } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';

import { parsePlantDayHistory } from './historyResponses';
import type { PlantContext } from './plantContext';
import type { PointValues } from './points';
import { DEVICE_TYPES, readQuantity } from './points';
import { readBatterySocPct } from './powerFlows';
import {
  createDayHistoryRequest,
  createRealTimeRequest,
  getDeviceGroup,
} from './requests';
import {
  parsePlantValues,
  parseRealTimeData,
  parseRealTimeRows,
} from './responses';

const GRID_COUNTERS = [
  'import',
  'export',
  'lifetimeImport',
  'lifetimeExport',
] as const;

/** Complete days without grid energy after which a plant counts as unmetered. */
const METER_DETECTION_DAY_COUNT = 7;

function hasGridEnergy(values: PointValues): boolean {
  return GRID_COUNTERS.some(
    counter => (readQuantity(values, counter) ?? 0) > 0,
  );
}

async function fetchHasMeter(context: PlantContext): Promise<boolean> {
  const devices = await context.loadDevices();
  if (devices.some(({ type }) => type === DEVICE_TYPES.meter)) return true;

  // It is unconfirmed that every meter appears in the device list.
  const { nowMs, plantGroup, profile } = context;
  const today = getLocalDate(nowMs, profile.timeZone);
  const recentDays = {
    from: addDays(today, -METER_DETECTION_DAY_COUNT),
    to: addDays(today, -1),
  };
  const request = createDayHistoryRequest(plantGroup, recentDays, 'current');
  const rows = parsePlantDayHistory(await context.callEndpoint(request));
  return rows.some(({ values }) => hasGridEnergy(values));
}

/**
 * An unmetered plant reports its grid counters as null or as 0. A metered one
 * can do so just after midnight, so these values alone do not decide.
 */
async function detectMeter(
  context: PlantContext,
  values: PointValues,
): Promise<boolean> {
  const { profile } = context;
  if (hasGridEnergy(values)) profile.hasMeter = true;
  profile.hasMeter ??= await fetchHasMeter(context);
  return profile.hasMeter;
}

/** Only hybrid inverters report battery power with a documented direction. */
async function fetchHybridInverterRows(
  context: PlantContext,
): Promise<PointValues[]> {
  const inverters = getDeviceGroup(
    await context.loadDevices(),
    DEVICE_TYPES.hybridInverter,
  );
  if (inverters.keys.length === 0) return [];
  const envelope = await context.callEndpoint(createRealTimeRequest(inverters));
  return parseRealTimeRows(envelope).rows;
}

export async function fetchCurrent(
  context: PlantContext,
): Promise<LiveReading> {
  const envelope = await context.callEndpoint(
    createRealTimeRequest(context.plantGroup),
  );
  const [plantKey] = context.plantGroup.keys;
  const values = parsePlantValues(envelope, plantKey);
  const hasBattery = readBatterySocPct(values) !== null;

  return parseRealTimeData(envelope, {
    timeZone: context.profile.timeZone,
    hasMeter: await detectMeter(context, values),
    plantKey,
    inverterRows: hasBattery ? await fetchHybridInverterRows(context) : [],
    nowMs: context.nowMs,
  });
}
