import { scaleLinear } from 'd3-scale';

import type { NumberRange } from '@/domain/entities/primitives';

const DEFAULT_TICK_COUNT = 3;

/** Labels that are closer than this share of the axis would overlap. */
const MIN_TICK_DISTANCE = 0.12;

/** A value can exceed the top tick by this share of it without adding a tick. */
const MAX_OVERSHOOT = 0.25;

export interface ValueAxis extends NumberRange {
  ticks: number[];
}

/** Returns 0 at `min` and 1 at `max`. */
export function getRangeFraction(value: number, { min, max }: NumberRange) {
  return (value - min) / (max - min);
}

/** Includes zero and every finite value. Spans 0 to 1 when all values are zero. */
export function createValueAxis(
  values: number[],
  approximateTickCount = DEFAULT_TICK_COUNT,
): ValueAxis {
  const finiteValues = values.filter(Number.isFinite);
  const lowest = Math.min(0, ...finiteValues);
  const highest = Math.max(0, ...finiteValues);
  if (lowest === highest) return { min: 0, max: 1, ticks: [0, 1] };

  const roundTicks = scaleLinear()
    .domain([lowest, highest])
    .nice(approximateTickCount)
    .ticks(approximateTickCount);

  const topTick =
    roundTicks.find(tick => tick * (1 + MAX_OVERSHOOT) >= highest) ?? highest;

  // Only the top extends to a tick, so small negative values take little space.
  // victory-native applies `nice()` to the domain, and the labels must match it.
  const [min = lowest, max = highest] = scaleLinear()
    .domain([lowest, Math.max(highest, topTick)])
    .nice()
    .domain();

  const ticks = roundTicks.filter(tick => tick >= min && tick <= max);
  const needsNegativeTick =
    ticks[0] === 0 && getRangeFraction(0, { min, max }) >= MIN_TICK_DISTANCE;
  return { min, max, ticks: needsNegativeTick ? [min, ...ticks] : ticks };
}
