import { StyleSheet } from 'react-native';

import { Card } from './Card';
import type { FigureProps } from './Figure';
import { Figure } from './Figure';

/** One figure on its own card. Tiles in a `Columns` row have equal heights. */
export function StatTile(figure: FigureProps) {
  return (
    <Card style={styles.tile}>
      <Figure size={28} {...figure} />
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
