import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { FigureList } from '@/components/figures/FigureList';
import { useFormatters } from '@/hooks/useFormatters';

import type { InsightsProps } from './calculateInsights';
import { TrendChart } from './TrendChart';

/** Two standard deviations of a month's weather below the forecast. */
const LOW_RATIO_PCT = 72;

function getRatioAppearance(ratioPct: number) {
  if (ratioPct >= 100) return { tone: 'success', icon: 'trending-up' } as const;
  if (ratioPct >= LOW_RATIO_PCT)
    return { tone: 'neutral', icon: 'trending-neutral' } as const;
  return { tone: 'warning', icon: 'trending-down' } as const;
}

export function TrendCard({ insights }: Pick<InsightsProps, 'insights'>) {
  const { t } = useTranslation();
  const { formatDayMonth, formatEnergy, formatEnergyParts, formatPercent } =
    useFormatters();
  const { trendDays, performanceRatioPct } = insights;
  const { averageKwh, bestDay, worstDay, measuredDayCount } =
    insights.trendStatistics;
  const percent = formatPercent(performanceRatioPct);

  if (!bestDay || !worstDay) {
    return (
      <Notice
        icon="chart-timeline-variant"
        title={t('insights.trend.emptyTitle')}
        body={t('insights.trend.empty')}
      />
    );
  }

  return (
    <Card
      title={t('insights.trend.title')}
      accessory={
        performanceRatioPct !== null && (
          <Badge
            {...getRatioAppearance(Math.round(performanceRatioPct))}
            label={t('insights.trend.ratio', { percent })}
          />
        )
      }
    >
      <TrendChart
        days={trendDays}
        summary={t('insights.trend.summary', {
          average: formatEnergy(averageKwh),
          lowest: formatEnergy(worstDay.productionKwh),
          highest: formatEnergy(bestDay.productionKwh),
        })}
      />
      <Divider bold />
      <FigureList
        figures={[
          {
            label: t('insights.trend.best'),
            caption: formatDayMonth(bestDay.date),
            ...formatEnergyParts(bestDay.productionKwh),
          },
          {
            label: t('insights.trend.worst'),
            caption: formatDayMonth(worstDay.date),
            ...formatEnergyParts(worstDay.productionKwh),
          },
          {
            label: t('insights.trend.average'),
            caption: t('insights.trend.dayCount', { count: measuredDayCount }),
            ...formatEnergyParts(averageKwh),
          },
        ]}
      />
    </Card>
  );
}
