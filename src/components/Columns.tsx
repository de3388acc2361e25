import type { ReactNode } from 'react';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface ColumnsProps {
  /**
   * At font scale 1. Children wrap to a new row below this width. `auto` is the
   * width of each child's unwrapped text, so the columns can differ.
   */
  minColumnWidth?: number | 'auto';
  /** Keeps the values of figures on one line when only one label wraps. */
  isBottomAligned?: boolean;
  children: ReactNode;
}

/** Lays its children out side by side at equal widths. */
export function Columns({
  minColumnWidth = 120,
  isBottomAligned = false,
  children,
}: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const basisStyle = {
    flexBasis:
      minColumnWidth === 'auto'
        ? undefined
        : minColumnWidth * Math.max(fontScale, 1),
  };

  return (
    <View style={[styles.row, isBottomAligned && styles.bottomAligned]}>
      {Children.map(
        children,
        child =>
          child !== null && (
            <View style={[styles.column, basisStyle]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  bottomAligned: { alignItems: 'flex-end' },
  column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
