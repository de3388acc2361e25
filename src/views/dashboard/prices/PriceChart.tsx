import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import type { ChartBar, ChartDetail } from '@/components/charts/chartTypes';
import { useBarHourLabels } from '@/components/charts/useHourLabels';
import { Columns } from '@/components/Columns';
import { Figure } from '@/components/figures/Figure';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { TimeSpan } from '@/domain/time/localTime';
import { getDaySpan } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';

import type { PriceColumns } from './priceColumns';

const CHART_HEIGHT = 108;
const OPACITIES = { past: 0.28, current: 1, future: 0.6 };

function getOpacity({ startMs, endMs }: TimeSpan, nowMs: number): number {
  if (endMs <= nowMs) return OPACITIES.past;
  return startMs <= nowMs ? OPACITIES.current : OPACITIES.future;
}

interface PriceChartProps {
  prices: PriceColumns;
  digitCount: number;
  site: Site;
  date: IsoDate;
  nowMs: number;
}

export function PriceChart({
  prices,
  digitCount,
  site,
  date,
  nowMs,
}: PriceChartProps) {
  const { columns, columnMs, lowest, highest } = prices;
  const { currency, timeZone } = site;
  const { t } = useTranslation();
  const { formatPrice, formatPriceParts, formatTime } = useFormatters();
  const { startMs } = getDaySpan(date, timeZone);

  const xLabels = useBarHourLabels(date, timeZone, columnMs);
  const bars = columns.map(({ pricePerKwh: value, ...span }): ChartBar => {
    if (value === null) return { segments: [], isMissing: true };
    const opacity = getOpacity(span, nowMs);
    return { segments: [{ value, color: 'import', opacity }] };
  });

  function describeBar(index: number): ChartDetail {
    const pricePerKwh = columns[index]?.pricePerKwh ?? null;
    const value = formatPrice(pricePerKwh, currency, digitCount);
    return {
      title: formatTime(startMs + index * columnMs, timeZone),
      rows: [{ label: t('dashboard.prices.price'), value, color: 'import' }],
    };
  }

  return (
    <>
      <BarChart
        summary={t('dashboard.prices.summary', {
          lowest: formatPrice(lowest.pricePerKwh, currency),
          highest: formatPrice(highest.pricePerKwh, currency),
        })}
        bars={bars}
        xLabels={xLabels}
        height={CHART_HEIGHT}
        describeBar={describeBar}
        animationKey={date}
      />
      <Columns isBottomAligned>
        <Figure
          label={t('dashboard.prices.lowest', {
            time: formatTime(lowest.startMs, timeZone),
          })}
          size={18}
          {...formatPriceParts(lowest.pricePerKwh, currency, digitCount)}
        />
        <Figure
          label={t('dashboard.prices.highest', {
            time: formatTime(highest.startMs, timeZone),
          })}
          size={18}
          {...formatPriceParts(highest.pricePerKwh, currency, digitCount)}
        />
      </Columns>
    </>
  );
}
