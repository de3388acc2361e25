import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { selectActiveSite } from '@/slices/sites';

import { createDevControls } from '../createDevControls';
import { createDevStore } from '../createDevStore';
import { createDevClock } from '../devClock';
import {
  FIXTURE_INVERTER_CONDITIONS,
  FIXTURE_NAMES,
} from '../fixtures/fixtures';
import { installFixture } from '../fixtures/installFixture';
import type { DeviceServices } from '../memory/createMemoryServices';
import { MUNICH } from '../memory/createMemoryServices';
import type { SimulatedPhone } from '../motion/simulatedPhone';
import { createSimulatedPhone } from '../motion/simulatedPhone';
import { BrowserPanel } from '../panel/BrowserPanel';
import { DevLayout } from '../panel/DevLayout';
import type { Switches, SwitchName } from '../switches';
import { createSwitches, SWITCH_NAMES, SWITCH_OPTIONS } from '../switches';
import { createBrowserServices } from './createBrowserServices';
import {
  readChoiceParameter,
  readParameter,
  writeParameter,
} from './queryParameters';

function bindSwitchToParameter<Name extends SwitchName>(
  switches: Switches,
  name: Name,
) {
  const initialValue = readChoiceParameter(name, SWITCH_OPTIONS[name]);
  if (initialValue !== null) switches[name].setValue(initialValue);
  switches[name].subscribe(value => writeParameter(name, value));
}

async function installRequestedFixture(services: DeviceServices) {
  const name = readChoiceParameter('fixture', FIXTURE_NAMES);
  if (name === null) return;

  // These two conditions also determine which data the fixture has.
  const switches = createSwitches();
  const inverterCondition = readParameter('inverter');
  if (inverterCondition === 'stale') switches.inverter.setValue('stale');
  bindSwitchToParameter(switches, 'prices');
  await installFixture(name, services, switches);

  writeParameter(
    'inverter',
    inverterCondition ?? FIXTURE_INVERTER_CONDITIONS[name] ?? null,
  );
  // A reload keeps the changes made since.
  writeParameter('fixture', null);
}

async function startPreview() {
  const clock = createDevClock();
  clock.setNow(readParameter('now'));
  const switches = createSwitches();
  const languageTags = [readParameter('language') ?? navigator.language];
  const services = await createBrowserServices({
    clock,
    switches,
    languageTags,
  });

  await installRequestedFixture(services);
  for (const name of SWITCH_NAMES) bindSwitchToParameter(switches, name);

  const phone: SimulatedPhone = createSimulatedPhone({
    clock,
    getCoordinates: () => selectActiveSite(store.getState()) ?? MUNICH,
  });
  const { store, dependencies } = createDevStore(
    { ...services, motionSensors: phone },
    switches,
  );
  const controls = createDevControls({ services, clock, switches, phone });

  // On a phone, the user leaves the app to change a permission.
  switches.notifications.subscribe(controls.resumeApp);

  const app = <App store={store} dependencies={dependencies} />;
  const panel = (
    <BrowserPanel
      controls={controls}
      clock={clock}
      store={store}
      switches={switches}
    />
  );
  const isPanelHidden = readChoiceParameter('panel', ['hidden']) !== null;

  registerRootComponent(() =>
    isPanelHidden ? app : <DevLayout panel={panel}>{app}</DevLayout>,
  );
  window.devControls = controls;
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  reportError(error);
});
