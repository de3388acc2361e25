import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type {
  AxisLabel,
  ChartDetail,
  ChartLine,
  ChartPoint,
} from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import type { SavingsPoint } from '@/domain/insights/savingsTimeline';
import { getOffsetMonth } from '@/domain/insights/savingsTimeline';
import { getYear } from '@/domain/time/isoDate';
import { useFormatters } from '@/hooks/useFormatters';

import type { InsightsProps } from './calculateInsights';
import { ChartLegend } from './ChartLegend';

/** Closer to an edge than this share of the axis, "Today" would overlap its label. */
const MIN_LABEL_DISTANCE = 0.27;

function toChartPoint({ monthOffset, savings }: SavingsPoint): ChartPoint {
  return { x: monthOffset, y: savings };
}

export function SavingsCard({
  site: { currency, systemCost },
  insights,
}: InsightsProps) {
  const { t } = useTranslation();
  const { formatMoney, formatMonthYear, getCurrencySymbol } = useFormatters();
  const { firstMonth, currentPoint, recordedPoints, projectedPoints } =
    insights.timeline;
  const lastPoint = projectedPoints.at(-1) ?? currentPoint;
  const lastOffset = lastPoint.monthOffset;
  const formatOffset = (monthOffset: number) =>
    formatMonthYear(getOffsetMonth(firstMonth, monthOffset), 'short');

  const series: (ChartLine & { label: string })[] = [
    {
      label: t('insights.savings.saved'),
      points: recordedPoints.map(toChartPoint),
      color: 'battery',
      variant: 'area',
    },
    {
      label: t('insights.savings.expected'),
      points: projectedPoints.map(toChartPoint),
      color: 'battery',
      variant: 'dashed',
      hasEndMarker: true,
    },
  ];
  if (systemCost > 0) {
    const points = [0, lastOffset].map(x => ({ x, y: systemCost }));
    series.unshift({
      label: t('insights.savings.cost'),
      points,
      color: 'outline',
      variant: 'solid',
    });
  }

  const xLabels: AxisLabel[] = [0, lastOffset].map(x => ({
    x,
    text: String(getYear(getOffsetMonth(firstMonth, x))),
  }));
  const todayFraction = currentPoint.monthOffset / lastOffset;
  if (Math.min(todayFraction, 1 - todayFraction) >= MIN_LABEL_DISTANCE) {
    xLabels.push({
      x: currentPoint.monthOffset,
      text: t('insights.savings.today'),
    });
  }

  function describePoint(monthOffset: number): ChartDetail {
    const isProjected = monthOffset > currentPoint.monthOffset;
    const point = (isProjected ? projectedPoints : recordedPoints).findLast(
      candidate => candidate.monthOffset <= monthOffset,
    );

    return {
      title: formatOffset(monthOffset),
      rows: [
        {
          label: t(`insights.savings.${isProjected ? 'expected' : 'saved'}`),
          value: formatMoney(point?.savings ?? null, currency),
          color: 'battery',
        },
      ],
    };
  }

  return (
    <Card
      title={t('insights.savings.title')}
      accessory={
        <AppText variant="caption">{getCurrencySymbol(currency)}</AppText>
      }
    >
      <LineChart
        summary={t('insights.savings.summary', {
          saved: formatMoney(currentPoint.savings, currency),
          expected: formatMoney(lastPoint.savings, currency, 0),
          month: formatOffset(lastOffset),
        })}
        lines={series}
        xRange={{ min: 0, max: lastOffset }}
        xLabels={xLabels}
        cursor={{ step: 1, describePoint }}
      />
      <ChartLegend entries={series} />
      <AppText variant="caption">
        {t('insights.savings.basis', {
          amount: formatMoney(insights.expectedYearlySavings, currency, 0),
        })}
      </AppText>
    </Card>
  );
}
