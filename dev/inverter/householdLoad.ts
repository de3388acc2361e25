import { INTERVALS_PER_HOUR } from '@/domain/energy/readingTime';
import { calculateYearAngleRad } from '@/domain/forecast/solarGeometry';

import { calculatePeak, sampleNoise, sampleSmoothNoise } from '../noise';
import { INTERVALS_PER_DAY } from './clearSky';

const OCCUPANCY_SEED = 11;
const ACTIVITY_SEED = 12;
const APPLIANCE_SEED = 13;

const STANDBY_W = 240;
const APPLIANCE_W = 1500;

/**
 * About 5,000 kWh a year, more of it in winter: three meals and one run of a
 * large appliance a day. The result maps an interval index to watts.
 */
export function createLoadCurve(
  epochDay: number,
  dayOfYear: number,
): (intervalIndex: number) => number {
  const seasonFactor = 1 + 0.25 * Math.cos(calculateYearAngleRad(dayOfYear));
  const dayFactor =
    seasonFactor * (0.7 + 0.6 * sampleNoise(OCCUPANCY_SEED, epochDay));
  const applianceHour = 9 + 9 * sampleNoise(APPLIANCE_SEED, epochDay);

  return intervalIndex => {
    const hour = intervalIndex / INTERVALS_PER_HOUR;
    const position = epochDay * INTERVALS_PER_DAY + intervalIndex;
    const activity = 0.6 + 0.8 * sampleSmoothNoise(ACTIVITY_SEED, position / 4);
    const routineW =
      700 * calculatePeak(hour, 7.2, 1) +
      500 * calculatePeak(hour, 13, 2) +
      950 * calculatePeak(hour, 19.5, 2.2);
    return (
      STANDBY_W +
      routineW * dayFactor * activity +
      APPLIANCE_W * calculatePeak(hour, applianceHour, 0.5)
    );
  };
}
