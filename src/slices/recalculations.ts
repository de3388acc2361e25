import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { idSchema, isoDateSchema } from '@/domain/entities/primitives';
import { getEarlierDate } from '@/domain/time/isoDate';

import { removeSite } from './sites';

const recalculationSchema = z.object({
  /** Null for all history. */
  fromDate: isoDateSchema.nullable(),
  /** The coordinates or the time zone changed, and with them each day's bounds and daylight. */
  hasLocationChanged: z.boolean(),
});

export const recalculationsStateSchema = z.record(
  idSchema,
  recalculationSchema,
);

export type Recalculation = z.infer<typeof recalculationSchema>;

const initialState: Record<string, Recalculation> = {};

/** By site ID, the daily totals that an edit has outdated. Persisted, so the work survives a kill. */
export const recalculationsSlice = createSlice({
  name: 'recalculations',
  initialState,
  reducers: {
    /** Widens a pending recalculation of the same site. */
    requestRecalculation(
      state,
      { payload }: PayloadAction<Recalculation & { siteId: string }>,
    ) {
      const pending = state[payload.siteId] ?? payload;
      state[payload.siteId] = {
        fromDate:
          pending.fromDate &&
          payload.fromDate &&
          getEarlierDate(pending.fromDate, payload.fromDate),
        hasLocationChanged:
          pending.hasLocationChanged || payload.hasLocationChanged,
      };
    },
    finishRecalculation(state, { payload: siteId }: PayloadAction<string>) {
      delete state[siteId];
    },
  },
  extraReducers: builder =>
    builder.addCase(removeSite, (state, { payload: siteId }) => {
      delete state[siteId];
    }),
  selectors: {
    selectRecalculations: state => state,
    selectRecalculation: (state, siteId: string) => state[siteId] ?? null,
  },
});

export const { requestRecalculation, finishRecalculation } =
  recalculationsSlice.actions;
export const { selectRecalculations, selectRecalculation } =
  recalculationsSlice.selectors;
