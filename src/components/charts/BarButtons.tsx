import { noop } from 'es-toolkit/function/noop';
import { Pressable, StyleSheet, View } from 'react-native';

import { useFigureLabel } from '@/components/accessibility/useFigureLabel';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { ACTIVATION_DELAY_MS } from './ChartCursor';
import type { ChartBar, ChartDetail } from './chartTypes';

/**
 * A drag cancels a pending long press, so it must be recognized before the
 * tooltip appears. Pressable can add up to 50 ms to this delay.
 */
const LONG_PRESS_DELAY_MS = ACTIVATION_DELAY_MS - 75;

interface BarButtonProps extends ChartDetail {
  onPress: () => void;
}

function BarButton({ title, rows, onPress }: BarButtonProps) {
  const pressedBackground = useBackgroundStyle('surfaceDisabled');
  const label = useFigureLabel([
    title,
    ...rows.flatMap(row => [row.label, row.value]),
  ]);

  return (
    <Pressable
      testID="chart-bar"
      role="button"
      aria-label={label}
      onPress={onPress}
      // A long press shows the tooltip. With a handler, it does not end in `onPress`.
      onLongPress={noop}
      delayLongPress={LONG_PRESS_DELAY_MS}
      style={({ pressed }) => [styles.column, pressed && pressedBackground]}
    />
  );
}

interface BarButtonsProps {
  bars: ChartBar[];
  describeBar: (index: number) => ChartDetail;
}

/** A canvas has no accessibility tree, so a transparent button covers each bar. */
export function BarButtons({ bars, describeBar }: BarButtonsProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {bars.map(({ onPress }, index) =>
        onPress ? (
          <BarButton key={index} {...describeBar(index)} onPress={onPress} />
        ) : (
          <View key={index} style={styles.column} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, borderRadius: 2 },
});
