import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { configureStore } from '@reduxjs/toolkit';
import type { Persistor, PersistorOptions } from 'redux-persist';
import { persistReducer, persistStore } from 'redux-persist';

import type { Database } from '@/database/createDatabase';
import { createDatabase } from '@/database/createDatabase';
import type { Generations } from '@/database/generations';
import { createGenerations } from '@/database/generations';
import type { Services } from '@/services';
import { persistedStateSchema } from '@/slices/persistedState';
import type { RootState } from '@/slices/rootReducer';
import { rootReducer } from '@/slices/rootReducer';
import { setHasUnsavedState } from '@/slices/runtime';
import { createStateStorage, STATE_KEY } from '@/slices/stateStorage';

/** What thunks get as their extra argument, and components from `useServices`. */
export interface Dependencies extends Services {
  database: Database;
  generations: Generations;
  /** The running tasks that must not overlap, by key. */
  runningTasks: Map<string, Promise<boolean>>;
  getPersistor(): Persistor;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];

// The type declarations of redux-persist omit this option.
const PERSISTOR_OPTIONS: PersistorOptions & { manualPersist: boolean } = {
  manualPersist: true,
};

/** Reads and writes no storage until the `startApp` workflow has opened it. */
export function createStore(services: Services) {
  const generations = createGenerations(services.storage);
  const dependencies: Dependencies = {
    ...services,
    database: createDatabase(generations.activeStorage),
    generations,
    runningTasks: new Map(),
    getPersistor: () => persistor,
  };

  function reportWriteResult(isSaved: boolean): void {
    store.dispatch(setHasUnsavedState(!isSaved));
  }

  const persistConfig = {
    key: STATE_KEY,
    storage: createStateStorage(generations.activeStorage, reportWriteResult),
    whitelist: Object.keys(persistedStateSchema.shape),
    serialize: false,
    deserialize: false,
    // After a timeout, redux-persist would overwrite the data with defaults.
    timeout: 0,
  };

  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Immer freezes the state, and a schema checks what is persisted.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const persistor: Persistor = persistStore(store, PERSISTOR_OPTIONS);

  return { store, dependencies };
}
