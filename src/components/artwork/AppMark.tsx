import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/colors';

/** The app icon: a sun above a tilted panel. Matches assets/source/mark.svg. */
export function AppMark({ size = 36 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={SKY_COLORS.navy} />
        <Circle cx={36} cy={35} r={16} fill={SKY_COLORS.sun} />
        <Path
          d="M69 64l4 13.5"
          stroke={SKY_COLORS.panel}
          strokeWidth={7}
          strokeLinecap="round"
        />
        <Path
          d="M23 76l56-31"
          stroke={SKY_COLORS.onSky}
          strokeWidth={10}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
