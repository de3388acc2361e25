import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import { DAYS_PER_YEAR } from '@/domain/time/durations';
import { addDays } from '@/domain/time/isoDate';

/** With fewer days, one day's weather or prices would dominate a mean. */
export const MIN_SAMPLE_DAY_COUNT = 7;

/** The 365 complete days before `today`. */
export function getRecentYearRange(today: IsoDate): DateRange {
  return { from: addDays(today, -DAYS_PER_YEAR), to: addDays(today, -1) };
}
