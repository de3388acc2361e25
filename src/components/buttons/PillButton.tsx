import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { AppPressable } from './AppPressable';

const VARIANT_COLORS = {
  primary: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'surfaceVariant', content: 'onSurface' },
  success: { container: 'success', content: 'onSuccess' },
  warning: { container: 'warning', content: 'onWarning' },
  danger: { container: 'error', content: 'onError' },
  text: { container: undefined, content: 'primary' },
  dangerText: { container: undefined, content: 'error' },
} as const;

/** For every filled variant, because amber turns brown at the disabled opacity. */
const DISABLED_COLORS = {
  container: 'outlineVariant',
  content: 'onSurface',
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

interface PillButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  /** The minimum heights are 48, 54 and 64. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps a long label instead of truncating it. */
export function PillButton({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  disabled = false,
  loading = false,
  style,
}: PillButtonProps) {
  const { colors } = useAppTheme();
  const isFilled = VARIANT_COLORS[variant].container !== undefined;
  const { container, content } =
    disabled && isFilled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const background = useBackgroundStyle(container);

  return (
    <AppPressable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[size], background, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!loading && icon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={size === 'large' ? 'subtitle' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  small: { minHeight: MIN_TOUCH_SIZE },
  medium: { minHeight: 54 },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
});
