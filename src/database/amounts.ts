// Guards for the cells of stored rows. A `z.tuple` schema would double the time
// that reading a day or a year takes.

export function isAmount(value: unknown): value is number {
  return typeof value === 'number' && value >= 0 && value < Infinity;
}

export function isMeteredAmount(value: unknown): boolean {
  return value === null || isAmount(value);
}
