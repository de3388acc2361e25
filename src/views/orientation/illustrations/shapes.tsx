import { Circle, G, Path, Rect } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

/** 44 by 80, centred on the origin, with its top edge up. */
export function PhoneShape({ transform }: { transform: string }) {
  const { colors } = useAppTheme();
  return (
    <G transform={transform}>
      <Rect
        x={-22}
        y={-40}
        width={44}
        height={80}
        rx={10}
        fill={colors.primary}
      />
      <Path d="M-5 -31h10" stroke={colors.onPrimary} strokeWidth={4} />
    </G>
  );
}

export function SunShape({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Circle r={15} fill={SKY_COLORS.sun} />
      <Path
        d="M0 -23v-6M0 23v6M-23 0h-6M23 0h6M16 16l4.5 4.5M-16 16l-4.5 4.5M16 -16l4.5 -4.5M-16 -16l-4.5 -4.5"
        stroke={SKY_COLORS.sun}
        strokeWidth={4}
      />
    </G>
  );
}

/** A rack in perspective, 150 by 100, with its top left at the origin. */
export function RackShape({ transform }: { transform: string }) {
  const { colors } = useAppTheme();
  return (
    <G transform={transform}>
      <Path
        d="M26 76v22M104 76v22M134 30v68"
        stroke={colors.outline}
        strokeWidth={4}
      />
      <Path d="M28 0h122l-28 76H0z" fill={SKY_COLORS.panel} />
      <Path
        d="M28 0h122l-28 76H0zM14 38h122M69 0L41 76M109 0L81 76"
        stroke={SKY_COLORS.navy}
        strokeWidth={3}
      />
    </G>
  );
}
