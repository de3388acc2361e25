import type { ColorName } from './colors';
import { useAppTheme } from './useAppTheme';

/** Without `color`, the background is transparent. */
export function useBackgroundStyle(color: ColorName | undefined) {
  const { colors } = useAppTheme();
  return { backgroundColor: color ? colors[color] : 'transparent' };
}
