import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { AlertRecord } from '@/domain/alerts/alertLog';

import { removeSite } from './sites';

const initialState: AlertRecord[] = [];

/**
 * The alerts that this phone has scheduled or delivered. It is not part of a
 * backup, and a restore keeps it, so that no alert is delivered twice.
 */
export const alertLogSlice = createSlice({
  name: 'alertLog',
  initialState,
  reducers: {
    setAlertLog: (_state, { payload }: PayloadAction<AlertRecord[]>) => payload,
    removeAlertRecords: (state, { payload: ids }: PayloadAction<string[]>) =>
      state.filter(({ id }) => !ids.includes(id)),
  },
  extraReducers: builder =>
    builder.addCase(removeSite, (state, { payload: siteId }) =>
      state.filter(record => record.siteId !== siteId),
    ),
  selectors: {
    selectAlertLog: state => state,
  },
});

export const { setAlertLog, removeAlertRecords } = alertLogSlice.actions;
export const { selectAlertLog } = alertLogSlice.selectors;
