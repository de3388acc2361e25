import { logError } from '@/log';
import type { KeyValueStorage } from '@/services';

import type { PersistedState } from './persistedState';
import { persistedStateSchema } from './persistedState';

export const STATE_KEY = 'state';

/** Throws when the stored state is corrupt. */
export function readPersistedState(storage: KeyValueStorage): PersistedState {
  return persistedStateSchema.parse(
    JSON.parse(storage.readValue(STATE_KEY) ?? '{}'),
  );
}

/** Validates first, so the app never stores a state that it could not open. */
export function writePersistedState(
  storage: KeyValueStorage,
  state: PersistedState,
): void {
  storage.writeValue(
    STATE_KEY,
    JSON.stringify(persistedStateSchema.parse(state)),
  );
}

/** The storage engine of redux-persist, which passes it unserialized objects. */
export function createStateStorage(
  storage: KeyValueStorage,
  onWriteResult: (isSaved: boolean) => void,
) {
  async function writeState(state: PersistedState): Promise<void> {
    writePersistedState(storage, state);
  }

  return {
    getItem: async () => readPersistedState(storage),
    async setItem(_key: string, state: PersistedState) {
      try {
        // A flush calls this inside a reducer, where `onWriteResult` must not
        // dispatch. Awaiting the write defers the result.
        await writeState(state);
        onWriteResult(true);
      } catch (error) {
        logError('Writing the persisted state failed', error);
        onWriteResult(false);
      }
    },
    removeItem: async () => storage.deleteValue(STATE_KEY),
  };
}
