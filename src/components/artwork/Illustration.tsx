import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/colors';
import { useAppTheme } from '@/theme/useAppTheme';

import { ILLUSTRATION_SHAPES } from './illustrationShapes';

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;

interface IllustrationProps {
  name: IllustrationName;
  scale?: number;
}

export function Illustration({ name, scale = 1 }: IllustrationProps) {
  const { colors } = useAppTheme();
  const Shape = ILLUSTRATION_SHAPES[name];

  return (
    <View aria-hidden>
      <Svg width={200 * scale} height={156 * scale} viewBox="0 0 200 156">
        <Circle cx={99} cy={82} r={72} fill={colors.surfaceVariant} />
        <Circle cx={146} cy={38} r={30} fill={SKY_COLORS.sun} opacity={0.22} />
        <Circle cx={146} cy={38} r={19} fill={SKY_COLORS.sun} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Shape />
        </G>
      </Svg>
    </View>
  );
}
