export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** The length of a UTC day. A local day can have 23 or 25 hours. */
export const DAY_MS = 24 * HOUR_MS;

export const DAYS_PER_WEEK = 7;
/** Of a year without a leap day. */
export const DAYS_PER_YEAR = 365;
export const MONTHS_PER_YEAR = 12;
