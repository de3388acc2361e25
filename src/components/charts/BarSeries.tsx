import { Group, LinearGradient, Rect } from '@shopify/react-native-skia';
import { range } from 'es-toolkit/math/range';
import { useEffect } from 'react';
import {
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { ChartBounds, StackedBarOptionsFn } from 'victory-native';
import { StackedBar, useCartesianChartContext } from 'victory-native';

import { useAppTheme } from '@/theme/useAppTheme';

import type { ChartBar } from './chartTypes';

const BAR_WIDTH_SHARE = 0.72;
const MAX_BAR_WIDTH = 32;
const MAX_CORNER_RADIUS = 5;
const GROWTH_TIMING = { duration: 450, easing: Easing.out(Easing.cubic) };

function useGrowthTransform() {
  const scaleY = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    scaleY.set(withTiming(1, GROWTH_TIMING));
  }, [scaleY]);
  return useDerivedValue(() => [{ scaleY: scaleY.get() }]);
}

/** Diagonal stripes, drawn as a repeating gradient. */
function HatchShader() {
  const { outline, surface } = useAppTheme().colors;

  return (
    <LinearGradient
      start={{ x: 0, y: 0 }}
      end={{ x: 4, y: 4 }}
      colors={[surface, outline, outline, surface, surface]}
      positions={[0, 0.1, 0.3, 0.4, 1]}
      mode="repeat"
    />
  );
}

interface BarSeriesProps {
  bars: ChartBar[];
  chartBounds: ChartBounds;
}

export function BarSeries({ bars, chartBounds }: BarSeriesProps) {
  const { xScale, yScale } = useCartesianChartContext();
  const { colors } = useAppTheme();
  const growthTransform = useGrowthTransform();

  const columnWidth = xScale(1) - xScale(0);
  const barWidth = Math.min(columnWidth * BAR_WIDTH_SHARE, MAX_BAR_WIDTH);
  const radius = Math.min(barWidth / 3, MAX_CORNER_RADIUS);
  const seriesCount = Math.max(1, ...bars.map(bar => bar.segments.length));
  const series = range(seriesCount).map(seriesIndex =>
    bars.map(({ segments }, index) => {
      const yValue = segments[seriesIndex]?.value ?? 0;
      return { xValue: index, yValue, x: xScale(index), y: yScale(yValue) };
    }),
  );

  const getSegmentOptions: StackedBarOptionsFn = ({
    datumIndex,
    seriesIndex,
    isEnd,
  }) => {
    const segment = bars[datumIndex]?.segments[seriesIndex];
    if (!segment) return { opacity: 0 };
    return {
      color: colors[segment.color],
      opacity: segment.opacity ?? 1,
      roundedCorners: isEnd ? { topLeft: radius, topRight: radius } : undefined,
    };
  };

  return (
    <>
      {bars.map(
        ({ isMissing }, index) =>
          isMissing && (
            <Rect
              key={index}
              x={xScale(index) - barWidth / 2}
              y={chartBounds.top}
              width={barWidth}
              height={yScale(0) - chartBounds.top}
              opacity={0.5}
            >
              <HatchShader />
            </Rect>
          ),
      )}
      <Group origin={{ x: 0, y: yScale(0) }} transform={growthTransform}>
        <StackedBar
          points={series}
          chartBounds={chartBounds}
          barWidth={barWidth}
          barOptions={getSegmentOptions}
        />
      </Group>
    </>
  );
}
