import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface LegendEntry {
  label: string;
  color: ColorName;
  variant: 'area' | 'solid' | 'dashed';
  opacity?: number;
}

/** Hidden from screen readers, which get the chart's summary. */
export function ChartLegend({ entries }: { entries: LegendEntry[] }) {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {entries.map(({ label, color, variant, opacity }) => (
        <View key={label} style={styles.entry}>
          <Svg width={variant === 'area' ? 10 : 16} height={10}>
            {variant === 'area' ? (
              <Rect
                width={10}
                height={10}
                rx={3}
                fill={colors[color]}
                opacity={opacity}
              />
            ) : (
              <Line
                x1={0}
                x2={16}
                y1={5}
                y2={5}
                stroke={colors[color]}
                strokeWidth={2}
                strokeDasharray={variant === 'dashed' ? [4, 2] : undefined}
              />
            )}
          </Svg>
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
