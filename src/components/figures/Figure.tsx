import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';
import { joinQuantity } from '@/translations/numberFormatters';

import { FigureGroup } from './FigureGroup';
import type { QuantityProps } from './Quantity';
import { Quantity } from './Quantity';
import { Swatch } from './Swatch';

export interface FigureProps extends Omit<QuantityProps, 'style'> {
  label: string;
  caption?: string;
  /** Links the figure to the chart series of this colour. */
  swatchColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
}

export function Figure({
  label,
  caption,
  swatchColor,
  icon,
  iconColor = 'production',
  ...quantity
}: FigureProps) {
  return (
    <FigureGroup
      labelParts={[label, joinQuantity(quantity), caption]}
      style={styles.figure}
    >
      <View style={styles.labelRow}>
        {swatchColor && <Swatch color={swatchColor} />}
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={22} color={iconColor} />}
      </View>
      <Quantity {...quantity} />
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
    </FigureGroup>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%', gap: SPACING.xxs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, flexShrink: 1 },
});
