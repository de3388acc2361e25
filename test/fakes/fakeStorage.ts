import type { StorageOpenResult } from '@/services';

import { createMemoryStorage } from '../../dev/memory/memoryStorage';
import type { Switches } from '../../dev/switches';
import { createSwitches } from '../../dev/switches';

/** Write numbers start at 1 with the next write. A deletion counts as a write. */
export function createFakeStorage(
  storageSwitch: Switches['storage'] = createSwitches().storage,
) {
  const values = new Map<string, string>();
  const storage = createMemoryStorage(values, storageSwitch);
  let writeCount = 0;
  let failingWrites = { first: 0, last: 0 };

  function countWrite(key: string) {
    writeCount += 1;
    if (writeCount >= failingWrites.first && writeCount <= failingWrites.last) {
      throw new Error(
        `Injected failure of write ${writeCount} to key "${key}"`,
      );
    }
  }

  return {
    ...storage,
    writeValue(key: string, value: string) {
      countWrite(key);
      storage.writeValue(key, value);
    },
    deleteValue(key: string) {
      countWrite(key);
      storage.deleteValue(key);
    },
    values,
    getWriteCount: () => writeCount,
    /** `locked` also locks the credential store that shares `storageSwitch`. */
    setOpenResult(result: StorageOpenResult) {
      storageSwitch.setValue(result);
    },
    /** Also fails the export files that share `storageSwitch`. */
    fillDisk() {
      storageSwitch.setValue('full');
    },
    failWrite(writeNumber: number) {
      const first = writeCount + writeNumber;
      failingWrites = { first, last: first };
    },
    /** Leaves the storage as a process that is killed at that write would. */
    failWritesFrom(writeNumber: number) {
      failingWrites = { first: writeCount + writeNumber, last: Infinity };
    },
    clearWriteFailures() {
      failingWrites = { first: 0, last: 0 };
    },
  };
}
