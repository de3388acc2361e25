import type { Persistor } from 'redux-persist';

import type { Generations } from '@/database/generations';
import { logError } from '@/log';
import type { StorageStatus } from '@/slices/runtime';
import { selectStorageStatus, setStorageStatus } from '@/slices/runtime';
import { readPersistedState } from '@/slices/stateStorage';
import type { AppThunk, Dependencies } from '@/store';
import { finishReplacement } from '@/workflows/storage/finishReplacement';

/** Runs before redux-persist, which overwrites a state that it cannot read. */
function inspectStoredData(generations: Generations) {
  try {
    const manifestStatus = generations.loadManifest();
    if (manifestStatus === 'loaded')
      readPersistedState(generations.activeStorage);
    return manifestStatus;
  } catch (error) {
    logError('The stored manifest or state is corrupt', error);
    return 'corrupt';
  }
}

async function openData({
  storage,
  generations,
}: Dependencies): Promise<StorageStatus> {
  try {
    const openResult = await storage.openStorage();
    if (openResult !== 'ready') return openResult;

    const dataStatus = inspectStoredData(generations);
    if (dataStatus === 'corrupt' || dataStatus === 'newer_format')
      return dataStatus;
    if (dataStatus === 'empty') generations.activateFirstGeneration();
    return 'ready';
  } catch (error) {
    logError('Opening the storage failed', error);
    return 'unavailable';
  }
}

async function rehydrateState(persistor: Persistor): Promise<void> {
  if (persistor.getState().bootstrapped) return;
  await new Promise<void>(resolve => {
    const unsubscribe = persistor.subscribe(() => {
      if (!persistor.getState().bootstrapped) return;
      unsubscribe();
      resolve();
    });
    persistor.persist();
  });
}

/**
 * Opens the storage and rehydrates the store. Nothing is written to existing
 * data unless the result is `ready`. The UI and the background task both call it.
 */
export function startApp(): AppThunk<Promise<StorageStatus>> {
  return async (dispatch, getState, dependencies) => {
    if (selectStorageStatus(getState()) === 'ready') return 'ready';

    const status = await openData(dependencies);
    if (status === 'ready') {
      await dispatch(finishReplacement());
      await rehydrateState(dependencies.getPersistor());
    }
    dispatch(setStorageStatus(status));
    return status;
  };
}
