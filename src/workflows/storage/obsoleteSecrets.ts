import type { KeyValueStorage } from '@/services';
import { setHasPriceToken } from '@/slices/syncActivity';
import type { AppThunk } from '@/store';

const MARKER_KEY = 'hasObsoleteSecrets';

/** The marker is activated with its generation, so a kill cannot separate the two. */
export function markSecretsObsolete(generationStorage: KeyValueStorage): void {
  generationStorage.writeValue(MARKER_KEY, 'true');
}

/**
 * Deletes the secrets of replaced data, if any remain. Await it before storing
 * a secret, which a later call would otherwise delete with them.
 */
export function deleteObsoleteSecrets(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { credentialStore, generations }) => {
    if (generations.activeStorage.readValue(MARKER_KEY) === undefined) return;
    await credentialStore.deleteAllSecrets();
    dispatch(setHasPriceToken(false));
    generations.activeStorage.deleteValue(MARKER_KEY);
  };
}
