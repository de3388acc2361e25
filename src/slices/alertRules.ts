import type { PayloadAction } from '@reduxjs/toolkit';
import { createSlice } from '@reduxjs/toolkit';

import type { AlertRule } from '@/domain/entities/alertRule';

import { removeSite } from './sites';

const initialState: AlertRule[] = [];

export const alertRulesSlice = createSlice({
  name: 'alertRules',
  initialState,
  reducers: {
    /** A site has at most one rule of each type, so this replaces an earlier one. */
    setAlertRule: (state, { payload: rule }: PayloadAction<AlertRule>) => [
      ...state.filter(
        ({ siteId, type }) => siteId !== rule.siteId || type !== rule.type,
      ),
      rule,
    ],
    /** The default applies again, which derives from the site's tariff. */
    resetPriceThreshold: (state, { payload: siteId }: PayloadAction<string>) =>
      state.map(rule =>
        rule.siteId === siteId && rule.type === 'price_spike'
          ? { ...rule, threshold: null }
          : rule,
      ),
  },
  extraReducers: builder =>
    builder.addCase(removeSite, (state, { payload: siteId }) =>
      state.filter(rule => rule.siteId !== siteId),
    ),
  selectors: {
    selectAlertRules: state => state,
  },
});

export const { setAlertRule, resetPriceThreshold } = alertRulesSlice.actions;
export const { selectAlertRules } = alertRulesSlice.selectors;
