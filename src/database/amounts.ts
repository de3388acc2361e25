// Guards and rounding for the cells of stored rows. A `z.tuple` schema would
// double the time that reading a day or a year takes.
import { round } from 'es-toolkit/math/round';

export function isAmount(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value < Infinity;
}

export function isMeteredAmount(value: unknown): boolean {
  return value === null || isAmount(value);
}

export function roundMeteredAmount(
  amount: number | null,
  decimalCount: number,
): number | null {
  return amount === null ? null : round(amount, decimalCount);
}
