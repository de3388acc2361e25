import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { BackfillCard } from '@/components/history/BackfillCard';
import { MissingDaysNotice } from '@/components/history/MissingDaysNotice';
import { StatisticsTiles } from '@/components/history/StatisticsTiles';
import type { PeriodProps } from '@/components/period/usePeriod';
import type { DatabaseReader } from '@/database/createDatabase';
import type { IsoDate } from '@/domain/entities/primitives';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { CostCard } from './CostCard';
import { EnergyCard } from './EnergyCard';
import { loadHistory } from './historyData';
import { PowerCurveCard } from './PowerCurveCard';
import { RatioTiles } from './RatioTiles';

interface PeriodDetailsProps extends PeriodProps {
  onBarPress?: (date: IsoDate) => void;
}

export function PeriodDetails({
  period,
  historyRange,
  onBarPress,
}: PeriodDetailsProps) {
  const { t } = useTranslation();
  const site = useActiveSite();
  const history = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) =>
        loadHistory(reader, site, period, historyRange),
      [site, period, historyRange],
    ),
  );
  const { missingDayCount } = history.statistics;
  const isDay = period.unit === 'day';

  if (!history.hasData) {
    return (
      <>
        <BackfillCard siteId={site.id} />
        <EmptyState
          illustration="cloud"
          title={t('charts.noData')}
          message={t(
            missingDayCount > 0
              ? 'history.empty.notRecorded'
              : 'history.empty.notLoaded',
          )}
        />
      </>
    );
  }

  return (
    <>
      {isDay && missingDayCount > 0 && (
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          title={t('history.missing.dayTitle')}
          body={[
            t('history.missing.body', { count: 1 }),
            t('reports.document.notes.dailyCounters'),
          ].join(' ')}
        />
      )}
      <EnergyCard history={history} onBarPress={onBarPress} />
      <BackfillCard siteId={site.id} />
      <RatioTiles totals={history.totals} />
      <CostCard history={history} />
      {isDay ? (
        <PowerCurveCard history={history} />
      ) : (
        <>
          <StatisticsTiles statistics={history.statistics} />
          <MissingDaysNotice dayCount={missingDayCount} />
        </>
      )}
    </>
  );
}
