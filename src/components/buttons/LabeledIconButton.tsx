import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppPressable } from './AppPressable';

interface LabeledIconButtonProps {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  loading?: boolean;
}

export function LabeledIconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  disabled = false,
  loading = false,
}: LabeledIconButtonProps) {
  const { colors } = useAppTheme();

  return (
    <AppPressable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={styles.button}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
