import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import type { DailyTotal } from '@/domain/entities/energy';
import { PRICE_BASES } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import { isoDateSchema } from '@/domain/entities/primitives';

import { isAmount, isMeteredAmount, roundMeteredAmount } from './amounts';

const DECIMAL_COUNT = 4;
const ROW_LENGTH = 11;

/** A daily total in the compact form that storage and backups hold. */
export type DailyTotalRow = [
  date: IsoDate,
  productionKwh: number,
  consumptionKwh: number | null,
  importKwh: number | null,
  exportKwh: number | null,
  completeness: number,
  missing: boolean,
  savings: number,
  feedInIncome: number,
  gridCost: number | null,
  priceBasis: DailyTotal['priceBasis'],
];

function isDailyTotalRow(row: unknown): row is DailyTotalRow {
  return (
    Array.isArray(row) &&
    row.length === ROW_LENGTH &&
    isoDateSchema.safeParse(row[0]).success &&
    isAmount(row[1]) &&
    isMeteredAmount(row[2]) &&
    isMeteredAmount(row[3]) &&
    isMeteredAmount(row[4]) &&
    isAmount(row[5]) &&
    row[5] <= 1 &&
    typeof row[6] === 'boolean' &&
    Number.isFinite(row[7]) &&
    Number.isFinite(row[8]) &&
    (row[9] === null || Number.isFinite(row[9])) &&
    PRICE_BASES.includes(row[10])
  );
}

export const dailyTotalRowSchema = z.custom<DailyTotalRow>(
  isDailyTotalRow,
  'Expected a daily total row with non-negative energy and finite money',
);

export function encodeDailyTotal(total: DailyTotal): DailyTotalRow {
  return [
    total.date,
    round(total.productionKwh, DECIMAL_COUNT),
    roundMeteredAmount(total.consumptionKwh, DECIMAL_COUNT),
    roundMeteredAmount(total.importKwh, DECIMAL_COUNT),
    roundMeteredAmount(total.exportKwh, DECIMAL_COUNT),
    round(total.completeness, DECIMAL_COUNT),
    total.missing,
    round(total.savings, DECIMAL_COUNT),
    round(total.feedInIncome, DECIMAL_COUNT),
    roundMeteredAmount(total.gridCost, DECIMAL_COUNT),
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
