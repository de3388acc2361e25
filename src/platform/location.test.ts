import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const getPosition = Location.getCurrentPositionAsync as jest.Mock;
const requestPermission =
  Location.requestForegroundPermissionsAsync as jest.Mock;

beforeEach(() => {
  requestPermission.mockResolvedValue({ granted: true });
});

it('returns the coordinates', async () => {
  getPosition.mockResolvedValue({
    coords: { latitude: 48.137, longitude: 11.575 },
  });

  expect(await location.requestLocation()).toEqual({
    status: 'found',
    coordinates: { lat: 48.137, lon: 11.575 },
  });
});

it('returns denied without the permission', async () => {
  requestPermission.mockResolvedValue({ granted: false });

  expect(await location.requestLocation()).toEqual({ status: 'denied' });
});

it('returns unavailable when location services are off', async () => {
  getPosition.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.requestLocation()).toEqual({ status: 'unavailable' });
});

it('returns unavailable after a timeout of 20 s', async () => {
  getPosition.mockReturnValue(new Promise(jest.fn()));

  const result = location.requestLocation();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
