import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { useMemo, useSyncExternalStore } from 'react';

import type { DatabaseQuery } from '@/database/createDatabase';

import { useServices } from './useServices';

const skipSubscription = () => noop;

/**
 * Re-renders when a key that `query` read is written. Wrap `query` in
 * `useCallback`: a new function runs again. A hidden screen updates when it
 * regains focus, so a backfill or recalculation redraws only the visible one.
 */
export function useDatabaseQuery<Result>(query: DatabaseQuery<Result>): Result {
  const { database } = useServices();
  const getResult = useMemo(
    () => database.memoizeQuery(query),
    [database, query],
  );
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? database.subscribeToChanges : skipSubscription,
    getResult,
  );
}
