import type { Services } from '@/services';

import { createBackgroundScheduler } from './backgroundScheduler';
import { clock } from './clock';
import { createCredentialStore } from './credentialStore';
import { device } from './device';
import { createEncryptedStorage } from './encryptedStorage';
import { files } from './files';
import { haptics } from './haptics';
import { createKeychain } from './keychain';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { motionSensors } from './motionSensors';
import { createNetworkStatus } from './networkStatus';
import { createNotifier } from './notifier';
import { pdfPrinter } from './pdfPrinter';
import { random } from './random';

/** Stored data is found by these names. Both match `/^[\w.-]+$/`. */
interface StorageNamespace {
  storageId: string;
  keychainPrefix: string;
}

export function createDeviceServices({
  storageId,
  keychainPrefix,
}: StorageNamespace): Omit<Services, 'inverterProviders' | 'priceProvider'> {
  const keychain = createKeychain(keychainPrefix);
  const credentialStore = createCredentialStore(keychain);

  return {
    storage: createEncryptedStorage({
      storageId,
      keychain,
      credentialStore,
      random,
    }),
    credentialStore,
    notifier: createNotifier(clock),
    motionSensors,
    location,
    network: createNetworkStatus(),
    lifecycle,
    files,
    pdfPrinter,
    backgroundScheduler: createBackgroundScheduler(),
    haptics,
    clock,
    random,
    device,
  };
}
