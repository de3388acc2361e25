import type { ReactNode } from 'react';
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface ColumnsProps {
  /** At font scale 1. Children wrap to a new row below this width. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays its children out side by side at equal widths. */
export function Columns({ minColumnWidth = 120, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  const basisStyle = { flexBasis: minColumnWidth * Math.max(fontScale, 1) };

  return (
    <View style={styles.row}>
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
  column: { flexGrow: 1, flexShrink: 1 },
});
