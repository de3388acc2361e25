import { range } from 'es-toolkit/math/range';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

/** Larger than any cell, which clips it. */
const SIZE = 120;
const STRIPE_SPACING = 8;

const STRIPES_PATH = range(0, 2 * SIZE, STRIPE_SPACING)
  .map(offset => `M${offset} 0L0 ${offset}`)
  .join('');

export function Hatching() {
  const { colors } = useAppTheme();

  return (
    <Svg testID="hatching" width={SIZE} height={SIZE} style={styles.stripes}>
      <Path d={STRIPES_PATH} stroke={colors.outlineVariant} strokeWidth={1.5} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  stripes: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
