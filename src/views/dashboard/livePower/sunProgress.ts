import { clamp } from 'es-toolkit/math/clamp';

import type { DashboardData } from '@/views/dashboard/dashboardData';

/** Returns 0 at sunrise and 1 at sunset. A polar day spans midnight to midnight. */
export function calculateSunProgress(
  { sunTimes, daySpan }: Pick<DashboardData, 'sunTimes' | 'daySpan'>,
  nowMs: number,
): number {
  const startMs = sunTimes.sunriseMs ?? daySpan.startMs;
  const endMs = sunTimes.sunsetMs ?? daySpan.endMs;
  return clamp((nowMs - startMs) / (endMs - startMs), 0, 1);
}
