import type { PressableProps, Role, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/tokens';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, and pressed and disabled states. */
export function AppPressable({
  label,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: AppPressableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
