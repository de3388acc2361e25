import { clamp } from 'es-toolkit/math/clamp';

import type { Grid } from './grid';
import { calculateYearAngleRad } from './solarGeometry';

/**
 * Layout of one variable in climateTable.json. Each grid row is a base64 string,
 * so a lookup decodes only the adjacent rows. A node is `coefficientCount`
 * signed bytes: value = offset + scale × Σ coefficient × Fourier term.
 */
export interface TableFormat {
  grid: Grid;
  coefficientCount: number;
  offset: number;
  scale: number;
}

export const CLEARNESS_FORMAT: TableFormat = {
  grid: { firstLat: -59, lastLat: 71, firstLon: -179, stepDeg: 2 },
  coefficientCount: 5,
  offset: 0.5,
  scale: 1 / 255,
};

export const TEMPERATURE_FORMAT: TableFormat = {
  grid: { firstLat: -60, lastLat: 70, firstLon: -180, stepDeg: 5 },
  coefficientCount: 3,
  offset: 0,
  scale: 0.5,
};

/** Term `index` of 1, sin x, cos x, sin 2x, cos 2x, where x is the year angle. */
export function calculateFourierTerm(index: number, dayOfYear: number): number {
  const phaseRad = Math.ceil(index / 2) * calculateYearAngleRad(dayOfYear);
  return index % 2 === 0 ? Math.cos(phaseRad) : Math.sin(phaseRad);
}

export function clampClearnessIndex(clearnessIndex: number): number {
  return clamp(clearnessIndex, 0.1, 0.8);
}
