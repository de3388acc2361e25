import { useTranslation } from 'react-i18next';

import type { FigureProps } from '@/components/figures/Figure';
import { StatTiles } from '@/components/figures/StatTiles';
import type { PeriodStatistics } from '@/domain/history/periodStatistics';
import { useFormatters } from '@/hooks/useFormatters';

export function StatisticsTiles({
  statistics,
}: {
  statistics: PeriodStatistics;
}) {
  const { averageKwh, bestDay, measuredDayCount } = statistics;
  const { t } = useTranslation();
  const { formatDayMonth, formatEnergyParts } = useFormatters();
  const noFullDayText = t('history.statistics.noFullDay');

  const averageFigure: FigureProps = {
    label: t('history.statistics.average'),
    icon: 'chart-bar',
    caption:
      measuredDayCount > 0
        ? t('history.statistics.averageBasis', { count: measuredDayCount })
        : noFullDayText,
    ...formatEnergyParts(averageKwh),
  };
  const bestDayFigure: FigureProps = {
    label: t('history.statistics.bestDay'),
    icon: 'trophy-outline',
    caption: bestDay ? formatDayMonth(bestDay.date, 'long') : noFullDayText,
    ...formatEnergyParts(bestDay?.productionKwh ?? null),
  };

  return <StatTiles figures={[averageFigure, bestDayFigure]} />;
}
