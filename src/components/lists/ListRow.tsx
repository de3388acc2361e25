import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

export const ICON_TILE_SIZE = 40;

interface RowContentProps {
  icon?: IconName;
  title: string;
  /** The current value or a short description, shown below the title. */
  value?: string;
  destructive?: boolean;
}

function RowContent({ icon, title, value, destructive }: RowContentProps) {
  // Large text needs the icon tile's width to keep long words on one line.
  const hasLargeText = useHasLargeText();
  const color = destructive ? 'error' : 'onSurface';
  const tileBackground = useBackgroundStyle(
    destructive ? 'errorContainer' : 'surfaceVariant',
  );

  return (
    <>
      {icon && !hasLargeText && (
        <View style={[styles.iconTile, tileBackground]}>
          <Icon name={icon} size={22} color={color} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {value !== undefined && <AppText variant="caption">{value}</AppText>}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Without it the row only shows information. */
  onPress?: () => void;
  disabled?: boolean;
  /** A separate control or a badge, shown instead of the chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  onPress,
  disabled,
  accessory,
  ...content
}: ListRowProps) {
  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable
          label={joinLabel([content.title, content.value])}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          <RowContent {...content} />
          {!accessory && !content.destructive && (
            <Icon name="chevron-right" size={22} color="onSurfaceVariant" />
          )}
        </AppPressable>
      ) : (
        <View accessible style={[styles.content, styles.topAligned]}>
          <RowContent {...content} />
        </View>
      )}
      {accessory}
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

/** The switch is the screen-reader control; the whole row is its touch target. */
export function SwitchRow({
  checked,
  onChange,
  disabled = false,
  ...content
}: SwitchRowProps) {
  return (
    <Pressable
      testID="switch-row"
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={styles.content}>
        <RowContent {...content} />
      </View>
      <Switch
        accessible
        // The native switch is not a View, so it does not translate aria-* props.
        accessibilityLabel={content.title}
        accessibilityState={{ checked, disabled }}
        disabled={disabled}
        value={checked}
        onValueChange={onChange}
        style={disabled && styles.disabledSwitch}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingLeft: SPACING.lg,
    paddingVertical: 10,
  },
  topAligned: { alignItems: 'flex-start' },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  text: { flex: 1, alignSelf: 'center' },
  disabledSwitch: { opacity: 0.5 },
});
