import type { DatabaseReader } from '@/database/createDatabase';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { getMonthRange } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import type { Backup } from '@/workflows/backup/backupFormat';

export interface SiteSummary {
  site: Site;
  /** From the first to the last daily total; null without any. */
  history: DateRange | null;
}

function createRange(from?: IsoDate | null, to?: IsoDate): DateRange | null {
  return from && to ? { from, to } : null;
}

export function summarizeBackupSites({
  entities,
  series,
}: Backup): SiteSummary[] {
  const months = series.filter(record => record.type === 'dailyTotals');
  return entities.sites.map(site => {
    const dates = months
      .filter(({ siteId }) => siteId === site.id)
      .flatMap(({ rows }) => rows.map(([date]) => date))
      .sort();
    return { site, history: createRange(dates[0], dates.at(-1)) };
  });
}

export function summarizeStoredSite(
  reader: DatabaseReader,
  site: Site,
  nowMs: number,
): SiteSummary {
  const lifetime = {
    from: site.installDate,
    to: getLocalDate(nowMs, site.timeZone),
  };
  const lastMonth = reader.readMonthlyTotals(site.id, lifetime).at(-1);
  const lastTotal =
    lastMonth &&
    reader.readDailyTotals(site.id, getMonthRange(lastMonth.month)).at(-1);
  return {
    site,
    history: createRange(
      reader.findFirstDate(site.id, lifetime),
      lastTotal?.date,
    ),
  };
}
