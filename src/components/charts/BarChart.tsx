import { sumBy } from 'es-toolkit/math/sumBy';
import { useTranslation } from 'react-i18next';

import { BarButtons } from './BarButtons';
import { BarSeries } from './BarSeries';
import { ChartFrame } from './ChartFrame';
import type {
  ChartBar,
  ChartDetail,
  ChartLine,
  ChartProps,
} from './chartTypes';

interface BarChartProps extends ChartProps {
  /** The `x` of a label or of a line's point is an index into `bars`. */
  bars: ChartBar[];
  lines?: ChartLine[];
  describeBar: (index: number) => ChartDetail;
  /** The bars grow again when this changes, such as with the period. */
  animationKey?: string;
}

function getStackEnds({ segments }: ChartBar): number[] {
  return [
    sumBy(segments, ({ value }) => Math.min(value, 0)),
    sumBy(segments, ({ value }) => Math.max(value, 0)),
  ];
}

export function BarChart({
  bars,
  lines = [],
  describeBar,
  animationKey,
  ...frame
}: BarChartProps) {
  const { t } = useTranslation();

  function describeColumn(index: number): ChartDetail {
    const { title, rows } = describeBar(index);
    if (!bars[index]?.isMissing) return { title, rows };
    return {
      title,
      rows: [{ label: t('charts.noData'), color: 'outline' }, ...rows],
    };
  }

  return (
    <ChartFrame
      {...frame}
      xRange={{ min: -0.5, max: Math.max(bars.length, 1) - 0.5 }}
      lines={lines}
      extraValues={bars.flatMap(getStackEnds)}
      renderBars={chartBounds => (
        <BarSeries key={animationKey} bars={bars} chartBounds={chartBounds} />
      )}
      cursor={{ columnCount: bars.length, describeColumn }}
      overlay={
        bars.some(bar => bar.onPress) && (
          <BarButtons bars={bars} describeBar={describeColumn} />
        )
      }
    />
  );
}
