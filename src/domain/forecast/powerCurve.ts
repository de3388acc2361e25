import { zipWith } from 'es-toolkit/array/zipWith';
import { clamp } from 'es-toolkit/math/clamp';
import { sum } from 'es-toolkit/math/sum';

import type { PanelOrientation } from '@/domain/entities/site';
import { HOUR_MS } from '@/domain/time/durations';

import type { DayWeather } from './irradiance';
import { calculatePanelNormal, calculatePowerKwPerKwp } from './panelPower';
import { HOURS_PER_RADIAN } from './solarGeometry';

const WATTS_PER_KILOWATT = 1000;

export interface PowerPoint {
  timeMs: number;
  powerW: number;
}

function integrateSegmentWh(
  start: PowerPoint,
  end: PowerPoint,
  untilMs: number,
): number {
  const elapsedMs = clamp(untilMs, start.timeMs, end.timeMs) - start.timeMs;
  if (elapsedMs === 0) return 0;

  const fraction = elapsedMs / (end.timeMs - start.timeMs);
  const meanPowerW =
    start.powerW + ((end.powerW - start.powerW) * fraction) / 2;
  return (meanPowerW * elapsedMs) / HOUR_MS;
}

/** Integrates `curve` from its start to `untilMs` by the trapezoidal rule. */
export function integratePowerKwh(
  curve: PowerPoint[],
  untilMs = Infinity,
): number {
  const segmentsWh = zipWith(curve.slice(0, -1), curve.slice(1), (start, end) =>
    integrateSegmentWh(start, end, untilMs),
  );
  return sum(segmentsWh) / WATTS_PER_KILOWATT;
}

/** Returns the curve of 1 kWp, with 0 W at both ends; empty in polar night. */
export function createUnitPowerCurve(
  { samples, sunsetHourAngleRad, airTemperatureC }: DayWeather,
  orientation: PanelOrientation,
  solarNoonMs: number,
): PowerPoint[] {
  if (samples.length === 0) return [];

  const normal = calculatePanelNormal(orientation);
  const toTimeMs = (hourAngleRad: number) =>
    Math.round(solarNoonMs + hourAngleRad * HOURS_PER_RADIAN * HOUR_MS);
  return [
    { timeMs: toTimeMs(-sunsetHourAngleRad), powerW: 0 },
    ...samples.map(sample => ({
      timeMs: toTimeMs(sample.hourAngleRad),
      powerW:
        calculatePowerKwPerKwp(sample, normal, airTemperatureC) *
        WATTS_PER_KILOWATT,
    })),
    { timeMs: toTimeMs(sunsetHourAngleRad), powerW: 0 },
  ];
}

export function scalePowerCurve(
  curve: PowerPoint[],
  totalKwh: number,
): PowerPoint[] {
  const curveKwh = integratePowerKwh(curve);
  const scale = curveKwh === 0 ? 0 : totalKwh / curveKwh;
  return curve.map(({ timeMs, powerW }) => ({
    timeMs,
    powerW: powerW * scale,
  }));
}
