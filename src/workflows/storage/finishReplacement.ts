import { logError } from '@/log';
import type { AppThunk } from '@/store';

import { deleteObsoleteSecrets } from './obsoleteSecrets';

/**
 * Deletes the secrets and keys that `replaceAllData` left unused. It never
 * rejects: the next start repeats a step that failed.
 */
export function finishReplacement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { generations, storage }) => {
    try {
      if (generations.hasUnfinishedReplacement()) {
        generations.deleteInactiveGenerations();
        storage.compactStorage();
      }
    } catch (error) {
      logError('Deleting the inactive generations failed', error);
    }
    try {
      await dispatch(deleteObsoleteSecrets());
    } catch (error) {
      logError('Deleting the obsolete secrets failed', error);
    }
  };
}
