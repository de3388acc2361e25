import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';

import type { FigureProps } from './Figure';
import { Figure } from './Figure';

/** A longer value does not fit half of a 320-point screen at size 28. */
const MAX_LARGE_VALUE_LENGTH = { withUnit: 4, withoutUnit: 6 };

/** One figure on its own card. Tiles in a `Columns` row have equal heights. */
export function StatTile(figure: FigureProps) {
  const maxLength =
    MAX_LARGE_VALUE_LENGTH[figure.unit ? 'withUnit' : 'withoutUnit'];
  const size = figure.value.length > maxLength ? 22 : 28;

  return (
    <Card style={styles.tile}>
      <Figure size={size} {...figure} />
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
