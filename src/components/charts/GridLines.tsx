import { StyleSheet, View } from 'react-native';

import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { ValueAxis } from './valueAxis';
import { getRangeFraction } from './valueAxis';

interface GridLinesProps {
  axis: ValueAxis;
  height: number;
}

/** Views, because victory-native clips its grid lines at the edges of the plot. */
export function GridLines({ axis, height }: GridLinesProps) {
  const background = useBackgroundStyle('outlineVariant');

  return axis.ticks.map(tick => {
    const offsetStyle = { top: (1 - getRangeFraction(tick, axis)) * height };
    return <View key={tick} style={[styles.line, background, offsetStyle]} />;
  });
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, height: 1 },
});
