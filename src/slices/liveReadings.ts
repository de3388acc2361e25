import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import type { LiveReading } from '@/domain/entities/energy';

import { removeSiteLink } from './links';
import { removeSite } from './sites';

const initialState: Record<string, LiveReading> = {};

/** The last live reading by site ID. */
export const liveReadingsSlice = createSlice({
  name: 'liveReadings',
  initialState,
  reducers: {
    setLiveReading(
      state,
      { payload }: PayloadAction<{ siteId: string; reading: LiveReading }>,
    ) {
      state[payload.siteId] = payload.reading;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(removeSite, removeSiteLink),
      (state, { payload: siteId }) => {
        delete state[siteId];
      },
    ),
  selectors: {
    selectLiveReading: (state, siteId: string) => state[siteId] ?? null,
  },
});

export const { setLiveReading } = liveReadingsSlice.actions;
export const { selectLiveReading } = liveReadingsSlice.selectors;
