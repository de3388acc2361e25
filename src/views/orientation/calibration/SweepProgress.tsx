import { range } from 'es-toolkit/math/range';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { Quantity } from '@/components/figures/Quantity';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppTheme } from '@/theme/useAppTheme';
import { FlexibleSquare } from '@/views/orientation/FlexibleSquare';
import { useHeightLimits } from '@/views/orientation/illustrations/ScaledSvg';
import { PhoneShape } from '@/views/orientation/illustrations/shapes';
import { buildRadialPath } from '@/views/orientation/instruments/polarPaths';

const RING_SIZE = 288;
const RING_VIEW_BOX = `${-RING_SIZE / 2} ${-RING_SIZE / 2} ${RING_SIZE} ${RING_SIZE}`;
const SEGMENT_COUNT = 36;
const ANNOUNCEMENT_STEP_PCT = 25;
const LOOP_DURATION_MS = 3600;
const START_PHASE_RAD = 0.55;

function calculateFigureEightPoint(phaseRad: number) {
  'worklet';
  return { x: 80 * Math.sin(phaseRad), y: -38 * Math.sin(2 * phaseRad) };
}

const FIGURE_EIGHT_PATH = `M${range(72)
  .map(index => calculateFigureEightPoint((index * Math.PI) / 36))
  .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
  .join('L')}z`;

function ExamplePhone({ scale }: { scale: number }) {
  const phaseRad = useSharedValue(START_PHASE_RAD);
  const pose = useAnimatedStyle(() => {
    const { x, y } = calculateFigureEightPoint(phaseRad.get());
    return {
      transform: [
        { translateX: x * scale },
        { translateY: y * scale },
        { rotate: `${x / 2}deg` },
      ],
    };
  });

  useEffect(() => {
    const timing = { duration: LOOP_DURATION_MS, easing: Easing.linear };
    phaseRad.set(
      withRepeat(withTiming(START_PHASE_RAD + 2 * Math.PI, timing), -1),
    );
  }, [phaseRad]);

  return (
    <Animated.View style={[styles.phone, pose]}>
      <Svg width={44 * scale} height={80 * scale} viewBox="0 0 44 80">
        <PhoneShape transform="translate(22 40)" />
      </Svg>
    </Animated.View>
  );
}

/** A ring that fills with coverage, around a phone that shows the movement. */
export function SweepProgress({ progressPct }: { progressPct: number }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatPercent, formatPercentParts } = useFormatters();
  const { minHeight, maxHeight } = useHeightLimits(RING_SIZE);
  const filledCount = Math.floor((SEGMENT_COUNT * progressPct) / 100);
  const announcedPct = progressPct - (progressPct % ANNOUNCEMENT_STEP_PCT);
  useAnnouncement(announcedPct > 0 ? formatPercent(announcedPct) : null);

  return (
    <>
      <FlexibleSquare minSize={minHeight} maxSize={maxHeight}>
        {size => (
          <View aria-hidden style={styles.ring}>
            <Svg width={size} height={size} viewBox={RING_VIEW_BOX}>
              <G fill="none" strokeLinecap="round">
                {range(SEGMENT_COUNT).map(index => (
                  <Path
                    key={index}
                    d={buildRadialPath((360 * index) / SEGMENT_COUNT, 125, 140)}
                    stroke={
                      index < filledCount
                        ? colors.battery
                        : colors.outlineVariant
                    }
                    strokeWidth={7}
                  />
                ))}
                <Path
                  d={FIGURE_EIGHT_PATH}
                  stroke={colors.onSurfaceVariant}
                  strokeWidth={2}
                  strokeDasharray="2 7"
                />
              </G>
            </Svg>
            <ExamplePhone scale={size / RING_SIZE} />
          </View>
        )}
      </FlexibleSquare>
      <View
        accessible
        role="progressbar"
        aria-label={t('calibration.title')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={progressPct}
      >
        <Quantity {...formatPercentParts(progressPct)} size={52} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  phone: { position: 'absolute' },
});
