import { sumBy } from 'es-toolkit/math/sumBy';

import { toRadians } from '@/domain/angles';
import type { PanelOrientation } from '@/domain/entities/site';

import type { DayWeather, IrradianceSample } from './irradiance';
import type { Direction } from './solarGeometry';

/** 14% for inverter, wiring and soiling: the default loss of PVGIS. */
export const SYSTEM_EFFICIENCY = 0.86;

const GROUND_ALBEDO = 0.2;
/** cos 85°. Bounds the circumsolar irradiance near the horizon. */
const MIN_COS_ZENITH = 0.0872;
/** Clean glass on crystalline silicon. */
const ANGULAR_LOSS_COEFFICIENT = 0.16;
const NORMAL_TRANSMITTANCE = 1 - Math.exp(-1 / ANGULAR_LOSS_COEFFICIENT);
const DIFFUSE_INCIDENCE_MODIFIER = 0.95;
/** Daytime air is warmer than the 24-hour mean of the climatology. */
const DAYTIME_AIR_OFFSET_K = 3;
const ROSS_COEFFICIENT_K_M2_PER_KW = 30;
const POWER_TEMPERATURE_COEFFICIENT_PER_K = -0.004;
const RATED_CELL_TEMPERATURE_C = 25;

export function calculatePanelNormal({
  tiltDeg,
  azimuthDeg,
}: PanelOrientation): Direction {
  const tiltRad = toRadians(tiltDeg);
  const azimuthRad = toRadians(azimuthDeg);
  return {
    east: Math.sin(tiltRad) * Math.sin(azimuthRad),
    north: Math.sin(tiltRad) * Math.cos(azimuthRad),
    up: Math.cos(tiltRad),
  };
}

/** Plane-of-array irradiance: Hay and Davies (1980). Direct includes circumsolar. */
export function transposeHayDavies(
  sample: IrradianceSample,
  cosIncidence: number,
  cosTilt: number,
): { directKwPerM2: number; diffuseKwPerM2: number } {
  const circumsolarKwPerM2 =
    sample.diffuseHorizontalKwPerM2 * sample.anisotropyIndex;
  const isotropicKwPerM2 = sample.diffuseHorizontalKwPerM2 - circumsolarKwPerM2;
  const reflectedKwPerM2 = GROUND_ALBEDO * sample.globalHorizontalKwPerM2;
  const cosZenith = Math.max(sample.sunDirection.up, MIN_COS_ZENITH);
  const skyViewFactor = (1 + cosTilt) / 2;

  return {
    directKwPerM2:
      (sample.directNormalKwPerM2 + circumsolarKwPerM2 / cosZenith) *
      cosIncidence,
    diffuseKwPerM2:
      isotropicKwPerM2 * skyViewFactor + reflectedKwPerM2 * (1 - skyViewFactor),
  };
}

/** Incidence angle modifier: Martin and Ruiz (2001). */
export function calculateMartinRuizModifier(cosIncidence: number): number {
  return (
    (1 - Math.exp(-cosIncidence / ANGULAR_LOSS_COEFFICIENT)) /
    NORMAL_TRANSMITTANCE
  );
}

/** Ross (1976). */
function calculateRossCellTemperatureC(
  airTemperatureC: number,
  irradianceKwPerM2: number,
): number {
  return (
    airTemperatureC +
    DAYTIME_AIR_OFFSET_K +
    ROSS_COEFFICIENT_K_M2_PER_KW * irradianceKwPerM2
  );
}

export function calculatePowerKwPerKwp(
  sample: IrradianceSample,
  normal: Direction,
  airTemperatureC: number,
): number {
  const { east, north, up } = sample.sunDirection;
  const cosIncidence = Math.max(
    0,
    east * normal.east + north * normal.north + up * normal.up,
  );
  const { directKwPerM2, diffuseKwPerM2 } = transposeHayDavies(
    sample,
    cosIncidence,
    normal.up,
  );
  const effectiveKwPerM2 =
    directKwPerM2 * calculateMartinRuizModifier(cosIncidence) +
    diffuseKwPerM2 * DIFFUSE_INCIDENCE_MODIFIER;
  const cellTemperatureC = calculateRossCellTemperatureC(
    airTemperatureC,
    effectiveKwPerM2,
  );
  const temperatureFactor =
    1 +
    POWER_TEMPERATURE_COEFFICIENT_PER_K *
      (cellTemperatureC - RATED_CELL_TEMPERATURE_C);

  return effectiveKwPerM2 * temperatureFactor * SYSTEM_EFFICIENCY;
}

export function calculateDayKwhPerKwp(
  { samples, stepHours, airTemperatureC }: DayWeather,
  orientation: PanelOrientation,
): number {
  const normal = calculatePanelNormal(orientation);
  return (
    stepHours *
    sumBy(samples, sample =>
      calculatePowerKwPerKwp(sample, normal, airTemperatureC),
    )
  );
}
