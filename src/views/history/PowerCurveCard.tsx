import { maxBy } from 'es-toolkit/array/maxBy';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { ChartDetail } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import {
  interpolatePowerW,
  MAX_READING_GAP_MS,
  toChartPoints,
} from '@/components/charts/powerSeries';
import { useHourLabels } from '@/components/charts/useHourLabels';
import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { getDaySpan } from '@/domain/time/localTime';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';

import type { HistoryData } from './historyData';

export function PowerCurveCard({
  history: { period, readings },
}: {
  history: HistoryData;
}) {
  const { t } = useTranslation();
  const { timeZone } = useActiveSite();
  const { formatPower, formatTime } = useFormatters();
  const xLabels = useHourLabels(period.date, timeZone);
  const curve = readings.map(({ ts, powerW }) => ({
    timeMs: Date.parse(ts),
    powerW,
  }));
  const peak = maxBy(curve, point => point.powerW);
  if (!peak || peak.powerW === 0) return null;

  const { startMs, endMs } = getDaySpan(period.date, timeZone);
  const title = t('history.power.title');
  const summary = t('history.power.peak', {
    power: formatPower(peak.powerW),
    time: formatTime(peak.timeMs, timeZone),
  });

  function describePoint(timeMs: number): ChartDetail {
    const powerW = interpolatePowerW(curve, timeMs, MAX_READING_GAP_MS);
    return {
      title: formatTime(timeMs, timeZone),
      rows: [{ label: title, value: formatPower(powerW), color: 'production' }],
    };
  }

  return (
    <Card title={title} accessory={<AppText variant="caption">kW</AppText>}>
      <LineChart
        summary={summary}
        lines={[
          {
            points: toChartPoints(curve, MAX_READING_GAP_MS),
            color: 'production',
            variant: 'area',
          },
        ]}
        xRange={{ min: startMs, max: endMs }}
        xLabels={xLabels}
        cursor={{ step: READING_INTERVAL_MS, describePoint }}
      />
      <AppText aria-hidden variant="caption">
        {summary}
      </AppText>
    </Card>
  );
}
