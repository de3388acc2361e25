import { act, screen } from '@testing-library/react-native';

import { markHelpSeen } from '@/slices/orientation';
import { selectSites } from '@/slices/sites';
import { buildSite } from '@test/builders';
import { createTestServices } from '@test/fakes/createTestServices';
import { fillFields, pressButton, selectTab } from '@test/screens/formActions';
import { renderApp } from '@test/screens/renderApp';

import { createSimulatedPhone } from '../../dev/motion/simulatedPhone';

const SITE = buildSite({ lat: 48.137, lon: 11.575 });

async function renderAppOnPanel(sites) {
  const services = createTestServices();
  const phone = createSimulatedPhone({
    getCoordinates: () => SITE,
    clock: services.clock,
    isRealTime: false,
  });
  phone.updateSettings({ tiltDeg: 28, azimuthDeg: 163, hasNoise: false });
  const { store } = await renderApp({
    sites,
    services,
    actions: [markHelpSeen()],
    serviceOverrides: { motionSensors: phone },
  });
  return { store, phone };
}

async function measurePanel(phone, northButtonName) {
  for (const name of [
    'Measure with this phone',
    northButtonName,
    'Hold reading',
  ]) {
    await pressButton(name);
    await act(() => phone.advanceSeconds(3));
  }
  await pressButton('Use these values');
}

function expectFields(textByLabel) {
  for (const label of Object.keys(textByLabel)) {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(textByLabel[label]);
  }
}

describe('measuring from the site form', () => {
  const TYPED_FIELDS = {
    Name: 'Barn',
    'Peak capacity': '9,8',
    Direction: '200',
    Latitude: '48.137',
    Longitude: '11.575',
  };

  it('fills in both angles and keeps the other typed fields', async () => {
    const { phone } = await renderAppOnPanel([]);
    await pressButton('Add site');
    await fillFields(TYPED_FIELDS);

    await measurePanel(phone, 'Find north');

    expectFields({ ...TYPED_FIELDS, Tilt: '28', Direction: '163' });
  });

  it('keeps the typed direction after a tilt-only measurement', async () => {
    const { phone } = await renderAppOnPanel([]);
    await pressButton('Add site');
    await fillFields(TYPED_FIELDS);

    await measurePanel(phone, 'Measure tilt only');

    expectFields({ Tilt: '28', Direction: '200' });
  });

  it('saves the angles of an existing site with its other edits', async () => {
    const { store, phone } = await renderAppOnPanel([SITE]);
    await selectTab('More');
    await pressButton(/^Site details/);
    await fillFields({ Name: 'Barn' });

    await measurePanel(phone, 'Find north');
    await pressButton('Save');

    expect(selectSites(store.getState())).toEqual([
      { ...SITE, name: 'Barn', tiltDeg: 28, azimuthDeg: 163 },
    ]);
  });
});

it('leads to the typed angles on a phone without sensors', async () => {
  const { phone } = await renderAppOnPanel([SITE]);
  phone.updateSettings({ hasAccelerometer: false });
  await selectTab('More');
  await pressButton(/^Orientation assistant/);

  await pressButton('Site details');

  expectFields({ Tilt: '35', Direction: '180' });
});
