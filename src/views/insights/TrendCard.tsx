import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Badge } from '@/components/feedback/Badge';
import { Notice } from '@/components/feedback/Notice';
import { Figure } from '@/components/figures/Figure';
import { useFormatters } from '@/hooks/useFormatters';

import type { InsightsProps } from './calculateInsights';
import { TrendChart } from './TrendChart';

/** Two standard deviations of a month's weather below the forecast. */
const LOW_RATIO_PCT = 72;

/** A day's energy has up to four decimals in MWh. */
const MIN_COLUMN_WIDTHS = { kWh: 96, MWh: 120 };

function getRatioAppearance(ratioPct: number) {
  if (ratioPct >= 100) return { tone: 'success', icon: 'trending-up' } as const;
  if (ratioPct >= LOW_RATIO_PCT)
    return { tone: 'neutral', icon: 'trending-neutral' } as const;
  return { tone: 'warning', icon: 'trending-down' } as const;
}

export function TrendCard({ insights }: Pick<InsightsProps, 'insights'>) {
  const { t } = useTranslation();
  const {
    energyUnit,
    formatDayMonth,
    formatEnergy,
    formatEnergyParts,
    formatPercent,
  } = useFormatters();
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
      <Columns minColumnWidth={MIN_COLUMN_WIDTHS[energyUnit]}>
        <Figure
          label={t('insights.trend.best')}
          caption={formatDayMonth(bestDay.date)}
          {...formatEnergyParts(bestDay.productionKwh)}
        />
        <Figure
          label={t('insights.trend.worst')}
          caption={formatDayMonth(worstDay.date)}
          {...formatEnergyParts(worstDay.productionKwh)}
        />
        <Figure
          label={t('insights.trend.average')}
          caption={t('insights.trend.dayCount', { count: measuredDayCount })}
          {...formatEnergyParts(averageKwh)}
        />
      </Columns>
    </Card>
  );
}
