import { useCallback } from 'react';

import type { DatabaseReader } from '@/database/createDatabase';
import { getLocalDate } from '@/domain/time/localTime';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNowMs } from '@/hooks/useNowMs';
import { useAppSelector } from '@/hooks/useStore';
import { selectConnectionState } from '@/slices/connectionState';
import { selectSiteLink } from '@/slices/links';
import { selectLiveReading } from '@/slices/liveReadings';

import { loadDashboard } from './dashboardData';
import { getFreshness } from './freshness';

export interface DashboardProps {
  dashboard: ReturnType<typeof useDashboard>;
}

/** One snapshot for all cards, so that they agree on the time and the date. */
export function useDashboard() {
  const site = useActiveSite();
  const nowMs = useNowMs();
  const link = useAppSelector(state => selectSiteLink(state, site.id));
  const reading = useAppSelector(state => selectLiveReading(state, site.id));
  const connection = useAppSelector(state =>
    selectConnectionState(state, site.id),
  );
  const date = getLocalDate(nowMs, site.timeZone);
  const data = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => loadDashboard(reader, site, date, reading),
      [site, date, reading],
    ),
  );
  const freshness = reading && getFreshness(reading, nowMs, site);

  return { ...data, site, link, reading, connection, freshness, nowMs };
}
