import type { DatabaseReader } from '@/database/createDatabase';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';

/** From the first daily total since the install date to `today`. Null without one. */
export function loadHistoryRange(
  reader: DatabaseReader,
  site: Site,
  today: IsoDate,
): DateRange | null {
  const from = reader.findFirstDate(site.id, {
    from: site.installDate,
    to: today,
  });
  return from === null ? null : { from, to: today };
}
