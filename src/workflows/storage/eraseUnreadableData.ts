import type { StorageStatus } from '@/slices/runtime';
import type { AppThunk } from '@/store';
import { startApp } from '@/workflows/startApp';

/** Deletes a storage that cannot be opened, and starts as a fresh install. */
export function eraseUnreadableData(): AppThunk<Promise<StorageStatus>> {
  return async (dispatch, _getState, { storage, credentialStore }) => {
    await credentialStore.deleteAllSecrets();
    await storage.eraseStorage();
    return dispatch(startApp());
  };
}
