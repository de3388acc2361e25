import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';

interface CaptionedChartProps {
  caption: string;
  unit: string;
  children: ReactNode;
}

/** Labels a chart whose card has no title row to hold its unit. */
export function CaptionedChart({
  caption,
  unit,
  children,
}: CaptionedChartProps) {
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.captionRow}>
        <AppText
          variant="axisLabel"
          color="onSurfaceVariant"
          style={styles.caption}
        >
          {caption}
        </AppText>
        <AppText variant="axisLabel" color="onSurfaceVariant">
          {unit}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  captionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  caption: { flexGrow: 1 },
});
