import { useMemo, useSyncExternalStore } from 'react';

import type { DatabaseQuery } from '@/database/createDatabase';

import { useServices } from './useServices';

/**
 * Re-renders when a key that `query` read is written. Wrap `query` in
 * `useCallback`: a new function runs again.
 */
export function useDatabaseQuery<Result>(query: DatabaseQuery<Result>): Result {
  const { database } = useServices();
  const getResult = useMemo(
    () => database.memoizeQuery(query),
    [database, query],
  );
  return useSyncExternalStore(database.subscribeToChanges, getResult);
}
