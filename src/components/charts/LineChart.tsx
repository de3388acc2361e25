import type { NumberRange } from '@/domain/entities/primitives';

import { ChartFrame } from './ChartFrame';
import type { ChartDetail, ChartLine, ChartProps } from './chartTypes';

interface LineChartProps extends ChartProps {
  /** Later lines are drawn on top. */
  lines: ChartLine[];
  xRange: NumberRange;
  /** Enables press and drag. `x` is `xRange.min` plus a multiple of `step`. */
  cursor?: { step: number; describePoint: (x: number) => ChartDetail };
}

export function LineChart({ xRange, cursor, ...frame }: LineChartProps) {
  const { min, max } = xRange;

  return (
    <ChartFrame
      {...frame}
      xRange={min < max ? xRange : { min: min - 1, max: min + 1 }}
      cursor={
        cursor && {
          columnCount: Math.floor((max - min) / cursor.step) + 1,
          describeColumn: index =>
            cursor.describePoint(min + index * cursor.step),
        }
      }
    />
  );
}
