import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartBounds } from 'victory-native';
import { CartesianChart } from 'victory-native';

import type { NumberRange } from '@/domain/entities/primitives';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsTablet } from '@/hooks/useIsTablet';
import { SPACING } from '@/theme/tokens';

import { XAxisLabels, YAxisLabels } from './AxisLabels';
import type { CursorColumns } from './ChartCursor';
import { ChartCursor } from './ChartCursor';
import type { ChartLine, ChartProps } from './chartTypes';
import { GridLines } from './GridLines';
import { LineSeries, MARKER_RADIUS } from './LineSeries';
import { createValueAxis } from './valueAxis';

const DEFAULT_HEIGHT = 112;
const TABLET_EXTRA_HEIGHT = 56;

/** The canvas exceeds the plot by this much, so a marker at its edge stays whole. */
const CANVAS_PADDING = Math.ceil(MARKER_RADIUS);

interface ChartFrameProps extends ChartProps {
  xRange: NumberRange;
  lines: ChartLine[];
  /** Values besides those of `lines` that the axis must include. */
  extraValues?: number[];
  /** Skia elements that are drawn behind the lines. */
  renderBars?: (chartBounds: ChartBounds) => ReactNode;
  cursor?: CursorColumns;
  /** Views that cover the plot. */
  overlay?: ReactNode;
}

/** Labels are React Native text, so they follow the app's font and the font scale. */
export function ChartFrame({
  summary,
  xLabels,
  xRange,
  lines,
  extraValues = [],
  height: phoneHeight = DEFAULT_HEIGHT,
  approximateTickCount,
  formatYLabel,
  renderBars,
  cursor,
  overlay,
}: ChartFrameProps) {
  const height = phoneHeight + (useIsTablet() ? TABLET_EXTRA_HEIGHT : 0);
  const { formatAxisNumber } = useFormatters();
  const lineValues = lines.flatMap(line => line.points.map(({ y }) => y ?? 0));
  const axis = createValueAxis(
    [...lineValues, ...extraValues],
    approximateTickCount,
  );
  const heightStyle = { height };

  // Each series has its own x values, so `data` only defines the scales.
  const corners = [
    { x: xRange.min, y: axis.min },
    { x: xRange.max, y: axis.max },
  ];

  const plot = (
    <View style={heightStyle}>
      <GridLines axis={axis} height={height} />
      <View accessible role="img" aria-label={summary} style={styles.canvas}>
        <CartesianChart
          data={corners}
          xKey="x"
          yKeys={['y']}
          domain={{ y: [axis.min, axis.max] }}
          padding={CANVAS_PADDING}
          yAxis={[{ lineWidth: 0 }]}
          renderOutside={() =>
            lines.map((line, index) => <LineSeries key={index} line={line} />)
          }
        >
          {({ chartBounds }) => renderBars?.(chartBounds)}
        </CartesianChart>
      </View>
      {overlay}
    </View>
  );

  return (
    <View style={styles.chart}>
      <View style={styles.plotColumn}>
        {cursor ? <ChartCursor {...cursor}>{plot}</ChartCursor> : plot}
        <XAxisLabels labels={xLabels} xRange={xRange} />
      </View>
      <YAxisLabels
        axis={axis}
        height={height}
        formatLabel={formatYLabel ?? formatAxisNumber}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  // The tooltip overlaps the value labels.
  plotColumn: { flex: 1, zIndex: 1 },
  // `box-only` keeps touches from the gesture layer of victory-native.
  canvas: { flex: 1, margin: -CANVAS_PADDING, pointerEvents: 'box-only' },
});
