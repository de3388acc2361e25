import { mapValues } from 'es-toolkit/object/mapValues';

import type { EnergyTotals, LiveReading } from '@/domain/entities/energy';
import type { SiteLocation } from '@/domain/entities/site';
import { calculateDaylightMs } from '@/domain/sun/sunTimes';
import { HOUR_MS } from '@/domain/time/durations';
import { getDaySpan, getLocalDate } from '@/domain/time/localTime';

/** Daylight after which every inverter has started and reset its counters. */
const MAX_CARRY_OVER_DAYLIGHT_MS = 3 * HOUR_MS;

/** Relative difference between a day's last counter and its stored total. */
const CARRY_OVER_TOLERANCE = 0.05;

/** A portal in another time zone resets its counters this long before midnight. */
const MAX_EARLY_RESET_MS = 3 * HOUR_MS;

/** A counter below this share of the known energy was reset, not corrected. */
const MAX_RESET_SHARE = 0.5;

interface KnownEnergy {
  /** The sum of the readings of the live reading's date. */
  readingSum: EnergyTotals;
  storedTotal: EnergyTotals;
  previousDayTotal: EnergyTotals;
}

function getMagnitudeKwh(totals: EnergyTotals): number {
  return totals.productionKwh + (totals.consumptionKwh ?? 0);
}

/** Of two partial records of one day, returns the one that covers more energy. */
export function getLargerEnergy(
  first: EnergyTotals,
  second: EnergyTotals,
): EnergyTotals {
  return getMagnitudeKwh(first) > getMagnitudeKwh(second) ? first : second;
}

function repeatsTotal(counters: EnergyTotals, total: EnergyTotals): boolean {
  return (['productionKwh', 'consumptionKwh'] as const).some(field => {
    const totalKwh = total[field] ?? 0;
    return (
      Math.abs((counters[field] ?? 0) - totalKwh) <
      totalKwh * CARRY_OVER_TOLERANCE
    );
  });
}

/**
 * Returns the energy of the live reading's date. That is its counters, unless
 * they still show the previous day or were reset before the day ended.
 */
export function resolveLiveCounters(
  { ts, powerW, todayTotals: counters }: LiveReading,
  { readingSum, storedTotal, previousDayTotal }: KnownEnergy,
  location: SiteLocation,
): EnergyTotals {
  const timeMs = Date.parse(ts);
  const { startMs, endMs } = getDaySpan(
    getLocalDate(timeMs, location.timeZone),
    location.timeZone,
  );

  const isCarriedOver =
    repeatsTotal(counters, previousDayTotal) &&
    calculateDaylightMs({ startMs, endMs: timeMs }, location) <
      MAX_CARRY_OVER_DAYLIGHT_MS;
  // An inverter that fails to start keeps its production counter all day.
  const isFrozen =
    powerW === 0 &&
    readingSum.productionKwh === 0 &&
    counters.productionKwh > 0 &&
    counters.productionKwh === previousDayTotal.productionKwh;
  if (isCarriedOver || isFrozen) {
    const meteredSums = mapValues(counters, (counterKwh, field) =>
      counterKwh === null ? null : (readingSum[field] ?? 0),
    );
    return { ...meteredSums, productionKwh: readingSum.productionKwh };
  }

  // Earlier in the day, `storedTotal` could be an undetected carry-over.
  const knownEnergy =
    endMs - timeMs <= MAX_EARLY_RESET_MS
      ? getLargerEnergy(storedTotal, readingSum)
      : readingSum;
  const isReset =
    getMagnitudeKwh(counters) <
      getMagnitudeKwh(knownEnergy) * MAX_RESET_SHARE ||
    counters.productionKwh < knownEnergy.productionKwh * MAX_RESET_SHARE;
  return isReset ? knownEnergy : counters;
}
