import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanGestureConfig } from 'react-native-gesture-handler';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { LegendItem } from '@/components/figures/LegendItem';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { ChartDetail } from './chartTypes';

/** Before this delay, a drag scrolls the screen and a release is a tap. */
export const ACTIVATION_DELAY_MS = 325;

export interface CursorColumns {
  /** The plot is divided into this many columns of equal width. */
  columnCount: number;
  describeColumn: (index: number) => ChartDetail;
}

function ColumnTooltip({
  index,
  columnCount,
  describeColumn,
}: CursorColumns & { index: number }) {
  const highlightBackground = useBackgroundStyle('onSurface');
  const tooltipBackground = useBackgroundStyle('surfaceVariant');
  const { title, rows } = describeColumn(index);
  const columnStyle = {
    left: `${(100 * index) / columnCount}%`,
    width: `${100 / columnCount}%`,
  } as const;
  const oppositeSide = index < columnCount / 2 ? styles.right : styles.left;

  return (
    <>
      <View style={[styles.highlight, highlightBackground, columnStyle]} />
      <View
        testID="chart-tooltip"
        style={[styles.tooltip, tooltipBackground, oppositeSide]}
      >
        <AppText variant="captionStrong">{title}</AppText>
        {rows.map(row => (
          <LegendItem key={row.label} {...row} />
        ))}
      </View>
    </>
  );
}

/** Shows a tooltip for the touched column during a long press. */
export function ChartCursor({
  children,
  ...columns
}: CursorColumns & { children: ReactNode }) {
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const gesture = usePanGesture(
    useMemo<PanGestureConfig>(
      () => ({
        activateAfterLongPress: ACTIVATION_DELAY_MS,
        disableReanimated: true,
        onActivate: ({ x }) => setTouchX(x),
        onUpdate: ({ x }) => setTouchX(x),
        onFinalize: () => setTouchX(null),
      }),
      [],
    ),
  );
  const { columnCount } = columns;
  const getColumnIndex = (x: number) =>
    clamp(Math.floor((x / width) * columnCount), 0, columnCount - 1);

  // Applying a gesture's config clears `touchAction`, so it is set after layout.
  return (
    <GestureDetector
      gesture={gesture}
      touchAction={width > 0 ? 'pan-y' : undefined}
    >
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {children}
        {touchX !== null && columnCount > 0 && (
          <ColumnTooltip index={getColumnIndex(touchX)} {...columns} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 2,
    borderRadius: 2,
    opacity: 0.14,
  },
  tooltip: {
    position: 'absolute',
    top: -SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.24)',
  },
  left: { left: -SPACING.sm },
  right: { right: -SPACING.xl - SPACING.xs },
});
