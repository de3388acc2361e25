// docs/data-formats.md describes this format and how its version changes.
import { z } from 'zod';

import { dailyTotalRowSchema } from '@/database/dailyTotalRow';
import { priceDaySchema } from '@/database/priceDay';
import { readingDaySchema } from '@/database/readingDay';
import { alertRuleSchema } from '@/domain/entities/alertRule';
import { liveReadingSchema } from '@/domain/entities/energy';
import { inverterLinkSchema } from '@/domain/entities/inverterLink';
import {
  idSchema,
  isoDateSchema,
  isoDateTimeSchema,
} from '@/domain/entities/primitives';
import { scenarioSchema } from '@/domain/entities/scenario';
import { settingsSchema } from '@/domain/entities/settings';
import { siteSchema, tariffSchema } from '@/domain/entities/site';

export const APP_ID = 'sunvane';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MB = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

/** Slices use a site ID as an object key, where "constructor" would be inherited. */
const siteIdSchema = idSchema.refine(id => !(id in Object.prototype));

/** Queries and backfill visit every year from such a date, and need four-digit years. */
const startDateSchema = isoDateSchema.refine(date => date >= '1900-01-01');

const dateSetSchema = z.array(
  z
    .object({ from: startDateSchema, to: isoDateSchema })
    .refine(({ from, to }) => from <= to),
);

/** The dates whose values are final, so that backfill resumes after a restore. */
const loadedDatesSchema = z.object({
  siteId: idSchema,
  plantKey: z.string().nullable(),
  totals: dateSetSchema,
  readings: dateSetSchema,
  prices: dateSetSchema,
  unconfirmedDates: z.array(isoDateSchema),
});

/** The value of one database key. */
export const seriesRecordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('dailyTotals'),
    siteId: idSchema,
    month: z.string().regex(/^\d{4}-\d{2}$/),
    rows: z.array(dailyTotalRowSchema),
  }),
  z.object({
    type: z.literal('readings'),
    siteId: idSchema,
    date: isoDateSchema,
    ...readingDaySchema.shape,
  }),
  z.object({
    type: z.literal('prices'),
    zone: tariffSchema.shape.priceZone.unwrap(),
    date: isoDateSchema,
    runs: priceDaySchema,
  }),
]);

/** Parsing drops every field that is not listed, such as a link's `credentialRef`. */
export const backupDocumentSchema = z.object({
  app: z.literal(APP_ID),
  version: z.literal(BACKUP_VERSION),
  appVersion: z.string(),
  exportedAt: isoDateTimeSchema,
  payload: z.object({
    settings: settingsSchema,
    sites: z.array(
      siteSchema.extend({ id: siteIdSchema, installDate: startDateSchema }),
    ),
    activeSiteId: idSchema.nullable(),
    links: z.array(
      inverterLinkSchema.omit({ credentialRef: true, status: true }),
    ),
    liveReadings: z.array(liveReadingSchema.extend({ siteId: idSchema })),
    loadedDates: z.array(loadedDatesSchema),
    scenarios: z.array(scenarioSchema),
    alertRules: z.array(alertRuleSchema),
    /** Validated in batches. It is the last field, because the writer appends to it. */
    series: z.array(z.unknown()),
  }),
});

export type BackupDocument = z.infer<typeof backupDocumentSchema>;
export type BackupEntities = Omit<BackupDocument['payload'], 'series'>;
export type SeriesRecord = z.infer<typeof seriesRecordSchema>;

/** The content of a file that has passed every check. */
export interface Backup {
  exportedAt: BackupDocument['exportedAt'];
  entities: BackupEntities;
  series: SeriesRecord[];
}
