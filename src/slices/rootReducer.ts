import type { UnknownAction } from '@reduxjs/toolkit';
import { combineSlices, createAction } from '@reduxjs/toolkit';

import { alertLogSlice } from './alertLog';
import { alertRulesSlice } from './alertRules';
import { linksSlice } from './links';
import { liveReadingsSlice } from './liveReadings';
import { orientationSlice } from './orientation';
import type { PersistedState } from './persistedState';
import { recalculationsSlice } from './recalculations';
import { runtimeSlice } from './runtime';
import { scenariosSlice } from './scenarios';
import { settingsSlice } from './settings';
import { sitesSlice } from './sites';
import { syncActivitySlice } from './syncActivity';
import { syncFailuresSlice } from './syncFailures';
import { syncProgressSlice } from './syncProgress';

const slicesReducer = combineSlices(
  sitesSlice,
  linksSlice,
  liveReadingsSlice,
  settingsSlice,
  alertRulesSlice,
  alertLogSlice,
  scenariosSlice,
  orientationSlice,
  syncProgressSlice,
  syncFailuresSlice,
  syncActivitySlice,
  recalculationsSlice,
  runtimeSlice,
);

export type RootState = ReturnType<typeof slicesReducer>;

/** Sets the given slices, and resets all others except `runtime`. */
export const replaceState = createAction<PersistedState>('replaceState');

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (replaceState.match(action)) {
    return slicesReducer(
      { ...action.payload, runtime: state?.runtime },
      action,
    );
  }
  return slicesReducer(state, action);
}
