import { range } from 'es-toolkit/math/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { createTextStyle } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';
import { getCompassPoint } from '@/translations/compassPoint';

import { buildRadialPath, calculatePolarPoint } from './polarPaths';

export const DIAL_SIZE = 326;
export const DIAL_RADIUS = 142;
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;

const LABEL_RADIUS = 103;
const LABEL_SIZE = 48;
const MIN_FONT_SIZE = 11;
const MIN_EIGHT_POINT_DIAL_SIZE = 260;
const MINOR_TICKS = range(0, 360, 5)
  .map(angleDeg => buildRadialPath(angleDeg, 127, 134))
  .join('');
const MAJOR_TICKS = range(0, 360, 30)
  .map(angleDeg => buildRadialPath(angleDeg, 121, 134))
  .join('');

interface PointLabelProps {
  pointDeg: number;
  scale: number;
  bearingDeg: DerivedValue<number>;
}

/** Rotates against the rose, so that it stays upright. */
function PointLabel({ pointDeg, scale, bearingDeg }: PointLabelProps) {
  const { t } = useTranslation();
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearingDeg.get()}deg` }],
  }));
  const { x, y } = calculatePolarPoint(
    pointDeg,
    (100 * LABEL_RADIUS) / DIAL_SIZE,
  );
  const position = { left: `${50 + x}%`, top: `${50 + y}%` } as const;
  const isCardinal = pointDeg % 90 === 0;
  const fontSize = Math.max(MIN_FONT_SIZE, (isCardinal ? 18 : 12.5) * scale);
  const weight = isCardinal ? 'semiBold' : 'medium';

  return (
    <Animated.View style={[styles.label, position, rotation]}>
      <AppText
        variant={isCardinal ? 'subtitle' : 'caption'}
        color={pointDeg === 0 ? 'error' : undefined}
        allowFontScaling={false}
        style={createTextStyle(weight, fontSize, 1.3 * fontSize)}
      >
        {t(`common.compass.short.${getCompassPoint(pointDeg)}`)}
      </AppText>
    </Animated.View>
  );
}

interface CompassRoseProps {
  size: number;
  bearingDeg: DerivedValue<number>;
  targetDeg: number | null;
}

/** The rotating part of the dial, with `bearingDeg` at the top. */
export function CompassRose({ size, bearingDeg, targetDeg }: CompassRoseProps) {
  const { colors } = useAppTheme();
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-bearingDeg.get()}deg` }],
  }));
  const labelStepDeg = size >= MIN_EIGHT_POINT_DIAL_SIZE ? 45 : 90;

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
        <Path d={MINOR_TICKS} stroke={colors.outline} strokeWidth={1} />
        <Path
          d={MAJOR_TICKS}
          stroke={colors.onSurface}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {targetDeg !== null && (
          <Rect
            x={-8}
            y={-DIAL_RADIUS - 7}
            width={16}
            height={14}
            rx={5}
            fill={colors.success}
            transform={`rotate(${targetDeg})`}
          />
        )}
      </Svg>
      {range(0, 360, labelStepDeg).map(pointDeg => (
        <PointLabel
          key={pointDeg}
          pointDeg={pointDeg}
          scale={size / DIAL_SIZE}
          bearingDeg={bearingDeg}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    marginLeft: -LABEL_SIZE / 2,
    marginTop: -LABEL_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
