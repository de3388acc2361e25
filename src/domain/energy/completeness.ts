import { range } from 'es-toolkit/math/range';

import type {
  DailyEnergy,
  DailyTotal,
  Reading,
} from '@/domain/entities/energy';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import type { SiteLocation } from '@/domain/entities/site';
import { isDaylight } from '@/domain/sun/sunPosition';
import { getDaySpan } from '@/domain/time/localTime';

import { hasEnergy } from './energyTotals';

const MIN_COMPLETENESS = 0.5;

function calculateCompleteness(
  energy: DailyEnergy,
  readings: Reading[],
  location: SiteLocation,
): number {
  if (readings.length === 0) return hasEnergy(energy) ? 1 : 0;

  const { startMs, endMs } = getDaySpan(energy.date, location.timeZone);
  const daylightStartsMs = range(startMs, endMs, READING_INTERVAL_MS).filter(
    timeMs => isDaylight(timeMs + READING_INTERVAL_MS / 2, location),
  );
  const isPolarNight = daylightStartsMs.length === 0;
  if (isPolarNight) return 1;

  const readingStartsMs = new Set(readings.map(({ ts }) => Date.parse(ts)));
  const coveredStartsMs = daylightStartsMs.filter(timeMs =>
    readingStartsMs.has(timeMs),
  );
  return coveredStartsMs.length / daylightStartsMs.length;
}

/** Counts only daylight intervals, because many inverters are off at night. */
export function assessCompleteness(
  energy: DailyEnergy,
  readings: Reading[],
  location: SiteLocation,
): Pick<DailyTotal, 'completeness' | 'missing'> {
  const completeness = calculateCompleteness(energy, readings, location);
  return { completeness, missing: completeness < MIN_COMPLETENESS };
}
