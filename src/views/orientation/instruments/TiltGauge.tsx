import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { TOLERANCE_DEG } from '@/domain/orientation/session/alignment';
import { useAppTheme } from '@/theme/useAppTheme';
import { useSession } from '@/views/orientation/SessionProvider';

import { buildArcPath, buildRadialPath } from './polarPaths';
import { useSmoothedAngle } from './useSmoothedAngle';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const PANEL_LENGTH = 80;
const SCALE_RADIUS = 96;
const TICKS = [0, 15, 30, 45, 60, 75]
  .map(angleDeg => buildRadialPath(angleDeg, SCALE_RADIUS - 5, SCALE_RADIUS))
  .join('');

interface TiltGaugeProps {
  scale: number;
  targetDeg: number;
  hasReading: boolean;
  isOnTarget: boolean;
}

/** The panel from the side, over the target band. It animates on the UI thread. */
export const TiltGauge = memo(function TiltGauge({
  scale,
  targetDeg,
  hasReading,
  isOnTarget,
}: TiltGaugeProps) {
  const { colors } = useAppTheme();
  const tiltDeg = useSmoothedAngle(useSession().liveTiltDeg);
  const panel = useAnimatedProps(() => ({
    d: buildRadialPath(90 - tiltDeg.get(), 0, PANEL_LENGTH),
  }));
  const targetArc = buildArcPath(
    90 - targetDeg - TOLERANCE_DEG,
    90 - targetDeg + TOLERANCE_DEG,
    SCALE_RADIUS,
  );

  return (
    <View aria-hidden>
      <Svg width={112 * scale} height={104 * scale} viewBox="-12 -98 112 104">
        <G strokeLinecap="round">
          <Path
            d={`M-10 3h108${TICKS}`}
            stroke={colors.outline}
            strokeWidth={1.5}
          />
          <Path d={`${targetArc}L0 0z`} fill={colors.success} opacity={0.4} />
          <AnimatedPath
            animatedProps={panel}
            stroke={isOnTarget ? colors.success : colors.production}
            strokeWidth={hasReading ? 6 : 0}
          />
        </G>
      </Svg>
    </View>
  );
});
