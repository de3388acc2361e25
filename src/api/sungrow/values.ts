import { z } from 'zod';

/** Above the lifetime Wh of any plant, and low enough that sums stay finite. */
const MAX_MEASUREMENT = 1e15;

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?(e[+-]?\d+)?$/i;

/** Normalizes an ID or status code to a string; some endpoints send an integer. */
export const codeSchema = z
  .union([z.string().regex(/^[\w-]{1,64}$/), z.int()])
  .transform(String);

/** Returns null for Sungrow's forms of "no value": null, absent, "--" and "". */
export function parseMeasurement(value: unknown): number | null {
  if (typeof value !== 'string' && typeof value !== 'number') return null;
  if (!DECIMAL_PATTERN.test(String(value).trim())) return null;

  const measurement = Number(value);
  return Math.abs(measurement) < MAX_MEASUREMENT ? measurement : null;
}
