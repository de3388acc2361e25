import { randomBytes, randomUUID } from 'node:crypto';

import { cloneDeep } from 'es-toolkit';

import { deleteMMKV, mmkvFiles } from '@test/nativeModules/mmkv';
import {
  keychainItems,
  resetKeychain,
  setItemAsync,
  setLockState,
} from '@test/nativeModules/secureStore';

import { createCredentialStore } from './credentialStore';
import { createEncryptedStorage } from './encryptedStorage';
import { createKeychain } from './keychain';

jest.mock('expo-secure-store', () =>
  jest.requireActual('@test/nativeModules/secureStore'),
);
jest.mock('react-native-mmkv', () =>
  jest.requireActual('@test/nativeModules/mmkv'),
);

const WRONG_KEY = 'x'.repeat(32);
const keychain = createKeychain('app');
const credentialStore = createCredentialStore(keychain);

/** Each call stands for a new process. */
function createStorage() {
  return createEncryptedStorage({
    storageId: 'app',
    keychain,
    credentialStore,
    random: { createId: randomUUID, getBytes: randomBytes },
  });
}

async function createPopulatedStorage() {
  const storage = createStorage();
  await storage.openStorage();
  storage.writeValue('site', 'Home');
  return storage;
}

const copyPersistentState = () => cloneDeep({ mmkvFiles, keychainItems });
const listStoredValues = () =>
  [...mmkvFiles.values()].flatMap(file => [...file.values.values()]);

beforeEach(() => {
  jest.clearAllMocks();
  mmkvFiles.clear();
  resetKeychain();
});

it('encrypts values with AES-256 and a 32-character key', async () => {
  await createPopulatedStorage();

  const dataFile = [...mmkvFiles.values()].find(file =>
    file.values.has('site'),
  );
  expect(dataFile?.configuration.encryptionType).toBe('AES-256');
  expect(dataFile?.configuration.encryptionKey).toMatch(/^[\w+/]{32}$/);
});

it('opens the data file that version 1.0.0 wrote', async () => {
  const id = 'app-22a48051594c1949';
  const encryptionKey = 'A'.repeat(32);
  keychainItems.set('app.encryptionKey', { value: encryptionKey });
  mmkvFiles.set(id, {
    configuration: { id, encryptionKey },
    values: new Map([['site', 'Home']]),
  });
  const storage = createStorage();

  await storage.openStorage();

  expect(storage.readValue('site')).toBe('Home');
});

it('reads stored values after a launch on a locked phone', async () => {
  await createPopulatedStorage();
  setLockState('locked');
  const storage = createStorage();

  expect(await storage.openStorage()).toBe('ready');
  expect(storage.readValue('site')).toBe('Home');
});

it('lists only the keys that hold a value', async () => {
  const storage = await createPopulatedStorage();
  storage.writeValue('settings', '{}');

  storage.deleteValue('site');

  expect(storage.listKeys()).toEqual(['settings']);
});

it('creates one key for concurrent opens', async () => {
  const storage = createStorage();

  await Promise.all([storage.openStorage(), storage.openStorage()]);

  expect(setItemAsync).toHaveBeenCalledTimes(1);
});

describe.each([
  {
    fault: 'a missing key',
    expectedResult: 'key_lost',
    injectFault: () => keychain.deleteItem('encryptionKey'),
  },
  {
    fault: 'a wrong key',
    expectedResult: 'key_lost',
    injectFault: () => keychain.writeItem('encryptionKey', WRONG_KEY),
  },
  {
    fault: 'an unreadable keychain',
    expectedResult: 'locked',
    injectFault: () => {
      setLockState('before_first_unlock');
    },
  },
])('with $fault', ({ expectedResult, injectFault }) => {
  beforeEach(async () => {
    await createPopulatedStorage();
    await injectFault();
  });

  it(`resolves with ${expectedResult}`, async () => {
    expect(await createStorage().openStorage()).toBe(expectedResult);
  });

  it('changes no file and no keychain item', async () => {
    const expectedState = copyPersistentState();

    await createStorage().openStorage();

    expect(copyPersistentState()).toEqual(expectedState);
  });

  it('throws on a write', async () => {
    const storage = createStorage();
    await storage.openStorage();

    expect(() => {
      storage.writeValue('site', 'Barn');
    }).toThrow('Storage "app" is not open');
  });
});

it('opens on a retry after the first unlock', async () => {
  await createPopulatedStorage();
  const storage = createStorage();
  setLockState('before_first_unlock');
  await storage.openStorage();

  setLockState('unlocked');
  await storage.openStorage();

  expect(storage.readValue('site')).toBe('Home');
});

describe('on a fresh install', () => {
  it('creates no encrypted file when the key cannot be stored', async () => {
    setItemAsync.mockRejectedValueOnce(new Error('I/O error'));

    expect(await createStorage().openStorage()).toBe('locked');
    expect([...mmkvFiles.keys()]).toEqual(['app-sentinel']);
  });

  it('opens after a termination between key and file creation', async () => {
    await createStorage().openStorage();
    mmkvFiles.clear();

    expect(await createStorage().openStorage()).toBe('ready');
  });

  it('opens after a termination before the sentinel write', async () => {
    await createStorage().openStorage();
    mmkvFiles.delete('app-sentinel');

    expect(await createStorage().openStorage()).toBe('ready');
  });

  it('deletes the secrets of an earlier install', async () => {
    await createPopulatedStorage();
    await credentialStore.writeSecret('token', 'abc');
    mmkvFiles.clear();

    await createStorage().openStorage();

    expect(await credentialStore.readSecret('token')).toBeNull();
  });
});

it('keeps secrets across launches', async () => {
  await createPopulatedStorage();
  await credentialStore.writeSecret('token', 'abc');

  await createStorage().openStorage();

  expect(await credentialStore.readSecret('token')).toBe('abc');
});

describe('eraseStorage', () => {
  it('deletes the values and the key', async () => {
    const storage = await createPopulatedStorage();

    await storage.eraseStorage();

    expect(listStoredValues()).toEqual([]);
    expect(keychainItems.size).toBe(0);
  });

  it('does not free an open native instance', async () => {
    const storage = await createPopulatedStorage();

    await storage.eraseStorage();

    expect(deleteMMKV).not.toHaveBeenCalled();
  });

  it('starts empty when no keychain item can be decrypted', async () => {
    await createPopulatedStorage();
    await credentialStore.writeSecret('token', 'abc');
    for (const item of keychainItems.values()) item.isUndecryptable = true;
    const storage = createStorage();

    await storage.eraseStorage();

    expect(await storage.openStorage()).toBe('ready');
    expect(listStoredValues()).not.toContain('Home');
  });

  it('starts empty after a lost key', async () => {
    await createPopulatedStorage();
    resetKeychain();
    const storage = createStorage();
    await storage.openStorage();

    await storage.eraseStorage();

    expect(await storage.openStorage()).toBe('ready');
    expect(listStoredValues()).not.toContain('Home');
  });
});

it('throws when a value cannot be deleted', async () => {
  const storage = await createPopulatedStorage();
  for (const { values } of mmkvFiles.values())
    jest.spyOn(values, 'delete').mockReturnValue(false);

  expect(() => storage.deleteValue('site')).toThrow('"site"');
});

it('opens empty after deleteAllValues', async () => {
  (await createPopulatedStorage()).deleteAllValues();
  const storage = createStorage();

  expect(await storage.openStorage()).toBe('ready');
  expect(storage.listKeys()).toEqual([]);
});
