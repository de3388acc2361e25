import type { StorageStatus } from '@/slices/runtime';
import type { AppThunk } from '@/store';
import { PRICE_TOKEN_KEY } from '@/workflows/prices/readPriceToken';
import { startApp } from '@/workflows/startApp';

/**
 * A broken Android keystore stays `locked`. In the other states the data opens
 * after an update or with more free space.
 */
export function isStorageErasable(status: StorageStatus): boolean {
  return status === 'key_lost' || status === 'corrupt' || status === 'locked';
}

/**
 * Deletes the storage if a last attempt cannot open it, and starts as a fresh
 * install. Rejects unless the storage is open afterwards.
 */
export function eraseUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, credentialStore }) => {
    if (isStorageErasable(await dispatch(startApp()))) {
      await storage.eraseStorage();
      await credentialStore.deleteAllSecrets();
      // An undecryptable index hides its secrets. Only this key is used again.
      await credentialStore.deleteSecret(PRICE_TOKEN_KEY);
    }

    const status = await dispatch(startApp());
    if (status !== 'ready')
      throw new Error(`The storage status is "${status}"`);
  };
}
