import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';
import { useSession } from '@/views/orientation/SessionProvider';

import { CompassRose, DIAL_RADIUS, DIAL_VIEW_BOX } from './CompassRose';
import { buildArcPath } from './polarPaths';
import { useSmoothedAngle } from './useSmoothedAngle';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CompassDialProps {
  size: number;
  targetDeg: number | null;
  isOnTarget: boolean;
}

/** Fills a square of `size`. It animates on the UI thread, without a React render. */
export const CompassDial = memo(function CompassDial({
  size,
  targetDeg,
  isOnTarget,
}: CompassDialProps) {
  const { colors } = useAppTheme();
  const bearingDeg = useSmoothedAngle(useSession().liveBearingDeg);
  const deviationArc = useAnimatedProps(() => ({
    d: buildArcPath(
      0,
      targetDeg === null ? 0 : targetDeg - bearingDeg.get(),
      DIAL_RADIUS,
    ),
  }));

  return (
    <View aria-hidden style={styles.dial}>
      <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
        <Circle
          r={DIAL_RADIUS}
          fill={isOnTarget ? colors.surface : colors.background}
          stroke={isOnTarget ? colors.success : colors.outlineVariant}
          strokeWidth={isOnTarget ? 5 : 1.5}
        />
        <AnimatedPath
          animatedProps={deviationArc}
          fill="none"
          stroke={isOnTarget ? colors.success : colors.production}
          strokeWidth={targetDeg === null ? 0 : 6}
          strokeLinecap="round"
        />
        <Path d={`M0 ${-DIAL_RADIUS - 7}l-9 -14h18z`} fill={colors.onSurface} />
      </Svg>
      <CompassRose size={size} bearingDeg={bearingDeg} targetDeg={targetDeg} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Clips the corners of the rotated rose, which would intercept touches.
  dial: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
  },
});
