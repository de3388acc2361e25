import type { PanelOrientation } from '@/domain/entities/site';

import type { MonthWeather } from './typicalYear';
import { calculateYearKwhPerKwp } from './typicalYear';

/**
 * Returns the equator-facing orientation with the highest yearly yield, in whole
 * degrees. The yield is unimodal in tilt, so a binary search finds its maximum.
 */
export function findBestOrientation(
  lat: number,
  yearWeather: MonthWeather[],
): PanelOrientation {
  const azimuthDeg = lat >= 0 ? 180 : 0;
  const calculateYield = (tiltDeg: number) =>
    calculateYearKwhPerKwp(yearWeather, { tiltDeg, azimuthDeg });

  let lowerDeg = 0;
  let upperDeg = 90;
  while (lowerDeg < upperDeg) {
    const middleDeg = Math.floor((lowerDeg + upperDeg) / 2);
    if (calculateYield(middleDeg + 1) > calculateYield(middleDeg)) {
      lowerDeg = middleDeg + 1;
    } else {
      upperDeg = middleDeg;
    }
  }
  return { tiltDeg: lowerDeg, azimuthDeg };
}
