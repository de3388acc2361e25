import type { Database } from '@/database/createDatabase';
import { createDatabase } from '@/database/createDatabase';
import type { PersistedState } from '@/slices/persistedState';
import { replaceState } from '@/slices/rootReducer';
import { writePersistedState } from '@/slices/stateStorage';
import type { AppThunk } from '@/store';

import { finishReplacement } from './finishReplacement';
import { markSecretsObsolete } from './obsoleteSecrets';

/**
 * Replaces the state and the time series atomically: no failed write or
 * terminated process can leave a mixture of two generations.
 * The secrets are deleted with the old data.
 */
export function replaceAllData(
  state: PersistedState,
  writeTimeSeries: (database: Database) => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, dependencies) => {
    const { database, generations } = dependencies;
    const persistor = dependencies.getPersistor();

    persistor.pause();
    try {
      await persistor.flush();
      generations.beginReplacement();
      await writeTimeSeries(createDatabase(generations.nextStorage));
      writePersistedState(generations.nextStorage, state);
      markSecretsObsolete(generations.nextStorage);
      generations.activateNextGeneration();
      dispatch(replaceState(state));
      database.invalidateQueries();
    } finally {
      persistor.persist();
      await dispatch(finishReplacement());
    }
  };
}
