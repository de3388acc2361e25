import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.5;

interface SkeletonProps {
  height: number;
  radius?: number;
  /** Give one skeleton per screen a label. Screen readers skip the others. */
  label?: string;
}

export function Skeleton({
  height,
  radius = RADII.card,
  label,
}: SkeletonProps) {
  const background = useBackgroundStyle('surfaceVariant');
  const shapeStyle = { height, width: '100%', borderRadius: radius } as const;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system reduces motion.
    const fade = withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible={label !== undefined}
      role="progressbar"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[shapeStyle, background, pulseStyle]}
    />
  );
}
