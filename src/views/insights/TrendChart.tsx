import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import type { ChartBar, ChartDetail } from '@/components/charts/chartTypes';
import type { TrendDay } from '@/domain/insights/trend';
import { useFormatters } from '@/hooks/useFormatters';

import { ChartLegend } from './ChartLegend';
import { useComparisonRows } from './useComparisonRows';

const BAR_OPACITY = 0.4;
const LABEL_INDICES = [0, 15, 29];

interface TrendChartProps {
  days: TrendDay[];
  summary: string;
}

export function TrendChart({ days, summary }: TrendChartProps) {
  const { t } = useTranslation();
  const { convertEnergy, energyUnit, formatDayMonth } = useFormatters();
  const listComparisonRows = useComparisonRows();

  function createBar({ productionKwh, status }: TrendDay): ChartBar {
    return {
      isMissing: status === 'missing',
      segments:
        productionKwh === null
          ? []
          : [
              {
                value: convertEnergy(productionKwh),
                color: 'production',
                opacity: BAR_OPACITY,
              },
            ],
    };
  }

  function listPoints(field: 'forecastKwh' | 'movingAverageKwh') {
    return days.map((day, x) => {
      const energyKwh = day[field];
      return { x, y: energyKwh === null ? null : convertEnergy(energyKwh) };
    });
  }

  function describeBar(index: number): ChartDetail {
    const day = days[index];
    if (!day)
      throw new RangeError(
        `index ${index} exceeds the ${days.length} trend days`,
      );

    return {
      title: formatDayMonth(day.date, 'long'),
      rows: listComparisonRows(day),
    };
  }

  return (
    <>
      <BarChart
        summary={summary}
        bars={days.map(createBar)}
        lines={[
          {
            points: listPoints('forecastKwh'),
            color: 'onSurfaceVariant',
            variant: 'dashed',
          },
          {
            points: listPoints('movingAverageKwh'),
            color: 'selfSupplied',
            variant: 'solid',
          },
        ]}
        xLabels={days.flatMap(({ date }, x) =>
          LABEL_INDICES.includes(x) ? { x, text: formatDayMonth(date) } : [],
        )}
        describeBar={describeBar}
      />
      <ChartLegend
        entries={[
          {
            label: t('insights.trend.daily', { unit: energyUnit }),
            color: 'production',
            variant: 'area',
            opacity: BAR_OPACITY,
          },
          {
            label: t('insights.trend.movingAverage'),
            color: 'selfSupplied',
            variant: 'solid',
          },
          {
            label: t('insights.forecast'),
            color: 'onSurfaceVariant',
            variant: 'dashed',
          },
        ]}
      />
    </>
  );
}
