import type { Unsubscribe } from '@/services';

export interface Observable<Value> {
  getValue: () => Value;
  /** Calls the listeners only when `value` differs from the current value. */
  setValue: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event: Event) => {
      for (const listener of [...listeners]) listener(event);
    },
    subscribe: (listener: (event: Event) => void): Unsubscribe => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListenerCount: () => listeners.size,
  };
}

export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}
