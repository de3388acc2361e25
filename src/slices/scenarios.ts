import type { PayloadAction } from '@reduxjs/toolkit';
import { createSelector, createSlice } from '@reduxjs/toolkit';

import type { Scenario } from '@/domain/entities/scenario';

import { removeSite } from './sites';

const initialState: Scenario[] = [];

export const scenariosSlice = createSlice({
  name: 'scenarios',
  initialState,
  reducers: {
    upsertScenario(state, { payload: scenario }: PayloadAction<Scenario>) {
      const index = state.findIndex(({ id }) => id === scenario.id);
      if (index === -1) state.push(scenario);
      else state[index] = scenario;
    },
    removeScenario: (state, { payload: scenarioId }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== scenarioId),
  },
  extraReducers: builder =>
    builder.addCase(removeSite, (state, { payload: siteId }) =>
      state.filter(scenario => scenario.siteId !== siteId),
    ),
  selectors: {
    selectSiteScenarios: createSelector(
      [(state: Scenario[]) => state, (_state, siteId: string) => siteId],
      (scenarios, siteId) =>
        scenarios.filter(scenario => scenario.siteId === siteId),
    ),
  },
});

export const { upsertScenario, removeScenario } = scenariosSlice.actions;
export const { selectSiteScenarios } = scenariosSlice.selectors;
