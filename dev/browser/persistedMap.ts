import { debounce } from 'es-toolkit';
import { get, set } from 'idb-keyval';

class PersistedMap<Value> extends Map<string, Value> {
  private readonly scheduleSave: () => void;

  constructor(name: string, entries: [string, Value][]) {
    super();
    for (const [key, value] of entries) super.set(key, value);
    this.scheduleSave = debounce(() => void set(name, [...this]), 0);
  }

  override set(key: string, value: Value) {
    this.scheduleSave();
    return super.set(key, value);
  }

  override delete(key: string) {
    this.scheduleSave();
    return super.delete(key);
  }

  override clear() {
    this.scheduleSave();
    super.clear();
  }
}

/**
 * A synchronous map that is mirrored to IndexedDB. Two years of readings
 * exceed the 5 MB quota of localStorage.
 */
export async function openPersistedMap<Value>(
  name: string,
): Promise<Map<string, Value>> {
  const entries = await get<[string, Value][]>(name);
  return new PersistedMap(name, entries ?? []);
}
