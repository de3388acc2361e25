import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';

import type { FigureProps } from './Figure';
import { Figure } from './Figure';

/** A longer value does not fit half of a 320-point screen at size 28. */
const MAX_LARGE_VALUE_LENGTH = { withUnit: 4, withoutUnit: 6 };

/** On a narrower screen, a long word of a label does not fit beside the icon. */
const MIN_SCREEN_WIDTH_FOR_ICONS = 375;

function fitsLargeSize({ value, unit }: FigureProps) {
  return (
    value.length <= MAX_LARGE_VALUE_LENGTH[unit ? 'withUnit' : 'withoutUnit']
  );
}

/** A row of one card per figure, with equal heights and one value size. */
export function StatTiles({ figures }: { figures: FigureProps[] }) {
  const size = figures.every(fitsLargeSize) ? 28 : 22;
  const hasIcons = useWindowDimensions().width >= MIN_SCREEN_WIDTH_FOR_ICONS;

  return (
    <Columns>
      {figures.map(figure => (
        <Card key={figure.label} style={styles.tile}>
          <Figure
            size={size}
            {...figure}
            icon={hasIcons ? figure.icon : undefined}
          />
        </Card>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
