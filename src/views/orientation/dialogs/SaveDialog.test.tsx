import { screen } from '@testing-library/react-native';

import { selectActiveSite } from '@/slices/sites';
import { renderOrientation } from '@test/screens/renderOrientation';

async function holdReading(phoneSettings = {}, options = {}) {
  const assistant = await renderOrientation(phoneSettings, options);
  await assistant.pressButton('Find north');
  await assistant.pressButton('Hold reading');
  return assistant;
}

async function saveToSite({ pressButton, store }) {
  await pressButton('Save to site');
  await pressButton('Save');
  return selectActiveSite(store.getState());
}

it('compares the saved and measured angles and their forecasts', async () => {
  const { pressButton } = await holdReading();

  await pressButton('Save to site');

  expect(screen.getByLabelText('Tilt: from 35° to 28°')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Direction: from 180° S to 163° S'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ kWh less a year$/)).toBeOnTheScreen();
});

it('changes nothing when cancelled', async () => {
  const { pressButton, store } = await holdReading();

  await pressButton('Save to site');
  await pressButton('Cancel');

  expect(selectActiveSite(store.getState()).tiltDeg).toBe(35);
});

it('saves the held reading after the phone has moved', async () => {
  const assistant = await holdReading();

  await assistant.advanceSeconds(5, { tiltDeg: 70, azimuthDeg: 90 });

  expect(await saveToSite(assistant)).toMatchObject({
    tiltDeg: 28,
    azimuthDeg: 163,
  });
});

it('saves 359.6° as 0°', async () => {
  const assistant = await holdReading({ azimuthDeg: 359.6 });

  expect(await saveToSite(assistant)).toMatchObject({ azimuthDeg: 0 });
});

it('keeps the saved azimuth for a nearly flat panel', async () => {
  const assistant = await holdReading({ tiltDeg: 3 });

  expect(await saveToSite(assistant)).toMatchObject({
    tiltDeg: 3,
    azimuthDeg: 180,
  });
});

it('saves the tilt alone where the field stays disturbed', async () => {
  const assistant = await renderOrientation({ isFieldDisturbed: true });
  await assistant.pressButton('Find north');
  await assistant.advanceSeconds(5);

  await assistant.pressButton('Measure tilt only');
  await assistant.pressButton('Hold reading');

  expect(await saveToSite(assistant)).toMatchObject({
    tiltDeg: 28,
    azimuthDeg: 180,
  });
});

it('returns the values to the site form instead when opened from it', async () => {
  const params = { coordinates: { lat: 48.137, lon: 11.575 } };
  const { pressButton, getSiteSetupProps } = await holdReading({}, { params });

  await pressButton('Use these values');

  expect(getSiteSetupProps().route.params).toEqual({
    measured: { tiltDeg: 28, azimuthDeg: 163 },
  });
});
