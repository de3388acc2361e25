import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { ChartDetail, ChartLine } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import {
  interpolatePowerW,
  MAX_READING_GAP_MS,
  toChartPoints,
} from '@/components/charts/powerSeries';
import { useHourLabels } from '@/components/charts/useHourLabels';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { useFormatters } from '@/hooks/useFormatters';

import type { DashboardProps } from './useDashboard';

/** Renders nothing in a polar night without production. */
export function ForecastCard({ dashboard }: DashboardProps) {
  const { site, date, daySpan, actualCurve, forecastCurve, comparison } =
    dashboard;
  const { t } = useTranslation();
  const { formatDecimal, formatEnergy, formatPower, formatTime } =
    useFormatters();
  const hourLabels = useHourLabels(date, site.timeZone);
  if (dashboard.forecastDayKwh === 0 && !dashboard.total?.productionKwh)
    return null;

  const total = formatEnergy(dashboard.forecastDayKwh);
  const summary = comparison
    ? t('dashboard.forecast.comparison', {
        actual: formatEnergy(comparison.actualKwh),
        expected: formatEnergy(comparison.expectedKwh),
        total,
      })
    : t('dashboard.forecast.typical', { total });

  // Under the midnight sun, the solar day extends past local midnight.
  const forecastPoints = toChartPoints(forecastCurve).filter(
    ({ x }) => x >= daySpan.startMs && x <= daySpan.endMs,
  );
  const lines: ChartLine[] = [
    { points: forecastPoints, color: 'onSurfaceVariant', variant: 'dashed' },
    {
      points: toChartPoints(actualCurve, MAX_READING_GAP_MS),
      color: 'production',
      variant: 'area',
      hasEndMarker: true,
    },
  ];

  function describePoint(timeMs: number): ChartDetail {
    const actualW = interpolatePowerW(actualCurve, timeMs, MAX_READING_GAP_MS);
    const forecastW = interpolatePowerW(forecastCurve, timeMs) ?? 0;
    return {
      title: formatTime(timeMs, site.timeZone),
      rows: [
        {
          label: t('dashboard.forecast.actual'),
          value: formatPower(actualW),
          color: 'production',
        },
        {
          label: t('dashboard.forecast.forecast'),
          value: formatPower(forecastW),
          color: 'onSurfaceVariant',
        },
      ],
    };
  }

  return (
    <Card
      title={t(
        `dashboard.forecast.${actualCurve.length > 0 ? 'title' : 'forecast'}`,
      )}
      accessory={<AppText variant="caption">kW</AppText>}
    >
      <LineChart
        summary={summary}
        lines={lines}
        xRange={{ min: daySpan.startMs, max: daySpan.endMs }}
        xLabels={hourLabels}
        formatYLabel={formatDecimal}
        cursor={{ step: READING_INTERVAL_MS, describePoint }}
      />
      <AppText aria-hidden variant="caption">
        {summary}
      </AppText>
    </Card>
  );
}
