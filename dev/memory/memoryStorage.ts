import type { CredentialStore, EncryptedStorage } from '@/services';

import type { Switches } from '../switches';

const NEWER_MANIFEST = JSON.stringify({ formatVersion: 999, generation: 1 });

export function createMemoryStorage(
  values: Map<string, string>,
  storageSwitch: Switches['storage'],
): EncryptedStorage {
  let isOpen = false;

  function getOpenValues() {
    if (!isOpen) throw new Error('openStorage has not resolved with "ready"');
    return values;
  }

  return {
    openStorage() {
      const state = storageSwitch.getValue();
      if (state === 'unavailable') {
        return Promise.reject(new Error('The storage file cannot be opened'));
      }
      const result =
        state === 'locked' || state === 'key_lost' ? state : 'ready';
      isOpen = result === 'ready';
      return Promise.resolve(result);
    },
    eraseStorage() {
      values.clear();
      isOpen = false;
      storageSwitch.setValue('ready');
      return Promise.resolve();
    },
    compactStorage() {
      getOpenValues();
    },
    deleteAllValues() {
      getOpenValues().clear();
      if (storageSwitch.getValue() === 'full') storageSwitch.setValue('ready');
    },
    readValue(key) {
      const state = storageSwitch.getValue();
      if (state === 'corrupt') throw new Error(`Key "${key}" is unreadable`);
      if (state === 'newer_format' && key === 'manifest') return NEWER_MANIFEST;
      return getOpenValues().get(key);
    },
    writeValue(key, value) {
      if (storageSwitch.getValue() === 'full') {
        throw new Error(`No space left to write key "${key}"`);
      }
      getOpenValues().set(key, value);
    },
    deleteValue(key) {
      getOpenValues().delete(key);
    },
    listKeys: () => [...getOpenValues().keys()],
  };
}

const KEYCHAIN_KEY_PATTERN = /^[\w.-]+$/;

export function createMemoryCredentialStore(
  secrets: Map<string, string>,
  storageSwitch: Switches['storage'],
): CredentialStore {
  function assertKeychainUnlocked() {
    return storageSwitch.getValue() === 'locked'
      ? Promise.reject(new Error('The keychain is locked'))
      : Promise.resolve();
  }

  return {
    async readSecret(key) {
      await assertKeychainUnlocked();
      return secrets.get(key) ?? null;
    },
    async writeSecret(key, value) {
      await assertKeychainUnlocked();
      if (!KEYCHAIN_KEY_PATTERN.test(key)) {
        throw new Error(`Invalid keychain key "${key}"`);
      }
      secrets.set(key, value);
    },
    async deleteSecret(key) {
      await assertKeychainUnlocked();
      secrets.delete(key);
    },
    async deleteAllSecrets() {
      await assertKeychainUnlocked();
      secrets.clear();
    },
  };
}
