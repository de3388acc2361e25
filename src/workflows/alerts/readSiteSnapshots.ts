import type { DatabaseReader } from '@/database/createDatabase';
import { readDayPrices } from '@/database/dayPrices';
import type { SiteSnapshot } from '@/domain/alerts/alert';
import { resolveSiteRules } from '@/domain/alerts/siteRules';
import { addDays } from '@/domain/time/isoDate';
import { getLocalDate } from '@/domain/time/localTime';
import { selectAlertRules } from '@/slices/alertRules';
import { selectSiteLink } from '@/slices/links';
import { selectLiveReading } from '@/slices/liveReadings';
import type { RootState } from '@/slices/rootReducer';
import { selectSites } from '@/slices/sites';

/** Omits the sites without an enabled rule. */
export function readSiteSnapshots(
  reader: DatabaseReader,
  state: RootState,
  nowMs: number,
): SiteSnapshot[] {
  return selectSites(state).flatMap(site => {
    const rules = resolveSiteRules(selectAlertRules(state), site);
    if (rules.enabledTypes.length === 0) return [];

    const today = getLocalDate(nowMs, site.timeZone);
    const liveReading = selectLiveReading(state, site.id);
    return {
      site,
      rules,
      nowMs,
      today,
      link: selectSiteLink(state, site.id),
      lastReadingMs: liveReading && Date.parse(liveReading.ts),
      todayTotal: reader.readDailyTotal(site.id, today),
      prices: [addDays(today, -1), today, addDays(today, 1)].flatMap(date =>
        readDayPrices(reader, site, date),
      ),
    };
  });
}
