import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({ name, size = 24, color = 'onSurface' }: IconProps) {
  const { colors } = useAppTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
