import type { ReadableStorage } from './storedJson';

/** Copy-on-write views of `storage`: a snapshot holds only the values that changed after it was opened. */
export function createSnapshots(storage: ReadableStorage) {
  const openSnapshots = new Set<Map<string, string | undefined>>();

  /** Call it before every write or deletion of `key`. */
  function preserveValue(key: string): void {
    for (const preservedValues of openSnapshots) {
      if (!preservedValues.has(key))
        preservedValues.set(key, storage.readValue(key));
    }
  }

  function openSnapshot() {
    const preservedValues = new Map<string, string | undefined>();
    openSnapshots.add(preservedValues);
    return {
      readValue: (key: string) =>
        preservedValues.has(key)
          ? preservedValues.get(key)
          : storage.readValue(key),
      close: () => {
        openSnapshots.delete(preservedValues);
      },
    };
  }

  return { preserveValue, openSnapshot };
}
