import { rateSunElevation } from '@/domain/orientation/calibration/sunNorth';
import { getSunPosition } from '@/domain/sun/sunPosition';
import { useNowMs } from '@/hooks/useNowMs';

import { useSession } from './SessionProvider';

/** Returns `suitable`, or the reason why north cannot be taken from the sun. */
export function useSunAvailability() {
  const { coordinates, availability } = useSession();
  const nowMs = useNowMs();
  return availability.hasGyroscope
    ? rateSunElevation(getSunPosition(nowMs, coordinates))
    : 'noGyroscope';
}
