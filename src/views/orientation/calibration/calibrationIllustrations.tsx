import { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';
import { ScaledSvg } from '@/views/orientation/illustrations/ScaledSvg';
import { PhoneShape, SunShape } from '@/views/orientation/illustrations/shapes';
import { buildArcPath } from '@/views/orientation/instruments/polarPaths';

const TURN_ARROW = `${buildArcPath(-110, 0, 96)}m-10 -9l10 9l-10 10`;

/** A table from above, before or after the half turn. */
export function LevelIllustration({ isTurned }: { isTurned: boolean }) {
  const { colors } = useAppTheme();
  return (
    <ScaledSvg width={300} height={260}>
      <Rect width={300} height={260} rx={28} fill={colors.surfaceVariant} />
      <Path
        d="M0 65h300M0 130h300M0 195h300"
        stroke={colors.background}
        strokeWidth={2}
      />
      <G transform="translate(150 130)">
        <PhoneShape transform={`rotate(${isTurned ? 180 : 0}) scale(1.9)`} />
        <Path
          d="M0 24v-48m-15 15l15 -15 15 15"
          transform={`rotate(${isTurned ? 180 : 0})`}
          stroke={colors.onPrimary}
          strokeWidth={5}
        />
        {isTurned && (
          <G stroke={colors.success} strokeWidth={5}>
            <Path d={TURN_ARROW} transform="rotate(145)" />
            <Path d={TURN_ARROW} transform="rotate(325)" />
          </G>
        )}
      </G>
    </ScaledSvg>
  );
}

/** From above: the sun, a post, its shadow, and the phone beside the shadow. */
export function ShadowIllustration() {
  const { colors } = useAppTheme();
  return (
    <ScaledSvg width={300} height={260}>
      <Rect width={300} height={260} rx={28} fill={colors.primaryContainer} />
      <G transform="translate(140 126) rotate(48)">
        <SunShape transform="translate(0 118)" />
        <Path
          d="M-11 52V-138a11 11 0 0 1 22 0V52z"
          fill={colors.shadow}
          opacity={0.45}
        />
        <Circle
          cy={52}
          r={12}
          fill={colors.surface}
          stroke={colors.outline}
          strokeWidth={4}
        />
        <PhoneShape transform="translate(45 -44) scale(1.45)" />
        <Path
          d="M45 -22v-40m-12 12l12 -12 12 12"
          stroke={colors.onPrimary}
          strokeWidth={4}
        />
      </G>
    </ScaledSvg>
  );
}
