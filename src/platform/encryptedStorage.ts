import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64, hex } from '@scure/base';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import PQueue from 'p-queue';
import type { MMKV } from 'react-native-mmkv';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import type {
  CredentialStore,
  EncryptedStorage,
  RandomSource,
  StorageOpenResult,
} from '@/services';

import { deleteSecretIndex } from './credentialStore';
import type { Keychain } from './keychain';

const ENCRYPTION_KEY_ITEM = 'encryptionKey';
/** 32 base64 characters. MMKV silently truncates a longer key. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;
const FINGERPRINT_BYTE_COUNT = 8;
const SENTINEL_KEY = 'dataFileId';

interface EncryptedStorageOptions {
  storageId: string;
  keychain: Keychain;
  credentialStore: CredentialStore;
  random: RandomSource;
}

/**
 * With a wrong key MMKV opens a file as empty, and the next write destroys it.
 * Opening is enough, because react-native-mmkv rewrites every open file on a
 * memory warning. The data file's ID therefore contains its key's fingerprint,
 * and no other key can open it.
 *
 * An unencrypted sentinel records that ID. It distinguishes a lost key from a
 * fresh install, and is written last, so an interrupted first launch resumes.
 */
export function createEncryptedStorage({
  storageId,
  keychain,
  credentialStore,
  random,
}: EncryptedStorageOptions): EncryptedStorage {
  const queue = new PQueue({ concurrency: 1 });
  let dataFile: MMKV | null = null;

  function getDataFile(): MMKV {
    if (dataFile === null)
      throw new Error(`Storage "${storageId}" is not open`);
    return dataFile;
  }

  function getDataFileId(encryptionKey: string): string {
    const digest = sha256(utf8ToBytes(encryptionKey));
    return `${storageId}-${hex.encode(digest.slice(0, FINGERPRINT_BYTE_COUNT))}`;
  }

  function openSentinelFile(): MMKV {
    return createMMKV({ id: `${storageId}-sentinel` });
  }

  function openDataFile(encryptionKey: string): MMKV {
    const id = getDataFileId(encryptionKey);
    const file = createMMKV({
      id,
      encryptionKey,
      encryptionType: 'AES-256',
      // The default discards the whole file after a checksum error.
      recoveryStrategy: 'recover-on-error',
    });
    const sentinelFile = openSentinelFile();
    if (sentinelFile.getString(SENTINEL_KEY) !== id) {
      sentinelFile.set(SENTINEL_KEY, id);
    }
    return file;
  }

  /** Resolves with the new encryption key. */
  async function initializeKeychain(): Promise<string> {
    // The iOS keychain retains the items of an uninstalled app.
    await credentialStore.deleteAllSecrets();
    const key = base64.encode(random.getBytes(ENCRYPTION_KEY_BYTE_COUNT));
    await keychain.writeItem(ENCRYPTION_KEY_ITEM, key);
    return key;
  }

  async function openStorage(): Promise<StorageOpenResult> {
    if (dataFile !== null) return 'ready';

    const [readError, storedKey] = await attemptAsync(() =>
      keychain.readItem(ENCRYPTION_KEY_ITEM),
    );
    if (readError !== null) return 'locked';
    if (storedKey !== null && existsMMKV(getDataFileId(storedKey))) {
      dataFile = openDataFile(storedKey);
      return 'ready';
    }
    if (openSentinelFile().contains(SENTINEL_KEY)) return 'key_lost';

    const [, newKey] = await attemptAsync(initializeKeychain);
    if (newKey === null) return 'locked';
    dataFile = openDataFile(newKey);
    return 'ready';
  }

  async function eraseStorage(): Promise<void> {
    const sentinelFile = openSentinelFile();
    const dataFileId = sentinelFile.getString(SENTINEL_KEY);
    if (dataFile !== null) {
      // deleteMMKV would free the native instance, which the library's
      // AppState listeners still dereference. clearAll truncates the file.
      dataFile.clearAll();
      dataFile = null;
    } else if (dataFileId !== undefined) {
      deleteMMKV(dataFileId);
    }
    sentinelFile.remove(SENTINEL_KEY);
    // Android deletes an item without the keystore, even if reading it throws.
    await keychain.deleteItem(ENCRYPTION_KEY_ITEM);
    await credentialStore
      .deleteAllSecrets()
      .catch(() => deleteSecretIndex(keychain));
  }

  return {
    openStorage: () => queue.add(openStorage),
    eraseStorage: () => queue.add(eraseStorage),
    readValue: key => getDataFile().getString(key),
    listKeys: () => getDataFile().getAllKeys(),
    writeValue(key, value) {
      getDataFile().set(key, value);
    },
    deleteValue(key) {
      const file = getDataFile();
      // `remove` returns false both for an absent key and for a failed write.
      if (!file.remove(key) && file.contains(key))
        throw new Error(`Deleting key "${key}" failed`);
    },
    deleteAllValues() {
      // Truncates the file to one memory page.
      getDataFile().clearAll();
    },
    compactStorage() {
      getDataFile().trim();
    },
  };
}
