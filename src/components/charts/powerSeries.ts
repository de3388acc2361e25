import type { PowerPoint } from '@/domain/forecast/powerCurve';
import { MINUTE_MS } from '@/domain/time/durations';

import type { ChartPoint } from './chartTypes';

const WATTS_PER_KILOWATT = 1000;

/** Some loggers report every 15 minutes, so one absent report is not a gap yet. */
export const MAX_READING_GAP_MS = 30 * MINUTE_MS;

/** Converts to kW, and interrupts the line between points over `maxGapMs` apart. */
export function toChartPoints(
  curve: PowerPoint[],
  maxGapMs = Infinity,
): ChartPoint[] {
  return curve.flatMap(({ timeMs, powerW }, index) => {
    const point = { x: timeMs, y: powerW / WATTS_PER_KILOWATT };
    const gapMs = timeMs - (curve[index - 1]?.timeMs ?? timeMs);
    return gapMs > maxGapMs ? [{ x: timeMs, y: null }, point] : [point];
  });
}

/** Returns null outside `curve` and between points over `maxGapMs` apart. */
export function interpolatePowerW(
  curve: PowerPoint[],
  timeMs: number,
  maxGapMs = Infinity,
): number | null {
  const before = curve.findLast(point => point.timeMs <= timeMs);
  const after = curve.find(point => point.timeMs >= timeMs);
  if (!before || !after) return null;

  const gapMs = after.timeMs - before.timeMs;
  if (gapMs > maxGapMs) return null;
  const fraction = gapMs === 0 ? 0 : (timeMs - before.timeMs) / gapMs;
  return before.powerW + (after.powerW - before.powerW) * fraction;
}
