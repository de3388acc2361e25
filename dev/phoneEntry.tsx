import { registerRootComponent, reloadAppAsync } from 'expo';

import { App } from '@/App';
import { defineSyncTask } from '@/platform/backgroundScheduler';
import { createDeviceServices } from '@/platform/createDeviceServices';
import { runBackgroundSync } from '@/workflows/sync/runBackgroundSync';

import { createDevStore } from './createDevStore';
import { createDevClock } from './devClock';
import type { FixtureName } from './fixtures/fixtures';
import { installFixture } from './fixtures/installFixture';
import { ClockSection } from './panel/ClockSection';
import { DevLayout } from './panel/DevLayout';
import { FixtureSection } from './panel/FixtureSection';
import { LoginSections } from './panel/LoginSections';
import { SwitchSection } from './panel/SwitchSection';
import { createSwitches } from './switches';

const clock = createDevClock();
const switches = createSwitches();
const deviceServices = {
  ...createDeviceServices({
    storageId: 'sunvane-dev',
    keychainPrefix: 'sunvane-dev',
  }),
  clock,
};
const { store, dependencies } = createDevStore(deviceServices, switches);

async function loadFixture(name: FixtureName) {
  dependencies.getPersistor().pause();
  await installFixture(name, deviceServices);
  await reloadAppAsync();
}

const panel = (
  <>
    <FixtureSection onLoad={name => void loadFixture(name)} />
    <ClockSection clock={clock} store={store} onSetNow={clock.setNow} />
    <LoginSections />
    <SwitchSection name="inverter" switches={switches} />
    <SwitchSection name="prices" switches={switches} />
  </>
);

defineSyncTask(() => store.dispatch(runBackgroundSync()));

registerRootComponent(() => (
  <DevLayout panel={panel}>
    <App store={store} dependencies={dependencies} />
  </DevLayout>
));
