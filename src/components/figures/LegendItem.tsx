import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/colors';
import { TABULAR_FIGURES, TYPE_SCALE } from '@/theme/typography';

import { FigureGroup } from './FigureGroup';
import { Swatch } from './Swatch';

interface LegendItemProps {
  color?: ColorName;
  label: string;
  /** Formatted text with its unit, shown at the end of the row. */
  value?: string;
  /** Shows `value` below `label`. For an item without `color`. */
  isStacked?: boolean;
}

export function LegendItem({
  color,
  label,
  value,
  isStacked = false,
}: LegendItemProps) {
  const { fontScale } = useWindowDimensions();
  const firstLineStyle = { height: TYPE_SCALE.caption.lineHeight * fontScale };

  return (
    <FigureGroup labelParts={[label, value]} style={!isStacked && styles.row}>
      {color && (
        <View style={[styles.swatch, firstLineStyle]}>
          <Swatch color={color} />
        </View>
      )}
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="captionStrong" style={TABULAR_FIGURES}>
          {value}
        </AppText>
      )}
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  swatch: { justifyContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1 },
});
