import { maxBy } from 'es-toolkit/array/maxBy';
import { range } from 'es-toolkit/math/range';
import { vec3 } from 'gl-matrix';

import type { Vector3 } from '@/domain/entities/motion';
import { createVector } from '@/domain/orientation/vectors';

const CELL_COUNT = 32;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** A Fibonacci lattice: the centres of cells of nearly equal area. */
const CELL_DIRECTIONS = range(CELL_COUNT).map((index): Vector3 => {
  const z = 1 - (2 * index + 1) / CELL_COUNT;
  const radius = Math.sqrt(1 - z * z);
  const angleRad = index * GOLDEN_ANGLE_RAD;
  return [radius * Math.cos(angleRad), radius * Math.sin(angleRad), z];
});

/** The share of all directions from `centre` that has a point, 0 to 1. */
export function calculateSphereCoverage(
  points: Vector3[],
  centre: Vector3,
): number {
  const direction = createVector();
  const cells = points.map(point => {
    vec3.subtract(direction, point, centre);
    return maxBy(CELL_DIRECTIONS, cell => vec3.dot(cell, direction));
  });
  return new Set(cells).size / CELL_COUNT;
}
