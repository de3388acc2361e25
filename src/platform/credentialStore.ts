import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import PQueue from 'p-queue';

import type { CredentialStore } from '@/services';

import type { Keychain } from './keychain';

/** The keychain cannot be enumerated, so this item lists the secrets' keys. */
const INDEX_ITEM = 'secretIndex';
const INDEX_SEPARATOR = ',';

const getItemKey = (key: string) => `secret.${key}`;

/** For an index that cannot be decrypted, which would fail every later write. */
export function deleteSecretIndex(keychain: Keychain): Promise<void> {
  return keychain.deleteItem(INDEX_ITEM);
}

/**
 * A key is indexed before its secret is written and until it is deleted, so an
 * interrupted operation leaves no secret that `deleteAllSecrets` would miss.
 */
export function createCredentialStore(keychain: Keychain): CredentialStore {
  const queue = new PQueue({ concurrency: 1 });

  async function readIndex(): Promise<string[]> {
    const index = await keychain.readItem(INDEX_ITEM);
    return index ? index.split(INDEX_SEPARATOR) : [];
  }

  function writeIndex(keys: string[]): Promise<void> {
    return keychain.writeItem(INDEX_ITEM, keys.join(INDEX_SEPARATOR));
  }

  async function writeSecret(key: string, value: string): Promise<void> {
    await writeIndex(union(await readIndex(), [key]));
    await keychain.writeItem(getItemKey(key), value);
  }

  async function deleteSecret(key: string): Promise<void> {
    await keychain.deleteItem(getItemKey(key));
    await writeIndex(without(await readIndex(), key));
  }

  async function deleteAllSecrets(): Promise<void> {
    for (const key of await readIndex()) {
      await keychain.deleteItem(getItemKey(key));
    }
    await keychain.deleteItem(INDEX_ITEM);
  }

  return {
    readSecret: key => queue.add(() => keychain.readItem(getItemKey(key))),
    writeSecret: (key, value) => queue.add(() => writeSecret(key, value)),
    deleteSecret: key => queue.add(() => deleteSecret(key)),
    deleteAllSecrets: () => queue.add(deleteAllSecrets),
  };
}
