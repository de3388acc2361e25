import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Columns } from '@/components/Columns';
import { SPACING } from '@/theme/tokens';
import { joinQuantity } from '@/translations/numberFormatters';

import type { FigureProps } from './Figure';
import { Figure } from './Figure';
import { FigureGroup } from './FigureGroup';
import { fitsInColumns } from './figureLayout';
import { Quantity } from './Quantity';
import { Swatch } from './Swatch';

function FigureRow({ label, caption, swatchColor, value, unit }: FigureProps) {
  return (
    <FigureGroup
      labelParts={[label, joinQuantity({ value, unit }), caption]}
      style={styles.row}
    >
      <View style={styles.description}>
        <View style={styles.labelRow}>
          {swatchColor && <Swatch color={swatchColor} />}
          <AppText variant="caption" color="onSurface" style={styles.label}>
            {label}
          </AppText>
        </View>
        {caption !== undefined && (
          <AppText variant="caption">{caption}</AppText>
        )}
      </View>
      <Quantity value={value} unit={unit} size={18} />
    </FigureGroup>
  );
}

interface FigureListProps {
  figures: FigureProps[];
  /** The size of the values in columns. */
  size?: FigureProps['size'];
}

/** The figures of a card: a column each where they all fit, otherwise a row each. */
export function FigureList({ figures, size = 22 }: FigureListProps) {
  const dimensions = useWindowDimensions();

  return fitsInColumns(figures, size, dimensions) ? (
    <Columns minColumnWidth="auto">
      {figures.map(figure => (
        <Figure key={figure.label} size={size} {...figure} />
      ))}
    </Columns>
  ) : (
    <View style={styles.rows}>
      {figures.map(figure => (
        <FigureRow key={figure.label} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  description: { flexGrow: 1, maxWidth: '100%' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
