import {
  keychainItems,
  resetKeychain,
  setLockState,
} from '@test/nativeModules/secureStore';

import { createCredentialStore } from './credentialStore';
import { createKeychain } from './keychain';

jest.mock('expo-secure-store', () =>
  jest.requireActual('@test/nativeModules/secureStore'),
);

const keychain = createKeychain('app');
const store = createCredentialStore(keychain);

beforeEach(resetKeychain);

it('reads a secret on a locked phone', async () => {
  await store.writeSecret('token', 'abc');
  setLockState('locked');

  expect(await store.readSecret('token')).toBe('abc');
});

it('rejects a read before the first unlock', async () => {
  setLockState('before_first_unlock');

  await expect(store.readSecret('token')).rejects.toThrow('not allowed');
});

it('returns null for a deleted secret', async () => {
  await store.writeSecret('token', 'abc');

  await store.deleteSecret('token');

  expect(await store.readSecret('token')).toBeNull();
});

it('does not read the secrets of another prefix', async () => {
  await createCredentialStore(createKeychain('dev')).writeSecret(
    'token',
    'abc',
  );

  expect(await store.readSecret('token')).toBeNull();
});

describe('deleteAllSecrets', () => {
  it('deletes the secrets of an earlier process', async () => {
    await createCredentialStore(keychain).writeSecret('token', 'abc');

    await store.deleteAllSecrets();

    expect(keychainItems.size).toBe(0);
  });

  it('deletes secrets that were written concurrently', async () => {
    await Promise.all([
      store.writeSecret('first', 'abc'),
      store.writeSecret('second', 'def'),
    ]);

    await store.deleteAllSecrets();

    expect(keychainItems.size).toBe(0);
  });

  it('keeps the encryption key', async () => {
    await keychain.writeItem('encryptionKey', 'key');
    await store.writeSecret('encryptionKey', 'abc');

    await store.deleteAllSecrets();

    expect(await keychain.readItem('encryptionKey')).toBe('key');
  });
});
