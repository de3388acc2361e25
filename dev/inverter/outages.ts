import { INTERVALS_PER_HOUR } from '@/domain/energy/readingTime';
import type { IsoDate } from '@/domain/entities/primitives';

import { getEpochDay } from '../noise';
import type { PowerFlow } from './simulateDay';

const OUTAGE_PERIOD_DAYS = 41;
const REFERENCE_OUTAGE_DAY = getEpochDay('2026-05-06');
const RECOVERY_HOUR = 16;

/**
 * Returns the intervals that reached the cloud. Periodically the data logger
 * is offline for one whole day and until the afternoon of the next.
 */
export function removeOutages(flows: PowerFlow[], date: IsoDate): PowerFlow[] {
  const dayOffset = getEpochDay(date) - REFERENCE_OUTAGE_DAY;
  if (dayOffset % OUTAGE_PERIOD_DAYS === 0) return [];
  if ((dayOffset - 1) % OUTAGE_PERIOD_DAYS === 0) {
    return flows.slice(RECOVERY_HOUR * INTERVALS_PER_HOUR);
  }
  return flows;
}
