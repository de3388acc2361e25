import { z } from 'zod';

/** IDs become part of storage keys and keychain keys, hence the character set. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const isoDateSchema = z.iso.date();
export const isoDateTimeSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** `yyyy-MM-dd` in the site's time zone. Sorts chronologically as a string. */
export type IsoDate = string;

/** `yyyy-MM` in the site's time zone. */
export type IsoMonth = string;

/** A UTC instant, as `Date.prototype.toISOString` formats it. */
export type IsoDateTime = string;

/** Both bounds are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** Both bounds are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export function createRangeSchema({ min, max }: NumberRange) {
  return z.number().min(min).max(max);
}
