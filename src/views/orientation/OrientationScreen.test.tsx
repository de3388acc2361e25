import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { selectHasSeenHelp } from '@/slices/orientation';
import { buildSite } from '@test/builders';
import { renderOrientation } from '@test/screens/renderOrientation';

/** Within the tolerance of the best orientation of the default site. */
const ON_TARGET = { tiltDeg: 38, azimuthDeg: 181 };

async function renderWithNorth(phoneSettings = {}, options = {}) {
  const assistant = await renderOrientation(phoneSettings, options);
  await assistant.pressButton('Find north');
  return assistant;
}

describe('guidance', () => {
  it.each([
    ['azimuth', /Panel faces, 163°\sSouth/],
    ['tilt', /28\.0°, Raise by/],
  ])('shows the measured %s', async (_axis, name) => {
    await renderWithNorth();

    expect(screen.getByRole('group', { name })).toBeVisible();
  });

  it('shows the rotation to the target', async () => {
    await renderWithNorth();

    expect(screen.getByText('Turn 17° clockwise')).toBeVisible();
  });

  it('gives no tilt instruction before north is found', async () => {
    await renderOrientation();

    expect(screen.getByText('28.0°')).toBeVisible();
    expect(screen.queryByText(/^Raise by/)).toBeNull();
  });

  it('shows no yield before north is found', async () => {
    await renderOrientation();

    expect(screen.queryByText('Yearly yield at this angle')).toBeNull();
  });

  it('targets true north in the southern hemisphere', async () => {
    const capeTown = buildSite({ lat: -33.92, lon: 18.42 });

    await renderWithNorth({ azimuthDeg: 10 }, { site: capeTown });

    expect(screen.getByText('Turn 10° anticlockwise')).toBeVisible();
  });

  it('plays one haptic on reaching the target', async () => {
    const { advanceSeconds, services } = await renderWithNorth();

    await advanceSeconds(3, ON_TARGET);
    await advanceSeconds(3);

    expect(screen.getByText('On target · 1° off')).toBeVisible();
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['200', 'Turn 37° clockwise'],
    ['400', 'Enter 0 to 359°.'],
  ])(
    'responds to a typed target of %s° with "%s"',
    async (typedText, expectedText) => {
      const { pressButton } = await renderWithNorth();
      await pressButton('Target: Best all year');
      await fireEvent.press(
        screen.getByRole('radio', { name: 'My own values' }),
      );

      await fireEvent.changeText(
        screen.getByLabelText(/^Direction/),
        typedText,
      );
      await pressButton('Done');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('remembers that the first-use help was read', async () => {
    const { pressButton, store } = await renderOrientation({}, { actions: [] });

    await pressButton('Got it');

    expect(selectHasSeenHelp(store.getState())).toBe(true);
  });
});

describe('states', () => {
  it.each([
    ['Sensor not available', { hasAccelerometer: false }],
    ['Tilt only', { hasMagnetometer: false }],
    ['Turn the phone over', { isFaceDown: true }],
    ['Start a metre from the panels', {}],
  ])('shows "%s" for %p', async (name, phoneSettings) => {
    await renderOrientation(phoneSettings);

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });

  it('shows the heading of a nearly flat phone', async () => {
    await renderWithNorth({ tiltDeg: 2, azimuthDeg: 270 });

    expect(
      screen.getByRole('group', { name: /Phone points, 90°\sEast/ }),
    ).toBeVisible();
  });

  it('is not on target while the phone is still moving', async () => {
    const { phone, advanceSeconds } = await renderWithNorth(ON_TARGET);

    phone.startScript('wobble');
    await advanceSeconds(3);

    expect(screen.getByText(/^Still moving/)).toBeVisible();
    expect(screen.queryByText(/^On target/)).toBeNull();
  });

  it('prompts for calibration in a disturbed field', async () => {
    await renderWithNorth({ isFieldDisturbed: true });

    expect(screen.getByText('Magnetic disturbance')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Calibrate compass' }),
    ).toBeVisible();
  });

  it('asks for north again once the gyroscope reference has expired', async () => {
    const { advanceSeconds } = await renderWithNorth();

    await advanceSeconds(210, { isFieldDisturbed: true });

    expect(screen.getByText('North is out of date')).toBeVisible();
  });
});

describe('resources', () => {
  it('runs the sensors only in the foreground', async () => {
    const { phone, services } = await renderOrientation();

    await act(() => services.lifecycle.setIsInForeground(false));
    expect(phone.getSubscriberCount()).toBe(0);

    await act(() => services.lifecycle.setIsInForeground(true));
    expect(phone.getSubscriberCount()).toBe(1);
  });

  it('stops the sensors under another screen', async () => {
    const { phone, getSiteSetupProps } = await renderOrientation();

    await act(() => getSiteSetupProps().navigation.push('SiteSetup'));

    expect(phone.getSubscriberCount()).toBe(0);
  });

  it('keeps the display awake until it closes', async () => {
    const { services, pressButton } = await renderOrientation();
    const releaseWakeLock =
      services.device.keepScreenAwake.mock.results[0].value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await pressButton('Back');

    expect(releaseWakeLock).toHaveBeenCalled();
  });
});

describe('screen reader', () => {
  // On Node 20, the test's cleanup never resolves if setImmediate was faked.
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  it('announces only the latest guidance, and only once', async () => {
    const { advanceSeconds } = await renderWithNorth();
    const announce = jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockClear();

    await advanceSeconds(2, { azimuthDeg: 150 });
    await advanceSeconds(2, { azimuthDeg: 170 });
    await act(() => jest.advanceTimersByTime(8000));

    expect(announce.mock.calls).toEqual([
      [expect.stringContaining('Turn 10° clockwise')],
    ]);
  });
});
