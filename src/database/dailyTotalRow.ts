import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import type { DailyTotal } from '@/domain/entities/energy';
import { PRICE_BASES } from '@/domain/entities/energy';
import { isoDateSchema } from '@/domain/entities/primitives';

const DECIMAL_COUNT = 4;

const energyKwhSchema = z.number().nonnegative();

/** A daily total in the compact form that storage and backups hold. */
export const dailyTotalRowSchema = z.tuple([
  isoDateSchema, // date
  energyKwhSchema, // productionKwh
  energyKwhSchema.nullable(), // consumptionKwh
  energyKwhSchema.nullable(), // importKwh
  energyKwhSchema.nullable(), // exportKwh
  z.number().min(0).max(1), // completeness
  z.boolean(), // missing
  z.number(), // savings
  z.number(), // feedInIncome
  z.number().nullable(), // gridCost
  z.enum(PRICE_BASES), // priceBasis
]);

export type DailyTotalRow = z.infer<typeof dailyTotalRowSchema>;

function roundMetered(value: number | null): number | null {
  return value === null ? null : round(value, DECIMAL_COUNT);
}

export function encodeDailyTotal(total: DailyTotal): DailyTotalRow {
  return [
    total.date,
    round(total.productionKwh, DECIMAL_COUNT),
    roundMetered(total.consumptionKwh),
    roundMetered(total.importKwh),
    roundMetered(total.exportKwh),
    round(total.completeness, DECIMAL_COUNT),
    total.missing,
    round(total.savings, DECIMAL_COUNT),
    round(total.feedInIncome, DECIMAL_COUNT),
    roundMetered(total.gridCost),
    total.priceBasis,
  ];
}

export function decodeDailyTotal(row: DailyTotalRow): DailyTotal {
  return {
    date: row[0],
    productionKwh: row[1],
    consumptionKwh: row[2],
    importKwh: row[3],
    exportKwh: row[4],
    completeness: row[5],
    missing: row[6],
    savings: row[7],
    feedInIncome: row[8],
    gridCost: row[9],
    priceBasis: row[10],
  };
}
