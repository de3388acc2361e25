import { z } from 'zod';

import type { NumberRange } from './primitives';
import { createRangeSchema, idSchema, isoDateTimeSchema } from './primitives';
import { MAX_NAME_LENGTH, SITE_RANGES } from './site';

export const MAX_PAYBACK_YEARS = 30;

export const SCENARIO_RANGES = {
  addKwp: { min: 0, max: 1000 },
  batteryKwh: { min: 0, max: 2000 },
  batteryCost: SITE_RANGES.systemCost,
  panelCost: SITE_RANGES.systemCost,
  priceChangePct: { min: -20, max: 20 },
} satisfies Record<string, NumberRange>;

export const scenarioSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  addKwp: createRangeSchema(SCENARIO_RANGES.addKwp),
  batteryKwh: createRangeSchema(SCENARIO_RANGES.batteryKwh),
  batteryCost: createRangeSchema(SCENARIO_RANGES.batteryCost),
  panelCost: createRangeSchema(SCENARIO_RANGES.panelCost),
  priceChangePct: createRangeSchema(SCENARIO_RANGES.priceChangePct),
  /** The best case; null when there is no payback. */
  paybackYears: z.int().min(0).max(MAX_PAYBACK_YEARS).nullable(),
  createdAt: isoDateTimeSchema,
});

export type Scenario = z.infer<typeof scenarioSchema>;
