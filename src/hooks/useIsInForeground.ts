import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(
    lifecycle.subscribeToChanges,
    lifecycle.isInForeground,
  );
}
