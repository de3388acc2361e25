import { Circle, DashPathEffect } from '@shopify/react-native-skia';
import { Area, Line, useCartesianChartContext } from 'victory-native';

import { useAppTheme } from '@/theme/useAppTheme';

import type { ChartLine } from './chartTypes';

export const MARKER_RADIUS = 4.5;

const AREA_OPACITY = 0.24;
const DASH_INTERVALS = [3, 5];

export function LineSeries({ line }: { line: ChartLine }) {
  const { xScale, yScale } = useCartesianChartContext();
  const color = useAppTheme().colors[line.color];
  const isDashed = line.variant === 'dashed';
  const points = line.points.map(({ x, y }) => ({
    xValue: x,
    yValue: y,
    x: xScale(x),
    y: y === null ? null : yScale(y),
  }));
  const endPoint = points.findLast(({ y }) => y !== null);

  return (
    <>
      {line.variant === 'area' && (
        <Area
          points={points}
          y0={yScale(0)}
          color={color}
          opacity={AREA_OPACITY}
        />
      )}
      <Line
        points={points}
        curveType={line.variant === 'area' ? 'linear' : 'monotoneX'}
        color={color}
        strokeWidth={isDashed ? 1.5 : 2}
        strokeCap="round"
        strokeJoin="round"
      >
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Line>
      {line.hasEndMarker && endPoint && (
        <Circle
          cx={endPoint.x}
          cy={endPoint.y ?? 0}
          r={MARKER_RADIUS}
          color={color}
        />
      )}
    </>
  );
}
