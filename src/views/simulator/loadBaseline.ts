import type { DatabaseReader } from '@/database/createDatabase';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { getRecentYearRange } from '@/domain/insights/recentYear';
import type { Baseline } from '@/domain/simulator/baseline';
import { createBaseline } from '@/domain/simulator/baseline';

export function loadBaseline(
  reader: DatabaseReader,
  site: Site,
  today: IsoDate,
): Baseline {
  const totals = reader.readDailyTotals(site.id, getRecentYearRange(today));
  return createBaseline(site, totals, today);
}
