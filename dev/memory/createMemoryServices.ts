import { asyncNoop, noop } from 'es-toolkit';

import type { Coordinates } from '@/domain/entities/site';
import type {
  Clock,
  DeviceLocale,
  LocalNotification,
  LocationService,
  NetworkStatus,
  RandomSource,
  Services,
} from '@/services';

import type { Switches } from '../switches';
import { createSwitches } from '../switches';
import type { MemoryFiles } from './memoryFiles';
import { createHtmlPrinter, createMemoryFiles } from './memoryFiles';
import type { MemoryNotifier } from './memoryNotifier';
import { createMemoryNotifier } from './memoryNotifier';
import {
  createMemoryCredentialStore,
  createMemoryStorage,
} from './memoryStorage';

export const MUNICH: Coordinates = { lat: 48.137, lon: 11.575 };

const DEFAULT_LOCALE: DeviceLocale = {
  languageTags: ['en-GB'],
  regionCode: 'DE',
  currencyCode: 'EUR',
  uses24HourClock: true,
  firstWeekday: 1,
};

export type DeviceServices = Omit<
  Services,
  'inverterProviders' | 'priceProvider'
>;

export interface MemoryServices extends DeviceServices {
  notifier: MemoryNotifier;
  files: MemoryFiles;
}

interface MemoryServicesOptions {
  clock: Clock;
  switches?: Switches;
  values?: Map<string, string>;
  secrets?: Map<string, string>;
  notifications?: Map<string, LocalNotification>;
}

/** A phone in the foreground, without motion sensors, whose data is in maps. */
export function createMemoryServices({
  clock,
  switches = createSwitches(),
  values = new Map(),
  secrets = new Map(),
  notifications = new Map(),
}: MemoryServicesOptions): MemoryServices {
  const files = createMemoryFiles(switches.storage);
  return {
    clock,
    storage: createMemoryStorage(values, switches.storage),
    credentialStore: createMemoryCredentialStore(secrets, switches.storage),
    notifier: createMemoryNotifier(
      notifications,
      switches.notifications,
      clock,
    ),
    location: createLocationService(switches.location),
    network: createNetworkStatus(switches.network),
    files,
    pdfPrinter: createHtmlPrinter(files),
    random: createSequentialSource(),
    motionSensors: {
      getAvailability: () =>
        Promise.resolve({
          hasAccelerometer: false,
          hasGyroscope: false,
          hasMagnetometer: false,
        }),
      subscribeToSamples: () => noop,
    },
    lifecycle: { isInForeground: () => true, subscribeToChanges: () => noop },
    backgroundScheduler: {
      registerSyncTask: asyncNoop,
      unregisterSyncTask: asyncNoop,
    },
    haptics: { playSuccess: noop, playSelection: noop },
    device: {
      getAppVersion: () => '1.0.0',
      getLocale: () => DEFAULT_LOCALE,
      openSystemSettings: asyncNoop,
      openUrl: asyncNoop,
      keepScreenAwake: () => noop,
      hideSplashScreen: noop,
      setWindowBackground: noop,
    },
  };
}

function createLocationService({
  getValue,
}: Switches['location']): LocationService {
  return {
    requestLocation() {
      const status = getValue();
      return Promise.resolve(
        status === 'found' ? { status, coordinates: MUNICH } : { status },
      );
    },
  };
}

function createNetworkStatus({
  getValue,
  subscribe,
}: Switches['network']): NetworkStatus {
  return {
    fetchIsOnline: () => Promise.resolve(getValue() === 'online'),
    subscribeToChanges: listener =>
      subscribe(value => {
        listener(value === 'online');
      }),
  };
}

/** IDs are `id-1`, `id-2` and so on; bytes count from 1 to 255. */
function createSequentialSource(): RandomSource {
  let idCount = 0;
  let byteIndex = 0;
  return {
    createId: () => `id-${++idCount}`,
    getBytes: length =>
      Uint8Array.from({ length }, () => (byteIndex++ % 255) + 1),
  };
}
