import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

interface SyncActivityState {
  isRefreshingBySiteId: Record<string, boolean>;
  recalculationProgressBySiteId: Record<string, number | null>;
  /** Null until the credential store has been read. */
  hasPriceToken: boolean | null;
}

const initialState: SyncActivityState = {
  isRefreshingBySiteId: {},
  recalculationProgressBySiteId: {},
  hasPriceToken: null,
};

/** What the sync workflows of this process report to the UI. It is not persisted. */
export const syncActivitySlice = createSlice({
  name: 'syncActivity',
  initialState,
  reducers: {
    setIsRefreshing(
      state,
      { payload }: PayloadAction<{ siteId: string; isRefreshing: boolean }>,
    ) {
      state.isRefreshingBySiteId[payload.siteId] = payload.isRefreshing;
    },
    setRecalculationProgress(
      state,
      { payload }: PayloadAction<{ siteId: string; progress: number | null }>,
    ) {
      state.recalculationProgressBySiteId[payload.siteId] = payload.progress;
    },
    setHasPriceToken(state, { payload }: PayloadAction<boolean>) {
      state.hasPriceToken = payload;
    },
  },
  selectors: {
    /** True during every request for the live reading, also an automatic one. */
    selectIsRefreshing: (state, siteId: string) =>
      state.isRefreshingBySiteId[siteId] ?? false,
    /** From 0 to 1, or null while no recalculation runs. */
    selectRecalculationProgress: (state, siteId: string) =>
      state.recalculationProgressBySiteId[siteId] ?? null,
    selectHasPriceToken: state => state.hasPriceToken,
  },
});

export const { setIsRefreshing, setRecalculationProgress, setHasPriceToken } =
  syncActivitySlice.actions;
export const {
  selectIsRefreshing,
  selectRecalculationProgress,
  selectHasPriceToken,
} = syncActivitySlice.selectors;
