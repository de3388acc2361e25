import { memoize, range, sum } from 'es-toolkit';

import { INTERVALS_PER_HOUR } from '@/domain/energy/readingTime';
import type { PvSystem } from '@/domain/entities/site';
import { calculatePanelNormal } from '@/domain/forecast/panelPower';
import type { Direction } from '@/domain/forecast/solarGeometry';
import {
  calculateDayGeometry,
  calculateSunDirection,
} from '@/domain/forecast/solarGeometry';

export const INTERVALS_PER_DAY = 24 * INTERVALS_PER_HOUR;

const SOLAR_CONSTANT_W_PER_M2 = 1353;
const DIFFUSE_TO_DIRECT_RATIO = 0.12;
const PERFORMANCE_RATIO = 0.83;

export type Installation = Omit<PvSystem, 'capacityKwp'>;

interface ClearSkyDay {
  /** One value per interval, from solar midnight. */
  powersWPerKwp: number[];
  kwhPerKwp: number;
}

/** Direct irradiance from the air mass: Meinel and Meinel (1976). */
function calculateClearSkyPowerWPerKwp(sun: Direction, normal: Direction) {
  if (sun.up <= 0) return 0;
  const airMass = 1 / sun.up;
  const directWPerM2 = SOLAR_CONSTANT_W_PER_M2 * 0.7 ** (airMass ** 0.678);
  const cosIncidence = Math.max(
    0,
    sun.east * normal.east + sun.north * normal.north + sun.up * normal.up,
  );
  return (
    PERFORMANCE_RATIO * directWPerM2 * (cosIncidence + DIFFUSE_TO_DIRECT_RATIO)
  );
}

export function createClearSkyModel(
  installation: Installation,
): (dayOfYear: number) => ClearSkyDay {
  const normal = calculatePanelNormal(installation);

  return memoize((dayOfYear: number) => {
    const geometry = calculateDayGeometry(installation.lat, dayOfYear);
    const powersWPerKwp = range(INTERVALS_PER_DAY).map(index => {
      const hourAngleRad = 2 * Math.PI * (index / INTERVALS_PER_DAY - 0.5);
      const sun = calculateSunDirection(geometry, hourAngleRad);
      return calculateClearSkyPowerWPerKwp(sun, normal);
    });
    return {
      powersWPerKwp,
      kwhPerKwp: sum(powersWPerKwp) / INTERVALS_PER_HOUR / 1000,
    };
  });
}
