import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/theme/colors';
import { TABULAR_FIGURES } from '@/theme/typography';

import { FigureGroup } from './FigureGroup';
import { Swatch } from './Swatch';

interface LegendItemProps {
  color?: ColorName;
  label: string;
  /** Formatted text with its unit, shown at the end of the row. */
  value?: string;
}

export function LegendItem({ color, label, value }: LegendItemProps) {
  return (
    <FigureGroup labelParts={[label, value]} style={styles.row}>
      {color && <Swatch color={color} />}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
});
