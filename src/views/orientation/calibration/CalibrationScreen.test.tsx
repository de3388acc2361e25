import { screen } from '@testing-library/react-native';

import { selectCalibration } from '@/slices/orientation';
import { createTestServices } from '@test/fakes/createTestServices';
import { renderOrientation } from '@test/screens/renderOrientation';

async function openCalibration(name, phoneSettings = {}, options = {}) {
  const assistant = await renderOrientation(phoneSettings, options);
  await assistant.pressButton('Calibration');
  await assistant.pressButton(new RegExp(name));
  return assistant;
}

function createServicesAt(now) {
  const services = createTestServices();
  services.clock.setNow(now);
  return services;
}

describe('compass', () => {
  async function runPlanarSweep() {
    const assistant = await openCalibration('Calibrate compass');
    assistant.phone.startScript('planarSweep');
    await assistant.advanceSeconds(21);
    return assistant;
  }

  it('repairs a stale OS calibration with a figure eight', async () => {
    const { phone, advanceSeconds, pressButton } = await openCalibration(
      'Calibrate compass',
      { hasStaleOsCalibration: true },
    );

    phone.startScript('figureEight');
    await advanceSeconds(12);
    await pressButton('Done');
    await pressButton('Find north');

    expect(screen.getByText('163°')).toBeVisible();
  });

  it('shows why a planar sweep is rejected', async () => {
    await runPlanarSweep();

    expect(screen.getByText(/^The phone only turned one way/)).toBeVisible();
  });

  it('stores no offset after a rejected sweep', async () => {
    const { store } = await runPlanarSweep();

    expect(selectCalibration(store.getState()).hardIronOffsetUt).toBeNull();
  });

  it('starts a new sweep after a rejection', async () => {
    const { advanceSeconds, pressButton } =
      await openCalibration('Calibrate compass');
    await advanceSeconds(61);

    await pressButton('Try again');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 0,
    });
  });
});

describe('level', () => {
  const ON_TABLE = { tiltDeg: 1, hasCameraBump: true };

  it('removes the camera bump from later readings', async () => {
    const { advanceSeconds, pressButton } = await openCalibration(
      'Calibrate level',
      ON_TABLE,
    );

    await pressButton('Take reading');
    await advanceSeconds(5, { spinDeg: 180 });
    await pressButton('Take reading');
    await pressButton('Done');
    await advanceSeconds(8, { tiltDeg: 30 });

    expect(screen.getByText('30.0°')).toBeVisible();
  });

  it('rejects two readings without a turn', async () => {
    const { pressButton } = await openCalibration('Calibrate level', ON_TABLE);

    await pressButton('Take reading');
    await pressButton('Take reading');

    expect(screen.getByText(/^That wasn't a half turn/)).toBeVisible();
  });
});

describe('sun', () => {
  const SOLAR_NOON = '2026-05-18T11:10:00Z';

  it('measures the direction where the compass is disturbed', async () => {
    const { advanceSeconds, pressButton } = await openCalibration(
      'North from the sun',
      { tiltDeg: 0, azimuthDeg: 180, isFieldDisturbed: true },
      { services: createServicesAt(SOLAR_NOON) },
    );

    await pressButton('Set north');
    await advanceSeconds(5, { tiltDeg: 30, azimuthDeg: 140 });

    expect(screen.getByText('140°')).toBeVisible();
  });

  it('needs a flat phone', async () => {
    await openCalibration(
      'North from the sun',
      { tiltDeg: 20 },
      { services: createServicesAt(SOLAR_NOON) },
    );

    expect(screen.getByRole('button', { name: 'Set north' })).toBeDisabled();
  });

  it.each([
    ['Needs a phone with a gyroscope.', false, SOLAR_NOON],
    ['The sun is too low right now.', true, '2026-05-18T22:00:00Z'],
  ])('is not offered: %s', async (reason, hasGyroscope, now) => {
    const { pressButton } = await renderOrientation(
      { hasGyroscope },
      { services: createServicesAt(now) },
    );

    await pressButton('Calibration');

    expect(screen.getByText(reason)).toBeVisible();
    expect(
      screen.queryByRole('button', { name: /North from the sun/ }),
    ).toBeNull();
  });
});
