import type { KeyValueStorage, Unsubscribe } from '@/services';

import { createPriceReader, createPriceWriter } from './prices';
import { createReadingReader, createReadingWriter } from './readings';
import { createSnapshots } from './snapshots';
import type { ReadableStorage } from './storedJson';
import { createTotalReader, createTotalWriter } from './totals';

function createDatabaseReader(storage: ReadableStorage) {
  return {
    ...createReadingReader(storage),
    ...createTotalReader(storage),
    ...createPriceReader(storage),
  };
}

export type DatabaseReader = ReturnType<typeof createDatabaseReader>;
export type DatabaseQuery<Result> = (reader: DatabaseReader) => Result;
export type Database = ReturnType<typeof createDatabase>;

/** The time series, which are too large for Redux. All calls are synchronous. */
export function createDatabase(storage: KeyValueStorage) {
  const snapshots = createSnapshots(storage);
  const listeners = new Set<() => void>();
  const revisionByKey = new Map<string, number>();
  let revision = 0;
  let invalidationRevision = 0;

  function recordChange(key: string): void {
    revision += 1;
    revisionByKey.set(key, revision);
    listeners.forEach(listener => listener());
  }

  /** For a change that bypasses the database, such as a new generation. */
  function invalidateQueries(): void {
    revision += 1;
    invalidationRevision = revision;
    listeners.forEach(listener => listener());
  }

  function subscribeToChanges(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Returns a getter that reruns `query` only after a key that it read has changed. */
  function memoizeQuery<Result>(query: DatabaseQuery<Result>): () => Result {
    function runQuery() {
      const readKeys: string[] = [];
      const result = query(
        createDatabaseReader({
          readValue(key) {
            readKeys.push(key);
            return storage.readValue(key);
          },
        }),
      );
      return { result, readKeys, runRevision: revision };
    }

    function isOutdated({
      readKeys,
      runRevision,
    }: ReturnType<typeof runQuery>): boolean {
      return (
        invalidationRevision > runRevision ||
        readKeys.some(key => (revisionByKey.get(key) ?? 0) > runRevision)
      );
    }

    let lastRun: ReturnType<typeof runQuery> | null = null;
    return () => {
      if (lastRun === null || isOutdated(lastRun)) lastRun = runQuery();
      return lastRun.result;
    };
  }

  /** Until `close` is called, `reader` returns the data as it is now. */
  function openSnapshot() {
    const snapshot = snapshots.openSnapshot();
    return { reader: createDatabaseReader(snapshot), close: snapshot.close };
  }

  const observedStorage: KeyValueStorage = {
    ...storage,
    writeValue(key, value) {
      snapshots.preserveValue(key);
      storage.writeValue(key, value);
      recordChange(key);
    },
    deleteValue(key) {
      snapshots.preserveValue(key);
      storage.deleteValue(key);
      recordChange(key);
    },
  };

  return {
    ...createDatabaseReader(storage),
    ...createReadingWriter(observedStorage),
    ...createTotalWriter(observedStorage),
    ...createPriceWriter(observedStorage),
    openSnapshot,
    memoizeQuery,
    invalidateQueries,
    subscribeToChanges,
  };
}
