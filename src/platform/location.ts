import { withTimeout } from 'es-toolkit/promise/withTimeout';
import * as Location from 'expo-location';

import type { Coordinates } from '@/domain/entities/site';
import type { LocationService } from '@/services';

/** getCurrentPositionAsync has no timeout, and can stay pending indoors. */
const POSITION_TIMEOUT_MS = 20_000;

async function fetchCoordinates(): Promise<Coordinates> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  return { lat: coords.latitude, lon: coords.longitude };
}

export const location: LocationService = {
  async requestLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };

    try {
      const coordinates = await withTimeout(
        fetchCoordinates,
        POSITION_TIMEOUT_MS,
      );
      return { status: 'found', coordinates };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
