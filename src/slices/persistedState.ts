import { z } from 'zod';

import { alertRecordSchema } from '@/domain/alerts/alertLog';
import { alertRuleSchema } from '@/domain/entities/alertRule';
import { liveReadingSchema } from '@/domain/entities/energy';
import { inverterLinkSchema } from '@/domain/entities/inverterLink';
import { idSchema } from '@/domain/entities/primitives';
import { scenarioSchema } from '@/domain/entities/scenario';
import { settingsSchema } from '@/domain/entities/settings';

import { orientationStateSchema } from './orientation';
import { recalculationsStateSchema } from './recalculations';
import { sitesStateSchema } from './sites';
import { syncFailuresStateSchema } from './syncFailures';
import { syncProgressStateSchema } from './syncProgress';

/** The slices that redux-persist stores. An absent slice has its initial state. */
export const persistedStateSchema = z
  .object({
    sites: sitesStateSchema,
    links: z.array(inverterLinkSchema),
    liveReadings: z.record(idSchema, liveReadingSchema),
    settings: settingsSchema,
    alertRules: z.array(alertRuleSchema),
    alertLog: z.array(alertRecordSchema),
    scenarios: z.array(scenarioSchema),
    orientation: orientationStateSchema,
    syncProgress: syncProgressStateSchema,
    syncFailures: syncFailuresStateSchema,
    recalculations: recalculationsStateSchema,
  })
  .partial();

export type PersistedState = z.infer<typeof persistedStateSchema>;
