import { range } from 'es-toolkit/math/range';

import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { HOUR_MS } from '@/domain/time/durations';
import type { TimeSpan } from '@/domain/time/localTime';

/** A counter below this share of its peak has been reset, not corrected. */
const RESET_SHARE = 0.5;

/** A counter can lag, and then add the energy of this period in one step. */
const MAX_COUNTER_LAG_MS = HOUR_MS;

/** Residential counters advance in steps of this size. */
const COUNTER_STEP_WH = 100;

export interface CounterSample {
  timeMs: number;
  counterWh: number;
}

interface CounterIncrease extends TimeSpan {
  energyWh: number;
}

/**
 * A decrease adds no energy. If the counter then advances from a low value, it
 * was reset. If it returns to its peak, only the excess over the peak is new.
 */
function listIncreases([
  first,
  ...samples
]: CounterSample[]): CounterIncrease[] {
  if (!first) return [];
  const increases: CounterIncrease[] = [];
  let previous = first;
  let peakWh = first.counterWh;

  for (const sample of samples) {
    const isAdvancingAfterReset =
      previous.counterWh < peakWh * RESET_SHARE &&
      sample.counterWh > previous.counterWh &&
      sample.counterWh < peakWh;
    if (isAdvancingAfterReset) peakWh = previous.counterWh;

    increases.push({
      startMs: previous.timeMs,
      endMs: sample.timeMs,
      energyWh: Math.max(0, sample.counterWh - peakWh),
    });
    peakWh = Math.max(peakWh, sample.counterWh);
    previous = sample;
  }
  return increases;
}

/**
 * Converts one day's ascending `samples` to Wh by interval start. The energy
 * of a gap is spread evenly. An increase that `maxPowerW` cannot have produced,
 * such as yesterday's total reappearing at dawn, counts as 0.
 */
export function calculateIntervalEnergies(
  samples: CounterSample[],
  maxPowerW = Infinity,
): Map<number, number> {
  const entries = listIncreases(samples).flatMap(
    ({ startMs, endMs, energyWh }) => {
      const maxHours = (endMs - startMs + MAX_COUNTER_LAG_MS) / HOUR_MS;
      const isPlausible = energyWh <= maxPowerW * maxHours + COUNTER_STEP_WH;
      const startTimesMs = range(startMs, endMs, READING_INTERVAL_MS);
      const intervalWh = isPlausible ? energyWh / startTimesMs.length : 0;
      return startTimesMs.map(timeMs => [timeMs, intervalWh] as const);
    },
  );
  return new Map(entries);
}
