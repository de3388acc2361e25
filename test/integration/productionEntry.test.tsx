import '../../index';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createDeviceServices } from '@/platform/createDeviceServices';
import type { Services } from '@/services';
import { addSite } from '@/slices/sites';
import { createStore } from '@/store';
import { startApp } from '@/workflows/startApp';
import { flushState } from '@/workflows/storage/flushState';
import { buildSite } from '@test/builders';
import {
  BackgroundTaskResult,
  runTask,
} from '@test/nativeModules/backgroundTasks';
import { mockNetworkConnection } from '@test/nativeModules/netInfo';
import { setLockState } from '@test/nativeModules/secureStore';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-background-task', () =>
  jest.requireActual('@test/nativeModules/backgroundTasks'),
);
jest.mock('expo-crypto', () =>
  jest.requireActual('@test/nativeModules/crypto'),
);
jest.mock('expo-notifications', () =>
  jest.requireActual('@test/nativeModules/notifications'),
);
jest.mock('expo-secure-store', () =>
  jest.requireActual('@test/nativeModules/secureStore'),
);
jest.mock('expo-sensors', () =>
  jest.requireActual('@test/nativeModules/sensors'),
);
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () =>
  jest.requireActual('@test/nativeModules/backgroundTasks'),
);
jest.mock('react-native-mmkv', () =>
  jest.requireActual('@test/nativeModules/mmkv'),
);

/** The site is unlinked and has a fixed tariff, so a sync sends no request. */
async function storeSiteInEarlierProcess() {
  const services = createDeviceServices({
    storageId: 'sunvane',
    keychainPrefix: 'sunvane',
  });
  const { store } = createStore(services as Services);
  await store.dispatch(startApp());
  store.dispatch(addSite(buildSite()));
  await store.dispatch(flushState());
}

async function renderRootComponent() {
  const Root = jest.mocked(registerRootComponent).mock.lastCall?.[0];
  if (!Root) throw new Error('index.ts registered no root component');
  await render(<Root />);
}

beforeAll(async () => {
  mockNetworkConnection();
  await storeSiteInEarlierProcess();
});

// index.ts runs once, so these tests follow one process in order.
describe('a process that starts in the background', () => {
  it('keeps the splash screen up', () => {
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('fails the sync task before the first unlock', async () => {
    setLockState('before_first_unlock');

    expect(await runTask('sync')).toBe(BackgroundTaskResult.Failed);
  });

  it('runs the sync task on a locked phone without React', async () => {
    setLockState('locked');

    expect(await runTask('sync')).toBe(BackgroundTaskResult.Success);
  });

  it("replaces the splash screen with the stored site's tabs", async () => {
    setLockState('unlocked');

    await renderRootComponent();

    expect(
      await screen.findByRole('tab', { name: 'Dashboard' }),
    ).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});
