import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { SKY_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/tokens';

/** The illustration is the same in both themes. */
const COLORS = {
  zenith: '#0F2652',
  horizon: '#4F7BC4',
  sun: '#FFD477',
  hills: '#1F3A68',
  ground: '#101E3C',
  frontWall: '#F5F0E1',
  sideWall: '#D9CFB8',
  shadedPanel: '#5584DB',
};

const PANEL_COLUMN_COUNT = 4;
const PANEL_ROW_COUNT = 2;
const WINDOW_OFFSETS = [86, 132];

function House() {
  return (
    <G>
      <Path d="M62 244h152v80H62z" fill={COLORS.frontWall} />
      <Path d="M214 244l34-61 34 61v80h-68z" fill={COLORS.sideWall} />
      <Path d="M92 176h158l-39 72H50z" fill={COLORS.ground} />
      <G transform="translate(97 183) skewX(-29.5)">
        {range(PANEL_COLUMN_COUNT * PANEL_ROW_COUNT).map(index => {
          const column = index % PANEL_COLUMN_COUNT;
          const row = Math.floor(index / PANEL_COLUMN_COUNT);
          return (
            <Rect
              key={index}
              x={column * 35.5}
              y={row * 30}
              width={32}
              height={27}
              fill={column < 2 ? COLORS.shadedPanel : SKY_COLORS.panel}
            />
          );
        })}
      </G>
      {WINDOW_OFFSETS.map(x => (
        <Rect
          key={x}
          x={x}
          y={268}
          width={30}
          height={26}
          rx={3}
          fill={SKY_COLORS.sun}
        />
      ))}
      <Rect
        x={237}
        y={274}
        width={22}
        height={50}
        rx={3}
        fill={SKY_COLORS.navy}
      />
    </G>
  );
}

/**
 * Fills the remaining height. The view box holds the house and the sun. The sky
 * and the landscape extend beyond it to fill a frame of any aspect ratio.
 */
export function HouseIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="10 60 338 280"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="welcomeSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={COLORS.zenith} />
            <Stop offset={0.77} stopColor={COLORS.horizon} />
            <Stop offset={1} stopColor={COLORS.sideWall} />
          </LinearGradient>
          <RadialGradient id="welcomeGlow">
            <Stop offset={0} stopColor={SKY_COLORS.sun} stopOpacity={0.85} />
            <Stop offset={1} stopColor={SKY_COLORS.sun} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect
          x={-420}
          y={-220}
          width={1200}
          height={560}
          fill="url(#welcomeSky)"
        />
        <Path
          d="M-36 340a224 238 0 0 1 448 0"
          fill="none"
          stroke={SKY_COLORS.onSkyVariant}
          strokeWidth={2}
          strokeDasharray="1 8"
          strokeLinecap="round"
          opacity={0.8}
        />
        <Circle cx={262} cy={112} r={104} fill="url(#welcomeGlow)" />
        <Circle cx={262} cy={112} r={30} fill={COLORS.sun} />
        <Path
          d="M-420 290c200-50 350 44 420 10s170 0 250-10c50-2 80-2 108-14s200 30 422 14v50H-420z"
          fill={COLORS.hills}
        />
        <House />
        <Path
          d="M-420 328Q-90 330 0 322q179-16 358 0 90 8 422 6v12H-420z"
          fill={COLORS.ground}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    backgroundColor: COLORS.zenith,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
});
