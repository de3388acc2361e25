import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { Settings } from '@/domain/entities/settings';

const initialState: Settings = {
  language: 'system',
  theme: 'system',
  refreshMin: 5,
  units: 'kWh',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (
      state,
      { payload: changes }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...changes }),
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
