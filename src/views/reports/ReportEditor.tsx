import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { BackfillCard } from '@/components/history/BackfillCard';
import { NoHistoryState } from '@/components/history/NoHistoryState';
import { useHistoryRange } from '@/components/history/useHistoryRange';
import { StackScreen } from '@/components/screens/StackScreen';
import type { DatabaseReader } from '@/database/createDatabase';
import type { DateRange } from '@/domain/entities/primitives';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppSelector } from '@/hooks/useStore';
import { selectSite } from '@/slices/sites';
import { selectSyncProgress } from '@/slices/syncProgress';

import { ExportActions } from './ExportActions';
import { PeriodCard } from './PeriodCard';
import type { RangeSelection } from './rangePresets';
import { resolveRange } from './rangePresets';
import { loadRangeSummary } from './rangeSummary';
import { SitePicker } from './SitePicker';
import { SummaryCard } from './SummaryCard';

/** Choosing another site here leaves the active site unchanged. */
export function ReportEditor({ initialRange }: { initialRange?: DateRange }) {
  const { t } = useTranslation();
  const activeSite = useActiveSite();
  const [siteId, setSiteId] = useState(activeSite.id);
  const [selection, setSelection] = useState<RangeSelection>(
    initialRange ?? 'thisMonth',
  );
  const site = useAppSelector(state => selectSite(state, siteId)) ?? activeSite;
  const historyRange = useHistoryRange(site);
  const range = useMemo(
    () => historyRange && resolveRange(selection, historyRange),
    [selection, historyRange],
  );
  const loadedDates = useAppSelector(
    state => selectSyncProgress(state, site.id).readings,
  );
  const summary = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) =>
        historyRange &&
        range &&
        loadRangeSummary(reader, site, range, historyRange.to, loadedDates),
      [site, range, historyRange, loadedDates],
    ),
  );

  return (
    <StackScreen
      title={t('reports.title')}
      footer={
        range &&
        summary && (
          <ExportActions
            // A new selection cancels the running export and clears its error.
            key={`${site.id} ${JSON.stringify(selection)}`}
            site={site}
            range={range}
            summary={summary}
          />
        )
      }
    >
      <SitePicker site={site} onSelectSite={setSiteId} />
      {historyRange && range ? (
        <>
          <BackfillCard siteId={site.id} />
          <PeriodCard
            range={range}
            historyRange={historyRange}
            selection={selection}
            onSelect={setSelection}
          />
          {summary ? (
            <SummaryCard summary={summary} currency={site.currency} />
          ) : (
            <Notice
              icon="calendar-remove-outline"
              title={t('reports.emptyTitle')}
              body={t('reports.emptyMessage')}
            />
          )}
        </>
      ) : (
        <NoHistoryState siteId={site.id} illustration="document" />
      )}
    </StackScreen>
  );
}
