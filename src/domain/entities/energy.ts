import { z } from 'zod';

import type { IsoDate, IsoDateTime, IsoMonth } from './primitives';
import { isoDateTimeSchema } from './primitives';

export const READING_INTERVAL_MS = 5 * 60_000;

const energyKwhSchema = z.number().nonnegative();

/** Consumption, import and export are null where they are not measured. */
export const energyTotalsSchema = z.object({
  productionKwh: energyKwhSchema,
  consumptionKwh: energyKwhSchema.nullable(),
  importKwh: energyKwhSchema.nullable(),
  exportKwh: energyKwhSchema.nullable(),
});

export const liveReadingSchema = z.object({
  /** When the inverter measured the values, not when they were fetched. */
  ts: isoDateTimeSchema,
  powerW: z.number().nonnegative(),
  loadPowerW: z.number().nonnegative().nullable(),
  /** Positive while importing, negative while exporting. */
  gridPowerW: z.number().nullable(),
  /** Positive while charging, negative while discharging. */
  batteryPowerW: z.number().nullable(),
  batterySocPct: z.number().min(0).max(100).nullable(),
  hasMeter: z.boolean(),
  /** The counters of the site-local date of `ts`, which can be a past date. */
  todayTotals: energyTotalsSchema,
});

export type EnergyTotals = z.infer<typeof energyTotalsSchema>;
export type LiveReading = z.infer<typeof liveReadingSchema>;

/**
 * Five minutes of energy, counted from `ts`. For all time
 * series, the site ID is part of the storage key.
 */
export interface Reading {
  ts: IsoDateTime;
  powerW: number;
  productionWh: number;
  consumptionWh: number | null;
  importWh: number | null;
  exportWh: number | null;
  source: 'live' | 'backfill';
}

/** A provider's counters for one day. */
export interface DailyEnergy extends EnergyTotals {
  date: IsoDate;
}

/** Amounts in the site's currency. */
export interface MoneyTotals {
  /** Avoided grid cost plus `feedInIncome`. Can be negative. */
  savings: number;
  feedInIncome: number;
  /** Null where import is not measured. */
  gridCost: number | null;
}

/** `fallback`: a market tariff, with the fixed tariff for some or all of the day. */
export const PRICE_BASES = ['fixed', 'market', 'fallback'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export interface DailyTotal extends DailyEnergy, MoneyTotals {
  /** Share of the daylight intervals that have a reading, 0 to 1. */
  completeness: number;
  /** Completeness is below 0.5. Does not apply to today, which is in progress. */
  missing: boolean;
  priceBasis: PriceBasis;
}

/** Sums of one month's daily totals, for figures that span all history. */
export interface MonthlyTotal {
  month: IsoMonth;
  productionKwh: number;
  savings: number;
  /** The part of `savings` from days whose price basis is `fallback`. */
  fallbackSavings: number;
  /** Some of `savings` uses the assumed self-consumption. */
  hasEstimatedSavings: boolean;
}
