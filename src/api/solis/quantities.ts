import { round } from 'es-toolkit/math/round';
import { z } from 'zod';

import { parseWithSchema } from '@/api/parseResponse';
import { ProviderError } from '@/api/ProviderError';

/** Exceeds every real value and keeps products of values finite. */
const MAX_MAGNITUDE = 1e12;

/** Removes the floating-point error of a unit conversion. */
const DECIMAL_PLACES = 6;

/** The factor from each accepted unit to the target unit. */
type UnitFactors = ReadonlyMap<string, number>;

export const WATTS: UnitFactors = new Map([
  ['W', 1],
  ['kW', 1e3],
  ['MW', 1e6],
]);

export const KILOWATT_HOURS: UnitFactors = new Map([
  ['Wh', 1e-3],
  ['kWh', 1],
  ['MWh', 1e3],
  ['GWh', 1e6],
]);

export const KILOWATTS_PEAK: UnitFactors = new Map([
  ['Wp', 1e-3],
  ['kWp', 1],
  ['MWp', 1e3],
]);

export type SolisRecord = Record<string, unknown>;

/** SolisCloud sends some numbers as strings. */
export const numericSchema = z.union([
  z.number(),
  z.string().regex(z.regexes.number).transform(Number),
]);

const quantitySchema = z.object({
  value: numericSchema.pipe(z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE)),
  multiplier: numericSchema.pipe(z.number().positive().max(MAX_MAGNITUDE)),
  unit: z.string().trim().max(8),
});

/**
 * Converts the field `x` of `record`, whose quantity is `x` × `xPec` in the
 * unit `xStr`. `implicitUnit` is for the fields that have no `xStr`. Returns
 * null when the field is absent.
 */
export function readQuantity(
  record: SolisRecord,
  fieldName: string,
  unitFactors: UnitFactors,
  implicitUnit?: string,
): number | null {
  const rawValue = record[fieldName] ?? null;
  if (rawValue === null || rawValue === 0) return rawValue;

  const { value, multiplier, unit } = parseWithSchema(
    quantitySchema,
    {
      value: rawValue,
      multiplier: record[`${fieldName}Pec`] ?? 1,
      unit: record[`${fieldName}Str`] ?? implicitUnit,
    },
    `Solis field ${fieldName}`,
  );
  const factor = unitFactors.get(unit);
  if (factor === undefined) {
    throw new ProviderError(
      'invalid_response',
      `Unsupported unit "${unit}" in Solis field ${fieldName}`,
    );
  }
  return round(value * multiplier * factor, DECIMAL_PLACES);
}

export function readRequiredQuantity(
  record: SolisRecord,
  fieldName: string,
  unitFactors: UnitFactors,
): number {
  const quantity = readQuantity(record, fieldName, unitFactors);
  if (quantity === null) {
    throw new ProviderError(
      'invalid_response',
      `Solis field ${fieldName} is missing`,
    );
  }
  return quantity;
}
