import { StyleSheet, View } from 'react-native';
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

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {ratioPct === null ? (
          <RingArc startPct={0} endPct={100} color="outlineVariant" />
        ) : (
          <>
            <RingArc startPct={0} endPct={ratioPct} color="selfSupplied" />
            <RingArc startPct={ratioPct} endPct={100} color={remainderColor} />
          </>
        )}
      </Svg>
      <AppText maxFontSizeMultiplier={1.1} style={styles.percentage}>
        {formatPercent(ratioPct)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  percentage: { ...FONTS.bold, fontSize: 14, letterSpacing: -0.3 },
});
