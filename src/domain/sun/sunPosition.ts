import { getPosition } from 'suncalc';

import type { Coordinates } from '@/domain/entities/site';

/** The geometric −0.833° of sunrise plus the 0.484° refraction that suncalc adds. */
const SUNRISE_ELEVATION_DEG = -0.349;

export interface SunPosition {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Above the horizon, including refraction. */
  elevationDeg: number;
}

export function getSunPosition(
  timeMs: number,
  { lat, lon }: Coordinates,
): SunPosition {
  const { azimuth, altitude } = getPosition(new Date(timeMs), lat, lon);
  return { azimuthDeg: azimuth, elevationDeg: altitude };
}

/** True between sunrise and sunset, and throughout polar day. */
export function isDaylight(timeMs: number, coordinates: Coordinates): boolean {
  return (
    getSunPosition(timeMs, coordinates).elevationDeg > SUNRISE_ELEVATION_DEG
  );
}
