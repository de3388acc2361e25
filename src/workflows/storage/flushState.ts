import { selectHasUnsavedState, setHasUnsavedState } from '@/slices/runtime';
import { writePersistedState } from '@/slices/stateStorage';
import type { AppThunk } from '@/store';

/** Writes the persisted slices now. Rejects when they cannot be stored. */
export function flushState(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getPersistor, generations }) => {
    await getPersistor().flush();
    if (!selectHasUnsavedState(getState())) return;

    // redux-persist repeats a failed write only after the next state change.
    writePersistedState(generations.activeStorage, getState());
    dispatch(setHasUnsavedState(false));
  };
}
