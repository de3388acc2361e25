import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';

import type { PricePoint } from '@/domain/entities/pricePoint';
import { MINUTE_MS } from '@/domain/time/durations';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/**
 * Sorts `points` and removes overlaps. The finer resolution takes precedence,
 * then the lower index.
 */
export function mergePricePoints(points: PricePoint[]): PricePoint[] {
  const candidates = points.map(point => ({
    point,
    quarterHoursMs: range(
      Date.parse(point.start),
      Date.parse(point.end),
      QUARTER_HOUR_MS,
    ),
  }));
  const finestFirst = sortBy(candidates, [
    candidate => candidate.quarterHoursMs.length,
  ]);

  const coveredMs = new Set<number>();
  const merged: PricePoint[] = [];
  for (const { point, quarterHoursMs } of finestFirst) {
    if (quarterHoursMs.some(startMs => coveredMs.has(startMs))) continue;
    quarterHoursMs.forEach(startMs => coveredMs.add(startMs));
    merged.push(point);
  }
  return sortBy(merged, ['start']);
}
