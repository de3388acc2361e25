import { clamp } from 'es-toolkit/math/clamp';

import { toRadians } from '@/domain/angles';
import { DAYS_PER_YEAR } from '@/domain/time/durations';

const SOLAR_CONSTANT_KW_PER_M2 = 1.367;
const OBLIQUITY_RAD = toRadians(23.45);

export const HOURS_PER_RADIAN = 12 / Math.PI;

export interface DayGeometry {
  latitudeRad: number;
  declinationRad: number;
  /** 0 in polar night, π in polar day. */
  sunsetHourAngleRad: number;
  /** Normal to the beam, above the atmosphere. */
  extraterrestrialKwPerM2: number;
  /** Daily total on a horizontal plane, above the atmosphere. */
  extraterrestrialKwhPerM2: number;
}

/** A unit vector in the local horizon frame. */
export interface Direction {
  east: number;
  north: number;
  up: number;
}

export function calculateYearAngleRad(dayOfYear: number): number {
  return (2 * Math.PI * dayOfYear) / DAYS_PER_YEAR;
}

/** Cooper (1969). */
function calculateCooperDeclinationRad(dayOfYear: number): number {
  return OBLIQUITY_RAD * Math.sin(calculateYearAngleRad(284 + dayOfYear));
}

/** Duffie and Beckman, Solar Engineering of Thermal Processes, chapter 1. */
export function calculateDayGeometry(
  lat: number,
  dayOfYear: number,
): DayGeometry {
  const latitudeRad = toRadians(lat);
  const declinationRad = calculateCooperDeclinationRad(dayOfYear);
  const sineProduct = Math.sin(latitudeRad) * Math.sin(declinationRad);
  const cosineProduct = Math.cos(latitudeRad) * Math.cos(declinationRad);
  const sunsetHourAngleRad = Math.acos(
    clamp(-sineProduct / cosineProduct, -1, 1),
  );
  const extraterrestrialKwPerM2 =
    SOLAR_CONSTANT_KW_PER_M2 *
    (1 + 0.033 * Math.cos(calculateYearAngleRad(dayOfYear)));
  const cosZenithIntegralRad =
    2 *
    (cosineProduct * Math.sin(sunsetHourAngleRad) +
      sineProduct * sunsetHourAngleRad);

  return {
    latitudeRad,
    declinationRad,
    sunsetHourAngleRad,
    extraterrestrialKwPerM2,
    extraterrestrialKwhPerM2:
      extraterrestrialKwPerM2 * cosZenithIntegralRad * HOURS_PER_RADIAN,
  };
}

/** `hourAngleRad` is 0 at solar noon and negative in the morning. */
export function calculateSunDirection(
  { latitudeRad, declinationRad }: DayGeometry,
  hourAngleRad: number,
): Direction {
  const sinLatitude = Math.sin(latitudeRad);
  const cosLatitude = Math.cos(latitudeRad);
  const sinDeclination = Math.sin(declinationRad);
  const cosDeclination = Math.cos(declinationRad);
  const meridianComponent = cosDeclination * Math.cos(hourAngleRad);

  return {
    east: -cosDeclination * Math.sin(hourAngleRad),
    north: cosLatitude * sinDeclination - sinLatitude * meridianComponent,
    up: sinLatitude * sinDeclination + cosLatitude * meridianComponent,
  };
}
