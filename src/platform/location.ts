import * as Location from 'expo-location';

import type { LocationResult, LocationService } from '@/services';

/** getCurrentPositionAsync has no timeout, and can stay pending indoors. */
const POSITION_TIMEOUT_MS = 20_000;

function fetchPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    const resolveUnavailable = () => {
      resolve({ status: 'unavailable' });
    };
    const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);

    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .finally(() => {
        clearTimeout(timer);
      })
      .then(({ coords }) => {
        const coordinates = { lat: coords.latitude, lon: coords.longitude };
        resolve({ status: 'found', coordinates });
      })
      .catch(resolveUnavailable);
  });
}

export const location: LocationService = {
  async requestLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? fetchPosition() : { status: 'denied' };
  },
};
