import { compact } from 'es-toolkit/array/compact';

/** A control's label repeats its visible text, which voice control matches. */
export function joinLabel(parts: (string | undefined)[]): string {
  return compact(parts).join(', ');
}
