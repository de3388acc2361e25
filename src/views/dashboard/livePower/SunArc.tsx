import { useId } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Size } from '@/components/artwork/BackgroundSvg';
import { SKY_COLORS } from '@/theme/colors';

/** From the card's edge to the ends of the arc. */
export const ARC_INSET = 36;

const ARC_TOP = 26;
const ARC_BOTTOM_INSET = 10;
const SUN_RADIUS = 9;
const GLOW_RADIUS = 26;

/** A crescent around the current point. */
const MOON_PATH = 'm -2 -9 a 9 9 0 1 0 11 11 a 8 8 0 0 1 -11 -11 z';

/** `x` and `y` are fractions of the artwork's size. */
const STARS = [
  { x: 0.07, y: 0.42, radius: 1 },
  { x: 0.13, y: 0.17, radius: 1.4 },
  { x: 0.29, y: 0.12, radius: 1 },
  { x: 0.2, y: 0.24, radius: 0.8 },
  { x: 0.68, y: 0.11, radius: 1.2 },
  { x: 0.96, y: 0.6, radius: 1 },
  { x: 0.84, y: 0.24, radius: 0.9 },
  { x: 0.93, y: 0.38, radius: 1.4 },
];

function getArcGeometry({ width, height }: Size, progress: number) {
  const baselineY = height - ARC_BOTTOM_INSET;
  const radiusX = width / 2 - ARC_INSET;
  const radiusY = baselineY - ARC_TOP;
  const x = width / 2 - radiusX * Math.cos(Math.PI * progress);
  const y = baselineY - radiusY * Math.sin(Math.PI * progress);
  const path = `M ${ARC_INSET} ${baselineY} A ${radiusX} ${radiusY} 0 0 1 ${x} ${y}`;
  return { x, y, path };
}

function ArcTrack({ path, transform }: { path: string; transform?: string }) {
  return (
    <Path
      d={path}
      transform={transform}
      fill="none"
      stroke={SKY_COLORS.onSky}
      strokeOpacity={0.3}
      strokeWidth={1.5}
      strokeDasharray={[3, 5]}
      strokeLinecap="round"
    />
  );
}

interface SunArcProps {
  size: Size;
  /** 0 at sunrise and 1 at sunset. */
  progress: number;
  color: string;
}

export function SunArc({ size, progress, color }: SunArcProps) {
  const glowId = useId();
  const { x, y, path } = getArcGeometry(size, progress);

  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.7} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <ArcTrack path={getArcGeometry(size, 1).path} />
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={GLOW_RADIUS} fill={`url(#${glowId})`} />
      <Circle cx={x} cy={y} r={SUN_RADIUS} fill={color} />
    </>
  );
}

export function NightArc({ size }: { size: Size }) {
  const apex = getArcGeometry(size, 0.5);
  const pathUpToMoon = getArcGeometry(size, 0.46).path;

  return (
    <>
      <ArcTrack path={pathUpToMoon} />
      <ArcTrack
        path={pathUpToMoon}
        transform={`translate(${size.width} 0) scale(-1 1)`}
      />
      <Path
        d={`M ${apex.x} ${apex.y} ${MOON_PATH}`}
        fill={SKY_COLORS.onSkyVariant}
      />
      {STARS.map(({ x, y, radius }) => (
        <Circle
          key={x}
          cx={x * size.width}
          cy={y * size.height}
          r={radius}
          fill={SKY_COLORS.onSkyVariant}
          opacity={0.7}
        />
      ))}
    </>
  );
}
