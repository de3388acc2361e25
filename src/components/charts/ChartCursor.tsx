import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanGestureConfig } from 'react-native-gesture-handler';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { ChartTooltip } from './ChartTooltip';
import type { ChartDetail } from './chartTypes';

/** Before this delay, a drag scrolls the screen and a release is a tap. */
export const ACTIVATION_DELAY_MS = 325;

export interface CursorColumns {
  /** The plot is divided into this many columns of equal width. */
  columnCount: number;
  describeColumn: (index: number) => ChartDetail;
}

interface SelectedColumnProps extends CursorColumns {
  index: number;
  plotWindowY: number;
}

function SelectedColumn({
  index,
  plotWindowY,
  columnCount,
  describeColumn,
}: SelectedColumnProps) {
  const highlightBackground = useBackgroundStyle('onSurface');
  const columnStyle = {
    left: `${(100 * index) / columnCount}%`,
    width: `${100 / columnCount}%`,
  } as const;

  return (
    <>
      <View style={[styles.highlight, highlightBackground, columnStyle]} />
      <ChartTooltip
        {...describeColumn(index)}
        cursorFraction={(index + 0.5) / columnCount}
        plotWindowY={plotWindowY}
      />
    </>
  );
}

interface TouchPosition {
  x: number;
  y: number;
  absoluteY: number;
}

/** Shows a tooltip for the touched column during a long press. */
export function ChartCursor({
  children,
  ...columns
}: CursorColumns & { children: ReactNode }) {
  const [width, setWidth] = useState(0);
  const [touch, setTouch] = useState<TouchPosition | null>(null);
  const gesture = usePanGesture(
    useMemo<PanGestureConfig>(
      () => ({
        activateAfterLongPress: ACTIVATION_DELAY_MS,
        disableReanimated: true,
        onActivate: setTouch,
        onUpdate: setTouch,
        onFinalize: () => setTouch(null),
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
        {touch !== null && columnCount > 0 && (
          <SelectedColumn
            index={getColumnIndex(touch.x)}
            plotWindowY={touch.absoluteY - touch.y}
            {...columns}
          />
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
});
