import type { z } from 'zod';

import { logError } from '@/log';
import type { KeyValueStorage } from '@/services';

export type ReadableStorage = Pick<KeyValueStorage, 'readValue'>;

/** A corrupt value reads as absent, so it affects no other key. */
export function readJson<Value>(
  storage: ReadableStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | null {
  const text = storage.readValue(key);
  if (text === undefined) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    logError(`Ignoring the corrupt value of key "${key}"`, error);
    return null;
  }
}

/** Skips an unchanged value, since MMKV appends every write to its file. */
export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): void {
  const text = JSON.stringify(value);
  if (storage.readValue(key) !== text) storage.writeValue(key, text);
}
