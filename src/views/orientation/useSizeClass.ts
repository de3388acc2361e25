import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

const MIN_SAFE_HEIGHTS = { small: 690, medium: 760, large: 960 };

/** In a narrower window, wrapped text takes the height of a full-size dial. */
const MIN_DIAL_LAYOUT_WIDTH = 360;

/** Classifies the window by its width, the height of its safe area and the font scale. */
export function useSizeClass() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const safeHeight = height - top - bottom;

  if (safeHeight >= MIN_SAFE_HEIGHTS.large && width >= MAX_CONTENT_WIDTH)
    return 'large';
  if (hasLargeText || width < MIN_DIAL_LAYOUT_WIDTH) return 'extraSmall';
  if (safeHeight >= MIN_SAFE_HEIGHTS.medium) return 'medium';
  return safeHeight >= MIN_SAFE_HEIGHTS.small ? 'small' : 'extraSmall';
}
