import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { toRadians } from '@/domain/angles';

import type { DayGeometry, Direction } from './solarGeometry';
import {
  calculateDayGeometry,
  calculateSunDirection,
  HOURS_PER_RADIAN,
} from './solarGeometry';

const DEFAULT_SAMPLE_COUNT = 48;
const ERBS_SHORT_DAY_LIMIT_RAD = toRadians(81.4);
const COLLARES_PEREIRA_PHASE_RAD = toRadians(60);
/** cos 89°. Both limits bound the direct irradiance near the horizon. */
const MIN_COS_ZENITH = 0.0175;
const MAX_BEAM_TRANSMITTANCE = 0.8;

export interface DayClimate {
  dayOfYear: number;
  /** Ratio of surface to extraterrestrial irradiation on a horizontal plane. */
  clearnessIndex: number;
  airTemperatureC: number;
}

export interface IrradianceSample {
  hourAngleRad: number;
  sunDirection: Direction;
  globalHorizontalKwPerM2: number;
  diffuseHorizontalKwPerM2: number;
  directNormalKwPerM2: number;
  /** Circumsolar share of the diffuse irradiance. */
  anisotropyIndex: number;
}

/** The part of the model that does not depend on the panel orientation. */
export interface DayWeather {
  airTemperatureC: number;
  sunsetHourAngleRad: number;
  stepHours: number;
  /** Midpoints of equal steps from sunrise to sunset; empty in polar night. */
  samples: IrradianceSample[];
}

/** Monthly correlation of Erbs, Klein and Duffie (1982). */
export function calculateErbsDiffuseFraction(
  clearnessIndex: number,
  sunsetHourAngleRad: number,
): number {
  const indexSquared = clearnessIndex ** 2;
  const indexCubed = clearnessIndex ** 3;
  const diffuseFraction =
    sunsetHourAngleRad <= ERBS_SHORT_DAY_LIMIT_RAD
      ? 1.391 -
        3.56 * clearnessIndex +
        4.189 * indexSquared -
        2.137 * indexCubed
      : 1.311 -
        3.022 * clearnessIndex +
        3.427 * indexSquared -
        1.821 * indexCubed;
  return clamp(diffuseFraction, 0, 1);
}

/** Unnormalized intraday weight of diffuse irradiance: Liu and Jordan (1960). */
function calculateLiuJordanWeight(
  hourAngleRad: number,
  sunsetHourAngleRad: number,
): number {
  return Math.cos(hourAngleRad) - Math.cos(sunsetHourAngleRad);
}

/** Ratio of the global to the diffuse weight: Collares-Pereira and Rabl (1979). */
function calculateCollaresPereiraRablFactor(
  hourAngleRad: number,
  sunsetHourAngleRad: number,
): number {
  const dayLengthTerm = Math.sin(
    sunsetHourAngleRad - COLLARES_PEREIRA_PHASE_RAD,
  );
  const intercept = 0.409 + 0.5016 * dayLengthTerm;
  const slope = 0.6609 - 0.4767 * dayLengthTerm;
  return intercept + slope * Math.cos(hourAngleRad);
}

function createIrradianceSample(
  geometry: DayGeometry,
  hourAngleRad: number,
  globalHorizontalKwPerM2: number,
  diffuseHorizontalKwPerM2: number,
): IrradianceSample {
  const sunDirection = calculateSunDirection(geometry, hourAngleRad);
  const directNormalKwPerM2 = Math.min(
    (globalHorizontalKwPerM2 - diffuseHorizontalKwPerM2) /
      Math.max(sunDirection.up, MIN_COS_ZENITH),
    MAX_BEAM_TRANSMITTANCE * geometry.extraterrestrialKwPerM2,
  );

  return {
    hourAngleRad,
    sunDirection,
    globalHorizontalKwPerM2,
    diffuseHorizontalKwPerM2,
    directNormalKwPerM2,
    anisotropyIndex: directNormalKwPerM2 / geometry.extraterrestrialKwPerM2,
  };
}

/** Distributes the daily irradiation over `sampleCount` steps of daylight. */
export function synthesizeDayWeather(
  lat: number,
  { dayOfYear, clearnessIndex, airTemperatureC }: DayClimate,
  sampleCount = DEFAULT_SAMPLE_COUNT,
): DayWeather {
  const geometry = calculateDayGeometry(lat, dayOfYear);
  const { sunsetHourAngleRad } = geometry;
  if (sunsetHourAngleRad === 0) {
    return { airTemperatureC, sunsetHourAngleRad, stepHours: 0, samples: [] };
  }

  const stepRad = (2 * sunsetHourAngleRad) / sampleCount;
  const stepHours = stepRad * HOURS_PER_RADIAN;
  const steps = range(sampleCount).map(index => {
    const hourAngleRad = (index + 0.5) * stepRad - sunsetHourAngleRad;
    const diffuseWeight = calculateLiuJordanWeight(
      hourAngleRad,
      sunsetHourAngleRad,
    );
    const globalWeight =
      diffuseWeight *
      calculateCollaresPereiraRablFactor(hourAngleRad, sunsetHourAngleRad);
    return { hourAngleRad, diffuseWeight, globalWeight };
  });

  const globalKwhPerM2 = clearnessIndex * geometry.extraterrestrialKwhPerM2;
  const diffuseKwhPerM2 =
    globalKwhPerM2 *
    calculateErbsDiffuseFraction(clearnessIndex, sunsetHourAngleRad);
  const globalScale =
    globalKwhPerM2 / stepHours / sumBy(steps, step => step.globalWeight);
  const diffuseScale =
    diffuseKwhPerM2 / stepHours / sumBy(steps, step => step.diffuseWeight);

  const samples = steps.map(({ hourAngleRad, diffuseWeight, globalWeight }) => {
    const globalKwPerM2 = globalWeight * globalScale;
    const diffuseKwPerM2 = Math.min(
      diffuseWeight * diffuseScale,
      globalKwPerM2,
    );
    return createIrradianceSample(
      geometry,
      hourAngleRad,
      globalKwPerM2,
      diffuseKwPerM2,
    );
  });
  return { airTemperatureC, sunsetHourAngleRad, stepHours, samples };
}
