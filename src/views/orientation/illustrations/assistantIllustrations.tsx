import { Circle, Ellipse, G, Path, Text } from 'react-native-svg';

import { FONTS } from '@/theme/typography';
import { useAppTheme } from '@/theme/useAppTheme';

import { ScaledSvg } from './ScaledSvg';
import { PhoneShape, RackShape, SunShape } from './shapes';

const SIZE = { width: 300, height: 160 };
const CLEARANCE_TEXT = '1 m';

function NeedleShape({ transform }: { transform: string }) {
  const { colors } = useAppTheme();
  return (
    <G transform={transform}>
      <Circle r={18} fill={colors.surface} />
      <Path d="M0 -14l5 14h-10z" fill={colors.error} />
      <Path d="M0 14l5 -14h-10z" fill={colors.outline} />
    </G>
  );
}

export function ClearanceIllustration() {
  const { colors } = useAppTheme();
  return (
    <ScaledSvg {...SIZE}>
      <SunShape transform="translate(188 26) scale(0.75)" />
      <Path d="M4 150h292" stroke={colors.outlineVariant} strokeWidth={3} />
      <RackShape transform="translate(6 50)" />
      <Path
        d="M160 100h68M167 93l-7 7 7 7M221 93l7 7 -7 7"
        stroke={colors.onSurfaceVariant}
        strokeWidth={2.5}
      />
      <Text
        x={194}
        y={88}
        textAnchor="middle"
        fontSize={16}
        fontFamily={FONTS.bold.fontFamily}
        fill={colors.onSurface}
      >
        {CLEARANCE_TEXT}
      </Text>
      <PhoneShape transform="translate(266 86) scale(1.15)" />
      <NeedleShape transform="translate(266 90)" />
    </ScaledSvg>
  );
}

export function DisturbanceIllustration() {
  const { colors } = useAppTheme();
  return (
    <ScaledSvg {...SIZE}>
      <G stroke={colors.production} strokeWidth={2.5} strokeDasharray="2 8">
        <Ellipse cx={136} cy={80} rx={104} ry={62} />
        <Ellipse cx={136} cy={80} rx={128} ry={77} />
      </G>
      <RackShape transform="translate(70 38) scale(0.88)" />
      <PhoneShape transform="translate(252 82) rotate(12) scale(1.15)" />
      <NeedleShape transform="translate(251 86) rotate(-70)" />
    </ScaledSvg>
  );
}

export function PhoneOnPanelIllustration() {
  const { colors } = useAppTheme();
  return (
    <ScaledSvg {...SIZE}>
      <SunShape transform="translate(34 30) scale(0.75)" />
      <Path d="M24 152h252" stroke={colors.outlineVariant} strokeWidth={3} />
      <RackShape transform="translate(52 18) scale(1.33)" />
      <G stroke={colors.surface} strokeWidth={3}>
        <PhoneShape transform="translate(152 68) skewX(-20) scale(0.92 0.8)" />
      </G>
    </ScaledSvg>
  );
}
