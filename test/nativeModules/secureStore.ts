// Replaces expo-secure-store with an in-memory model of the iOS keychain.
import type { SecureStoreOptions } from 'expo-secure-store';

export const AFTER_FIRST_UNLOCK = 0;

type LockState = 'unlocked' | 'locked' | 'before_first_unlock';

export const keychainItems = new Map<
  string,
  {
    value: string;
    options?: SecureStoreOptions;
    /** Models a broken Android keystore entry: reading throws, deleting works. */
    isUndecryptable?: boolean;
  }
>();
let lockState: LockState = 'unlocked';

export function setLockState(state: LockState) {
  lockState = state;
}

export function resetKeychain() {
  keychainItems.clear();
  lockState = 'unlocked';
}

function checkAccess(key: string): Promise<void> {
  const item = keychainItems.get(key);
  const requiresUnlock =
    item !== undefined &&
    item.options?.keychainAccessible !== AFTER_FIRST_UNLOCK;

  if (!/^[\w.-]+$/.test(key)) {
    return Promise.reject(new Error(`Invalid key "${key}"`));
  }
  if (
    lockState === 'before_first_unlock' ||
    (lockState === 'locked' && requiresUnlock)
  ) {
    return Promise.reject(new Error('User interaction is not allowed'));
  }
  return Promise.resolve();
}

export async function getItemAsync(key: string) {
  await checkAccess(key);
  const item = keychainItems.get(key);
  if (item?.isUndecryptable) throw new Error(`Could not decrypt "${key}"`);
  return item?.value ?? null;
}

export const setItemAsync = jest.fn(
  async (key: string, value: string, options?: SecureStoreOptions) => {
    await checkAccess(key);
    keychainItems.set(key, { value, options });
  },
);

export async function deleteItemAsync(key: string) {
  await checkAccess(key);
  keychainItems.delete(key);
}
