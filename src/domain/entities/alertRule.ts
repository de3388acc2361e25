import { z } from 'zod';

import { idSchema } from './primitives';

export const alertRuleSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  type: z.enum(['daily_summary', 'low_production', 'offline', 'price_spike']),
  enabled: z.boolean(),
  /** Percent of the forecast for low production; price per kWh for a spike. */
  threshold: z.number().nonnegative().nullable(),
  /** `HH:mm` in the site's time zone. */
  time: z.iso.time({ precision: -1 }).nullable(),
});

export type AlertRule = z.infer<typeof alertRuleSchema>;
export type AlertType = AlertRule['type'];
