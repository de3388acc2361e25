import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { LegendItem } from '@/components/figures/LegendItem';
import { RADII, SPACING } from '@/theme/tokens';
import { TYPE_SCALE } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import type { ChartDetail } from './chartTypes';

/** Of a screen's header with a wrapped badge, at font scale 1. */
const MAX_HEADER_HEIGHT = 102;

interface ChartTooltipProps extends ChartDetail {
  /** 0 at the left edge of the plot and 1 at its right edge. */
  cursorFraction: number;
  /** The window coordinate of the top of the plot. */
  plotWindowY: number;
}

/**
 * Follows the cursor above the plot. Where the header would clip it, it covers
 * the side of the plot opposite the cursor.
 */
export function ChartTooltip({
  title,
  rows,
  cursorFraction,
  plotWindowY,
}: ChartTooltipProps) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const headerBottomY = useSafeAreaInsets().top + MAX_HEADER_HEIGHT * fontScale;
  const tooltipHeight =
    (rows.length + 1) * TYPE_SCALE.caption.lineHeight * fontScale +
    2 * SPACING.sm;
  const fitsAbove = plotWindowY - tooltipHeight >= headerBottomY;
  const fraction = fitsAbove ? cursorFraction : 1 - Math.round(cursorFraction);
  const leftSpacer = { flexGrow: fraction };
  const rightSpacer = { flexGrow: 1 - fraction };
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  };

  return (
    <View style={[styles.row, fitsAbove ? styles.above : styles.inside]}>
      <View style={leftSpacer} />
      <View testID="chart-tooltip" style={[styles.tooltip, colorStyle]}>
        <AppText variant="captionStrong">{title}</AppText>
        {rows.map(row => (
          <LegendItem key={row.label} {...row} />
        ))}
      </View>
      <View style={rightSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: -SPACING.sm,
    right: -SPACING.xl,
    flexDirection: 'row',
  },
  above: { bottom: '100%' },
  inside: { top: -SPACING.sm },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.field,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.24)',
  },
});
