import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Shown at the end of the title row, such as a unit or a badge. */
  accessory?: ReactNode;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  accessory,
  color = 'surface',
  style,
  children,
}: CardProps) {
  const background = useBackgroundStyle(color);

  return (
    <View style={[styles.card, background, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="cardTitle" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
