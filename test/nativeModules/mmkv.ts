// Replaces react-native-mmkv, whose own mock retains no files and ignores keys.
import type { Configuration } from 'react-native-mmkv';

export const mmkvFiles = new Map<
  string,
  { configuration: Configuration; values: Map<string, string> }
>();

export function createMMKV(configuration: Configuration) {
  const { id, encryptionKey } = configuration;
  const file = mmkvFiles.get(id);
  // Models the worst case: opening a file with a wrong key destroys it.
  const values =
    file && file.configuration.encryptionKey === encryptionKey
      ? file.values
      : new Map<string, string>();
  mmkvFiles.set(id, { configuration, values });

  return {
    getString: (key: string) => values.get(key),
    set: (key: string, value: string) => values.set(key, value),
    contains: (key: string) => values.has(key),
    remove: (key: string) => values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => {
      values.clear();
    },
    trim: jest.fn(),
  };
}

export const existsMMKV = (id: string) => mmkvFiles.has(id);

export const deleteMMKV = jest.fn((id: string) => mmkvFiles.delete(id));
