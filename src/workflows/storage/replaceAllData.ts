import type { Database } from '@/database/createDatabase';
import { createDatabase } from '@/database/createDatabase';
import { logError } from '@/log';
import type { PersistedState } from '@/slices/persistedState';
import { replaceState } from '@/slices/rootReducer';
import { writePersistedState } from '@/slices/stateStorage';
import type { AppThunk, Dependencies } from '@/store';

/** A failure leaves only unused keys, which the next replacement deletes. */
function releaseUnusedSpace({ generations, storage }: Dependencies): void {
  try {
    generations.deleteInactiveGenerations();
    storage.compactStorage();
  } catch (error) {
    logError('Deleting the inactive generations failed', error);
  }
}

/**
 * Replaces the state and the time series atomically: after a failure or a kill
 * at any write, the app opens with all of the old data or all of the new.
 */
export function replaceAllData(
  state: PersistedState,
  writeTimeSeries?: (database: Database) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    const { database, generations } = dependencies;
    const persistor = dependencies.getPersistor();

    persistor.pause();
    try {
      await persistor.flush();
      generations.deleteInactiveGenerations();
      await writeTimeSeries?.(createDatabase(generations.nextStorage));
      writePersistedState(generations.nextStorage, state);
      generations.activateNextGeneration();
      dispatch(replaceState(state));
      database.invalidateQueries();
    } finally {
      persistor.persist();
      releaseUnusedSpace(dependencies);
    }
  };
}
