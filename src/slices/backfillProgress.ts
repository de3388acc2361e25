import {
  estimateRequestCount,
  getFinalDates,
} from '@/domain/sync/backfillPlan';

import { selectSiteLink } from './links';
import { selectLiveReading } from './liveReadings';
import type { RootState } from './rootReducer';
import { selectSite } from './sites';
import { selectSyncProgress } from './syncProgress';

/** Yesterday's total and readings, which every new day needs. */
const DAILY_REQUEST_COUNT = 2;

/** The loaded share of the site's history, from 0 to 1. Null when no backfill is pending. */
export function selectBackfillProgress(
  state: RootState,
  siteId: string,
): number | null {
  const site = selectSite(state, siteId);
  const lastSyncAt = selectSiteLink(state, siteId)?.lastSyncAt;
  const liveReading = selectLiveReading(state, siteId);
  if (!site || !lastSyncAt || !liveReading) return null;

  const finalDates = getFinalDates(
    site,
    liveReading.ts,
    Date.parse(lastSyncAt),
  );
  const pendingCount = estimateRequestCount(
    selectSyncProgress(state, siteId),
    finalDates,
  );
  if (pendingCount <= DAILY_REQUEST_COUNT) return null;
  return (
    1 -
    pendingCount /
      estimateRequestCount({ totals: [], readings: [] }, finalDates)
  );
}
