import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';
import { TABULAR_FIGURES, TYPE_SCALE } from '@/theme/typography';

interface GuidanceRowProps {
  icon: IconName;
  text: string;
  variant: TextVariant;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function GuidanceRow({
  icon,
  text,
  variant,
  color,
  style,
}: GuidanceRowProps) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={TYPE_SCALE[variant].lineHeight} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1, ...TABULAR_FIGURES },
});
