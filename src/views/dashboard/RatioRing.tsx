import { clamp } from 'es-toolkit/math/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/colors';
import { FONTS } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

const SIZE = 64;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 2;

/** The ring grows with its text up to this font scale. */
const MAX_FONT_SCALE = 2;

interface RingArcProps {
  startPct: number;
  endPct: number;
  color: ColorName;
}

/** Runs clockwise from the top. */
function RingArc({ startPct, endPct, color }: RingArcProps) {
  const { colors } = useAppTheme();
  const share = (endPct - startPct) / 100;
  const length = share * CIRCUMFERENCE - (share < 1 ? GAP_LENGTH : 0);
  if (length <= 0) return null;

  return (
    <Circle
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeDasharray={[length, CIRCUMFERENCE]}
      transform={`rotate(${(startPct / 100) * 360 - 90} ${CENTER} ${CENTER})`}
    />
  );
}

interface RatioRingProps {
  ratioPct: number | null;
  remainderColor: ColorName;
}

/** Decorative: the heading beside it has the percentage in its label. */
export function RatioRing({ ratioPct, remainderColor }: RatioRingProps) {
  const { formatPercent } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const scaledSize = SIZE * clamp(fontScale, 1, MAX_FONT_SCALE);
  const dimensions = { width: scaledSize, height: scaledSize };

  return (
    <View aria-hidden style={[styles.ring, dimensions]}>
      <Svg
        {...dimensions}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {ratioPct === null ? (
          <RingArc startPct={0} endPct={100} color="outlineVariant" />
        ) : (
          <>
            <RingArc startPct={0} endPct={ratioPct} color="selfSupplied" />
            <RingArc startPct={ratioPct} endPct={100} color={remainderColor} />
          </>
        )}
      </Svg>
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.percentage}>
        {formatPercent(ratioPct)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  percentage: { ...FONTS.bold, fontSize: 14, letterSpacing: -0.3 },
});
