import * as SecureStore from 'expo-secure-store';

/**
 * The default, WHEN_UNLOCKED, fails in a background sync on a locked iPhone.
 * A THIS_DEVICE_ONLY class would restore the storage file to a new iPhone
 * without its encryption key.
 */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Every method rejects while the keychain is locked. */
export interface Keychain {
  readItem(key: string): Promise<string | null>;
  writeItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export function createKeychain(prefix: string): Keychain {
  const addPrefix = (key: string) => `${prefix}.${key}`;

  return {
    readItem: key => SecureStore.getItemAsync(addPrefix(key), OPTIONS),
    writeItem: (key, value) =>
      SecureStore.setItemAsync(addPrefix(key), value, OPTIONS),
    deleteItem: key => SecureStore.deleteItemAsync(addPrefix(key), OPTIONS),
  };
}
