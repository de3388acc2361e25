import { StyleSheet, View } from 'react-native';

import { useFigureLabel } from '@/components/accessibility/useFigureLabel';
import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/colors';
import { TABULAR_FIGURES } from '@/theme/typography';

import { Swatch } from './Swatch';

interface LegendItemProps {
  color?: ColorName;
  label: string;
  /** Formatted text with its unit, shown at the end of the row. */
  value?: string;
}

export function LegendItem({ color, label, value }: LegendItemProps) {
  const figureLabel = useFigureLabel([label, value]);

  return (
    <View accessible role="group" aria-label={figureLabel} style={styles.row}>
      {color && <Swatch color={color} />}
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="captionStrong" style={TABULAR_FIGURES}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
});
