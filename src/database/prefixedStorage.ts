import type { KeyValueStorage } from '@/services';

/** The remainder of every key that starts with `prefix`, in ascending order. */
export function listKeySuffixes(
  storage: KeyValueStorage,
  prefix: string,
): string[] {
  return storage
    .listKeys()
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length))
    .sort();
}

export function deleteKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): void {
  for (const suffix of listKeySuffixes(storage, prefix)) {
    storage.deleteValue(prefix + suffix);
  }
}

/** A view of the keys under a prefix. `getPrefix` is called on every access. */
export function createPrefixedStorage(
  storage: KeyValueStorage,
  getPrefix: () => string,
): KeyValueStorage {
  return {
    readValue: key => storage.readValue(getPrefix() + key),
    writeValue: (key, value) => storage.writeValue(getPrefix() + key, value),
    deleteValue: key => storage.deleteValue(getPrefix() + key),
    listKeys: () => listKeySuffixes(storage, getPrefix()),
  };
}
