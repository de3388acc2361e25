import { useEffect, useState } from 'react';

import type { SensorAvailability } from '@/domain/entities/motion';
import { useServices } from '@/hooks/useServices';
import { logError } from '@/log';

const NO_SENSORS: SensorAvailability = {
  hasAccelerometer: false,
  hasGyroscope: false,
  hasMagnetometer: false,
};

/** Null until `getAvailability` has settled. */
export function useSensorAvailability(): SensorAvailability | null {
  const { motionSensors } = useServices();
  const [availability, setAvailability] = useState<SensorAvailability | null>(
    null,
  );

  useEffect(() => {
    motionSensors.getAvailability().then(setAvailability, (error: unknown) => {
      logError('Querying the motion sensors failed', error);
      setAvailability(NO_SENSORS);
    });
  }, [motionSensors]);

  return availability;
}
