import { z } from 'zod';

import { idSchema, isoDateTimeSchema } from './primitives';

export const INVERTER_BRANDS = ['solis', 'sungrow'] as const;

export const inverterLinkSchema = z.object({
  /** Changes on every relink, so a sync can detect that its link is obsolete. */
  id: idSchema,
  siteId: idSchema,
  brand: z.enum(INVERTER_BRANDS),
  /** Key in the credential store. */
  credentialRef: idSchema,
  /** A string because Solis IDs exceed Number.MAX_SAFE_INTEGER. */
  plantId: z.string().min(1),
  status: z.enum(['untested', 'ok', 'auth_failed', 'offline']),
  lastSyncAt: isoDateTimeSchema.nullable(),
  hasMeter: z.boolean(),
});

export type InverterLink = z.infer<typeof inverterLinkSchema>;
export type InverterBrand = InverterLink['brand'];
