import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/theme/tokens';
import { FONTS } from '@/theme/typography';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

/** Five labels share one row, so they scale less than other text. */
const MAX_FONT_SCALE = 1.2;

interface TabBarItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  onPress,
}: TabBarItemProps) {
  const indicatorBackground = useBackgroundStyle(
    isSelected ? 'secondaryContainer' : 'surface',
  );

  return (
    <AppPressable
      role="tab"
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.indicator, indicatorBackground]}>
        <Icon
          name={icon}
          size={22}
          color={isSelected ? 'onSecondaryContainer' : 'onSurfaceVariant'}
        />
      </View>
      <AppText
        variant="axisLabel"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isSelected && FONTS.bold}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: RADII.card,
  },
});
