import { z } from 'zod';

import { createRangeSchema } from './primitives';

// prettier-ignore
export const LANGUAGES = [
  'bg', 'cs', 'da', 'de', 'el', 'en', 'es', 'et', 'fi', 'fr', 'hr', 'hu', 'it',
  'lt', 'lv', 'nb', 'nl', 'pl', 'pt', 'ro', 'sk', 'sl', 'sr', 'sv', 'tr', 'uk',
] as const;

export const REFRESH_MIN_RANGE = { min: 5, max: 60 };

export const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  refreshMin: createRangeSchema(REFRESH_MIN_RANGE),
  units: z.enum(['kWh', 'MWh']),
});

export type Language = (typeof LANGUAGES)[number];
export type Settings = z.infer<typeof settingsSchema>;
