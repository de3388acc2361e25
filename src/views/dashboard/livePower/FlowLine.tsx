import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import type { Size } from '@/components/artwork/BackgroundSvg';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useAppTheme } from '@/theme/useAppTheme';

import type { PowerFlow } from './powerFlows';
import { getFlowColor } from './powerFlows';

const DOT_SIZE = 4;
const DOT_SPACING = 13;
const DOT_TIMING = { duration: 650, easing: Easing.linear };

/** A very short dash with round caps is a dot. */
const DOT_PATTERN = [0.1, DOT_SPACING - 0.1];
const ARROW_HEIGHT = 12;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function FlowDots({ path, isOutbound }: { path: string; isOutbound: boolean }) {
  const isScreenVisible = useIsScreenVisible();
  const distance = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: isOutbound
      ? DOT_SPACING - distance.get()
      : distance.get(),
  }));

  useEffect(() => {
    if (!isScreenVisible) return;
    // Reanimated skips the animation when the system reduces motion.
    distance.set(0);
    distance.set(withRepeat(withTiming(DOT_SPACING, DOT_TIMING), -1));
    return () => cancelAnimation(distance);
  }, [distance, isScreenVisible]);

  return (
    <AnimatedPath
      d={path}
      strokeWidth={DOT_SIZE}
      strokeDasharray={DOT_PATTERN}
      strokeDashoffset={DOT_SPACING}
      animatedProps={animatedProps}
    />
  );
}

interface FlowLineProps {
  flow: PowerFlow;
  size: Size;
  nodeX: number;
  isLive: boolean;
}

/** Runs from the top centre to a node. The arrow gives the direction without motion. */
export function FlowLine({ flow, size, nodeX, isLive }: FlowLineProps) {
  const { colors } = useAppTheme();
  const isActive = isLive && flow.direction !== 'idle';
  const isOutbound = flow.direction === 'outbound';

  const centerX = size.width / 2;
  const endY = size.height - ARROW_HEIGHT;
  const path = `M ${centerX} ${DOT_SIZE} C ${centerX} ${endY * 0.85} ${nodeX} ${endY * 0.3} ${nodeX} ${endY}`;
  const arrowPath = isOutbound
    ? `M ${nodeX - 4} ${endY + 4} l 4 4 l 4 -4`
    : `M ${nodeX - 4} ${endY + 8} l 4 -4 l 4 4`;

  return (
    <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={`${path} v ${ARROW_HEIGHT - DOT_SIZE}`}
        stroke={colors.onSurface}
        strokeOpacity={0.16}
      />
      {isActive && (
        <G stroke={colors[getFlowColor(flow)]}>
          <FlowDots path={path} isOutbound={isOutbound} />
          <Path d={arrowPath} />
        </G>
      )}
    </G>
  );
}
