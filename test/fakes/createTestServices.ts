import type { PriceProvider } from '@/api/PriceProvider';
import type { MotionSample } from '@/domain/entities/motion';
import type { IsoDateTime } from '@/domain/entities/primitives';
import type { DeviceLocale, DeviceService, Services } from '@/services';
import { TEST_NOW } from '@test/builders';

import { createMemoryServices } from '../../dev/memory/createMemoryServices';
import type { MemoryFiles } from '../../dev/memory/memoryFiles';
import { createEmitter, createObservable } from '../../dev/observable';
import { createSwitches } from '../../dev/switches';
import { createFakeInverterProvider } from './fakeInverterProvider';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';

export type TestServices = ReturnType<typeof createTestServices>;

/**
 * Every service in memory, with controls. To use a real client, spread it in:
 * `{ ...createTestServices(), priceProvider }`.
 */
export function createTestServices() {
  const clock = createTestClock();
  const switches = createSwitches();
  const secrets = new Map<string, string>();
  const memory = createMemoryServices({ clock, switches, secrets });
  const inverter = createFakeInverterProvider();
  const foreground = createObservable(true);
  const fetchNoPrices: PriceProvider['fetchPrices'] = () => Promise.resolve([]);

  const services = {
    clock,
    random: memory.random,
    inverterProviders: { solis: inverter, sungrow: inverter },
    priceProvider: { fetchPrices: jest.fn(fetchNoPrices) },
    storage: createFakeStorage(switches.storage),
    credentialStore: { ...memory.credentialStore, secrets },
    notifier: createFakeNotifier(clock),
    motionSensors: createTestMotionSensors(),
    location: {
      requestLocation: jest.fn(memory.location.requestLocation),
      setStatus: switches.location.setValue,
    },
    network: {
      ...memory.network,
      setIsOnline(isOnline: boolean) {
        switches.network.setValue(isOnline ? 'online' : 'offline');
      },
    },
    lifecycle: {
      isInForeground: foreground.getValue,
      subscribeToChanges: foreground.subscribe,
      setIsInForeground: foreground.setValue,
    },
    files: createTestFiles(memory.files),
    pdfPrinter: { printToFile: jest.fn(memory.pdfPrinter.printToFile) },
    backgroundScheduler: {
      registerSyncTask: jest.fn(memory.backgroundScheduler.registerSyncTask),
      unregisterSyncTask: jest.fn(
        memory.backgroundScheduler.unregisterSyncTask,
      ),
    },
    haptics: { playSuccess: jest.fn(), playSelection: jest.fn() },
    device: createTestDevice(memory.device),
  } satisfies Services;

  // `inverter` is the provider of both brands.
  return { ...services, inverter };
}

/** Independent of Jest's timers: only its own methods change the time. */
function createTestClock() {
  let nowMs = Date.parse(TEST_NOW);
  return {
    getNowMs: () => nowMs,
    setNow(now: IsoDateTime) {
      nowMs = Date.parse(now);
    },
    advanceMinutes(minuteCount: number) {
      nowMs += minuteCount * 60_000;
    },
  };
}

function createTestMotionSensors() {
  const samples = createEmitter<MotionSample>();
  return {
    getAvailability: jest.fn(() =>
      Promise.resolve({
        hasAccelerometer: true,
        hasGyroscope: true,
        hasMagnetometer: true,
      }),
    ),
    subscribeToSamples: samples.subscribe,
    emitSample: samples.emit,
    getListenerCount: samples.getListenerCount,
  };
}

function createTestFiles(files: MemoryFiles) {
  const pickFile = jest.fn(files.pickFile);
  return {
    ...files,
    shareFile: jest.fn(files.shareFile),
    pickFile,
    setPickedFile(
      text: string,
      { name = 'backup.json', sizeBytes = Buffer.byteLength(text) } = {},
    ) {
      const file = {
        name,
        sizeBytes,
        readText: jest.fn(() => Promise.resolve(text)),
        discard: jest.fn(),
      };
      pickFile.mockResolvedValue(file);
      return file;
    },
  };
}

function createTestDevice(device: DeviceService) {
  let locale = device.getLocale();
  return {
    ...device,
    getLocale: () => locale,
    setLocale(changes: Partial<DeviceLocale>) {
      locale = { ...locale, ...changes };
    },
    openSystemSettings: jest.fn(device.openSystemSettings),
    openUrl: jest.fn(device.openUrl),
    keepScreenAwake: jest.fn(() => jest.fn()),
    hideSplashScreen: jest.fn(),
    setWindowBackground: jest.fn(),
  };
}
