import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { MAX_OPTION_FONT_SCALE } from './PickerOption';

interface OptionGridProps {
  /** Names the group for screen readers. */
  label: string;
  /** At font scale 1. A larger font gets fewer columns. */
  columnCount: number;
  children: ReactNode;
}

/** Lays out `PickerOption` children in equal columns. */
export function OptionGrid({ label, columnCount, children }: OptionGridProps) {
  const { fontScale } = useWindowDimensions();
  const scaledColumnCount = Math.round(
    columnCount / clamp(fontScale, 1, MAX_OPTION_FONT_SCALE),
  );
  const columnStyle = { width: `${100 / scaledColumnCount}%` } as const;
  const rows = chunk(Children.toArray(children), scaledColumnCount);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {rows.map((options, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Children.map(options, option => (
            <View style={columnStyle}>{option}</View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    justifyContent: 'space-around',
    paddingHorizontal: SPACING.sm,
  },
  row: { flexDirection: 'row' },
});
