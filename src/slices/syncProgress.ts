import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { IsoDate } from '@/domain/entities/primitives';
import {
  idSchema,
  isoDateSchema,
  isoDateTimeSchema,
} from '@/domain/entities/primitives';
import type { BackfillStep } from '@/domain/sync/backfillPlan';
import {
  addDateRange,
  removeDateRange,
  removeDatesFrom,
} from '@/domain/time/dateSet';

import { removeSite } from './sites';

const dateRangeSchema = z.object({ from: isoDateSchema, to: isoDateSchema });
const dateSetSchema = z.array(dateRangeSchema);

const backfillStepSchema = z.object({
  series: z.enum(['totals', 'readings']),
  dateRange: dateRangeSchema,
});

const siteProgressSchema = z.object({
  /** Identifies the plant of the stored series. It outlives the link. */
  plantKey: z.string().nullable(),
  /** The dates that need no further request, by series. */
  totals: dateSetSchema,
  readings: dateSetSchema,
  prices: dateSetSchema,
  /** Steps that failed repeatedly. They are retried on the next day. */
  deferredSteps: z.array(backfillStepSchema).optional(),
  /** Final dates with recorded energy, for which the provider has no total. */
  unconfirmedDates: z.array(isoDateSchema),
  /** The last request for the readings of the dates that are not final. */
  openReadingsFetch: z
    .object({ liveReadingTs: isoDateTimeSchema, fetchedAtMs: z.number() })
    .nullable(),
  /** By date, the time of the last response that lacked some of its prices. */
  priceAttemptsMs: z.record(isoDateSchema, z.number()),
});

export const syncProgressStateSchema = z.record(idSchema, siteProgressSchema);

export type SyncProgress = z.infer<typeof siteProgressSchema>;
type SyncProgressState = z.infer<typeof syncProgressStateSchema>;
type SiteAction<Payload> = PayloadAction<{ siteId: string } & Payload>;

function createProgress(plantKey: string | null = null): SyncProgress {
  return {
    plantKey,
    totals: [],
    readings: [],
    prices: [],
    unconfirmedDates: [],
    openReadingsFetch: null,
    priceAttemptsMs: {},
  };
}

const NO_PROGRESS = createProgress();
const initialState: SyncProgressState = {};

function ensureProgress(
  state: SyncProgressState,
  siteId: string,
): SyncProgress {
  return (state[siteId] ??= createProgress());
}

/** What has been loaded, by site ID. Data is always written before its progress. */
export const syncProgressSlice = createSlice({
  name: 'syncProgress',
  initialState,
  reducers: {
    resetSyncProgress(
      state,
      { payload }: SiteAction<Pick<SyncProgress, 'plantKey'>>,
    ) {
      state[payload.siteId] = createProgress(payload.plantKey);
    },
    updateSyncProgress(
      state,
      { payload }: SiteAction<{ changes: Partial<SyncProgress> }>,
    ) {
      Object.assign(ensureProgress(state, payload.siteId), payload.changes);
    },
    markDatesLoaded(
      state,
      { payload: { siteId, series, dateRange } }: SiteAction<BackfillStep>,
    ) {
      const progress = ensureProgress(state, siteId);
      progress[series] = addDateRange(progress[series], dateRange);
    },
    markDatesAbsent(
      state,
      { payload: { siteId, series, dateRange } }: SiteAction<BackfillStep>,
    ) {
      const progress = ensureProgress(state, siteId);
      progress[series] = removeDateRange(progress[series], dateRange);
    },
    /** Makes backfill reload the total and the readings of `date`. */
    reopenDate(
      state,
      { payload: { siteId, date } }: SiteAction<{ date: IsoDate }>,
    ) {
      const progress = ensureProgress(state, siteId);
      const dateRange = { from: date, to: date };
      progress.totals = removeDateRange(progress.totals, dateRange);
      progress.readings = removeDateRange(progress.readings, dateRange);
    },
    /** Makes sync reload every series of `fromDate` and of all later dates. */
    reopenDatesFrom(
      state,
      { payload: { siteId, fromDate } }: SiteAction<{ fromDate: IsoDate }>,
    ) {
      const progress = ensureProgress(state, siteId);
      for (const series of ['totals', 'readings', 'prices'] as const)
        progress[series] = removeDatesFrom(progress[series], fromDate);
    },
    deferStep(
      state,
      { payload: { siteId, ...step } }: SiteAction<BackfillStep>,
    ) {
      const progress = ensureProgress(state, siteId);
      progress.deferredSteps = [...(progress.deferredSteps ?? []), step];
    },
    recordPriceAttempt(
      state,
      {
        payload,
      }: SiteAction<{
        finalDates: IsoDate[];
        retryDates: IsoDate[];
        nowMs: number;
      }>,
    ) {
      const progress = ensureProgress(state, payload.siteId);
      for (const date of payload.retryDates)
        progress.priceAttemptsMs[date] = payload.nowMs;
      for (const date of payload.finalDates) {
        progress.prices = addDateRange(progress.prices, {
          from: date,
          to: date,
        });
        delete progress.priceAttemptsMs[date];
      }
    },
    resetPriceProgress(state, { payload: siteId }: PayloadAction<string>) {
      Object.assign(ensureProgress(state, siteId), {
        prices: [],
        priceAttemptsMs: {},
      });
    },
  },
  extraReducers: builder =>
    builder.addCase(removeSite, (state, { payload: siteId }) => {
      delete state[siteId];
    }),
  selectors: {
    selectSyncProgress: (state, siteId: string) => state[siteId] ?? NO_PROGRESS,
  },
});

export const {
  resetSyncProgress,
  updateSyncProgress,
  markDatesLoaded,
  markDatesAbsent,
  reopenDate,
  reopenDatesFrom,
  deferStep,
  recordPriceAttempt,
  resetPriceProgress,
} = syncProgressSlice.actions;
export const { selectSyncProgress } = syncProgressSlice.selectors;
