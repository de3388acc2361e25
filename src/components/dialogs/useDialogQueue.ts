import { without } from 'es-toolkit/array/without';
import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

let queuedIds: string[] = [];
const listeners = new Set<() => void>();

function setQueuedIds(ids: string[]): void {
  queuedIds = ids;
  for (const listener of listeners) listener();
}

function subscribeToQueue(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Returns true once every earlier dialog has closed. iOS refuses to present a
 * second Modal, and React Native does not retry, so it would never appear.
 */
export function useDialogQueue(isOpen: boolean): boolean {
  const id = useId();
  const isFirst = useSyncExternalStore(
    subscribeToQueue,
    () => queuedIds[0] === id,
  );

  useLayoutEffect(() => {
    if (!isOpen) return;
    setQueuedIds([...queuedIds, id]);
    return () => setQueuedIds(without(queuedIds, id));
  }, [id, isOpen]);

  return isOpen && isFirst;
}
