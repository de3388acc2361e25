import type { TextProps } from 'react-native';
import { Text } from 'react-native';

import type { ColorName } from '@/theme/colors';
import type { TextVariant } from '@/theme/typography';
import { TYPE_SCALE } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for a caption, otherwise `onSurface`. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'onSurfaceVariant' : 'onSurface',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useAppTheme();
  const textStyle = { color: colors[color], textAlign: align };

  return (
    <Text {...textProps} style={[TYPE_SCALE[variant], textStyle, style]} />
  );
}
