import { zipWith } from 'es-toolkit/array/zipWith';
import { clamp } from 'es-toolkit/math/clamp';

import type { Coordinates } from '@/domain/entities/site';

/** Rows run from south to north. Columns run eastwards and cover 360°. */
export interface Grid {
  firstLat: number;
  lastLat: number;
  firstLon: number;
  stepDeg: number;
}

export function countRows({ firstLat, lastLat, stepDeg }: Grid): number {
  return (lastLat - firstLat) / stepDeg + 1;
}

export function countColumns({ stepDeg }: Grid): number {
  return 360 / stepDeg;
}

function interpolateLinear(
  startValues: number[],
  endValues: number[],
  fraction: number,
): number[] {
  return zipWith(
    startValues,
    endValues,
    (start, end) => start + (end - start) * fraction,
  );
}

/** Interpolates the values of four nodes. Wraps `lon` and clamps `lat`. */
export function interpolateBilinear(
  grid: Grid,
  { lat, lon }: Coordinates,
  readNode: (rowIndex: number, columnIndex: number) => number[],
): number[] {
  const row =
    (clamp(lat, grid.firstLat, grid.lastLat) - grid.firstLat) / grid.stepDeg;
  const column = (lon - grid.firstLon + 360) / grid.stepDeg;
  const westIndex = Math.floor(column) % countColumns(grid);
  const eastIndex = Math.ceil(column) % countColumns(grid);
  const interpolateRow = (rowIndex: number) =>
    interpolateLinear(
      readNode(rowIndex, westIndex),
      readNode(rowIndex, eastIndex),
      column % 1,
    );

  return interpolateLinear(
    interpolateRow(Math.floor(row)),
    interpolateRow(Math.ceil(row)),
    row % 1,
  );
}
