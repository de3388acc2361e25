import { IANAZone } from 'luxon';
import { z } from 'zod';

import type { NumberRange } from './primitives';
import {
  createRangeSchema,
  currencySchema,
  idSchema,
  isoDateSchema,
  isoDateTimeSchema,
} from './primitives';

export const MAX_NAME_LENGTH = 60;
export const DEFAULT_SELF_CONSUMPTION_PCT = 30;

/** Money limits leave room for currencies with a small unit, such as IDR. */
export const SITE_RANGES = {
  capacityKwp: { min: 0.1, max: 1000 },
  tiltDeg: { min: 0, max: 90 },
  azimuthDeg: { min: 0, max: 359 },
  lat: { min: -90, max: 90 },
  lon: { min: -180, max: 180 },
  fixedTariff: { min: 0, max: 10_000 },
  feedInTariff: { min: 0, max: 10_000 },
  surchargePerKwh: { min: 0, max: 10_000 },
  vatPct: { min: 0, max: 100 },
  exchangeRate: { min: 0.001, max: 100_000 },
  assumedSelfConsumptionPct: { min: 0, max: 100 },
  systemCost: { min: 0, max: 100_000_000_000 },
} satisfies Record<string, NumberRange>;

/** Amounts are in the site's currency per kWh. */
export const tariffSchema = z.object({
  /** EIC code of the ENTSO-E bidding zone; null for a fixed price. */
  priceZone: z
    .string()
    .regex(/^[\w-]{16}$/)
    .nullable(),
  fixedTariff: createRangeSchema(SITE_RANGES.fixedTariff),
  feedInTariff: createRangeSchema(SITE_RANGES.feedInTariff),
  surchargePerKwh: createRangeSchema(SITE_RANGES.surchargePerKwh),
  vatPct: createRangeSchema(SITE_RANGES.vatPct),
  /** Units of the site's currency per unit of the zone's currency. */
  exchangeRate: createRangeSchema(SITE_RANGES.exchangeRate),
});

export const siteSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  capacityKwp: createRangeSchema(SITE_RANGES.capacityKwp),
  tiltDeg: createRangeSchema(SITE_RANGES.tiltDeg),
  /** Clockwise from true north. */
  azimuthDeg: createRangeSchema(SITE_RANGES.azimuthDeg),
  lat: createRangeSchema(SITE_RANGES.lat),
  lon: createRangeSchema(SITE_RANGES.lon),
  timeZone: z.string().refine(name => IANAZone.isValidZone(name)),
  currency: currencySchema,
  ...tariffSchema.shape,
  /** Oldest first. Each applies up to and including its `lastDate`. */
  earlierTariffs: z.array(tariffSchema.extend({ lastDate: isoDateSchema })),
  /** Replaces the measured share in the savings of a plant without a meter. */
  assumedSelfConsumptionPct: createRangeSchema(
    SITE_RANGES.assumedSelfConsumptionPct,
  ),
  systemCost: createRangeSchema(SITE_RANGES.systemCost),
  installDate: isoDateSchema,
  createdAt: isoDateTimeSchema,
});

export type Tariff = z.infer<typeof tariffSchema>;
export type Site = z.infer<typeof siteSchema>;
export type Coordinates = Pick<Site, 'lat' | 'lon'>;
export type PanelOrientation = Pick<Site, 'tiltDeg' | 'azimuthDeg'>;
export type SiteLocation = Pick<Site, 'lat' | 'lon' | 'timeZone'>;
export type PvSystem = Pick<
  Site,
  'lat' | 'lon' | 'capacityKwp' | 'tiltDeg' | 'azimuthDeg'
>;
