import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createInverterProviders } from '@/api/brands';
import { createEntsoeProvider } from '@/api/entsoe/createEntsoeProvider';
import { App } from '@/App';
import { defineSyncTask } from '@/platform/backgroundScheduler';
import { createDeviceServices } from '@/platform/createDeviceServices';
import { createStore } from '@/store';
import { runBackgroundSync } from '@/workflows/sync/runBackgroundSync';

// App hides the splash screen once it can render its first screen.
void preventAutoHideAsync();

const deviceServices = createDeviceServices({
  storageId: 'sunvane',
  keychainPrefix: 'sunvane',
});
const { clock, random } = deviceServices;
const { store, dependencies } = createStore({
  ...deviceServices,
  inverterProviders: createInverterProviders({ clock, random }),
  priceProvider: createEntsoeProvider(),
});

defineSyncTask(() => store.dispatch(runBackgroundSync()));

registerRootComponent(() => createElement(App, { store, dependencies }));
