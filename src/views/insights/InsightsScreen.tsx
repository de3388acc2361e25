import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BackfillCard } from '@/components/history/BackfillCard';
import { NoHistoryState } from '@/components/history/NoHistoryState';
import { useHistoryRange } from '@/components/history/useHistoryRange';
import { TabScreen } from '@/components/screens/TabScreen';
import type { DatabaseReader } from '@/database/createDatabase';
import type { Site } from '@/domain/entities/site';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useSiteSubtitle } from '@/hooks/useSiteSubtitle';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectBackfillProgress } from '@/slices/backfillProgress';

import { calculateInsights } from './calculateInsights';
import { PaybackCard } from './PaybackCard';
import { SavingsCard } from './SavingsCard';
import { TrendCard } from './TrendCard';
import { YearCard } from './YearCard';

function InsightCards({ site }: { site: Site }) {
  const today = useToday(site.timeZone);
  const isBackfilling = useAppSelector(
    state => selectBackfillProgress(state, site.id) !== null,
  );
  const insights = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => calculateInsights(reader, site, today),
      [site, today],
    ),
  );

  return (
    <>
      <BackfillCard siteId={site.id} />
      <PaybackCard
        site={site}
        insights={insights}
        isBackfilling={isBackfilling}
      />
      <TrendCard insights={insights} />
      {!isBackfilling && <SavingsCard site={site} insights={insights} />}
      <YearCard insights={insights} />
    </>
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  const site = useActiveSite();
  const subtitle = useSiteSubtitle();
  const historyRange = useHistoryRange(site);

  return (
    <TabScreen title={t('navigation.insights')} subtitle={subtitle}>
      {historyRange ? (
        <InsightCards site={site} />
      ) : (
        <NoHistoryState siteId={site.id} />
      )}
    </TabScreen>
  );
}
