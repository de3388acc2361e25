import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RADII, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

type PanelSectionProps = PropsWithChildren<{
  title: string;
  description?: string;
}>;

export function PanelSection({
  title,
  description,
  children,
}: PanelSectionProps) {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.section, { backgroundColor: colors.surface }]}>
      <View>
        <Text variant="titleSmall" role="heading">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall">{description}</Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { padding: SPACING.md, gap: SPACING.sm, borderRadius: RADII.card },
});
