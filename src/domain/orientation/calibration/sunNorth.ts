import { wrapBearingDeg } from '@/domain/angles';
import type { SunPosition } from '@/domain/sun/sunPosition';

/** Lower, shadows are faint. Higher, a 1° lean turns a shadow by over 2°. */
const MIN_ELEVATION_DEG = 5;
const MAX_ELEVATION_DEG = 65;

/** On a steeper phone, a shadow's direction is no longer its bearing. */
export const MAX_SIGHTING_TILT_DEG = 5;

export function rateSunElevation({
  elevationDeg,
}: SunPosition): 'suitable' | 'tooLow' | 'tooHigh' {
  if (elevationDeg < MIN_ELEVATION_DEG) return 'tooLow';
  return elevationDeg > MAX_ELEVATION_DEG ? 'tooHigh' : 'suitable';
}

/** The true bearing from the foot of a vertical object to its shadow's tip. */
export function calculateShadowBearingDeg({ azimuthDeg }: SunPosition): number {
  return wrapBearingDeg(azimuthDeg + 180);
}
