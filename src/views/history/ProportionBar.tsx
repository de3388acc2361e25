import { sumBy } from 'es-toolkit/math/sumBy';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface ProportionBarProps {
  parts: { value: number; color: ColorName }[];
  height: number;
}

/** Decorative: the figures beside it have the values. */
export function ProportionBar({ parts, height }: ProportionBarProps) {
  const { colors } = useAppTheme();
  const visibleParts = parts.filter(part => part.value > 0);
  const sum = sumBy(visibleParts, part => part.value);
  const trackStyle = {
    height,
    backgroundColor: sum === 0 ? colors.outlineVariant : undefined,
  };

  return (
    <View aria-hidden style={[styles.track, trackStyle]}>
      {visibleParts.map(({ value, color }) => {
        const partStyle = { flex: value / sum, backgroundColor: colors[color] };
        return <View key={color} style={partStyle} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    overflow: 'hidden',
    borderRadius: RADII.field,
  },
});
