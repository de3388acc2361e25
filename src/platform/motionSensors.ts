import type { Vector3 } from '@/domain/entities/motion';
import type { MotionSensors } from '@/services';

import type { SensorEvent } from './sensorStreams';
import { sensorStreams } from './sensorStreams';

const MAX_EVENT_AGE_SECONDS = 0.25;

function getRecentVector(
  event: SensorEvent | null,
  timestampSeconds: number,
): Vector3 | null {
  if (event === null) return null;
  const ageSeconds = timestampSeconds - event.timestampSeconds;
  return ageSeconds <= MAX_EVENT_AGE_SECONDS ? event.vector : null;
}

/** iOS reports a zero field until it has calibrated the magnetometer. */
function discardZeroField(event: SensorEvent): SensorEvent | null {
  return event.vector.every(component => component === 0) ? null : event;
}

export const motionSensors: MotionSensors = {
  async getAvailability() {
    return {
      hasAccelerometer: await sensorStreams.acceleration.checkAvailability(),
      hasGyroscope: await sensorStreams.rotationRate.checkAvailability(),
      hasMagnetometer: await sensorStreams.magneticField.checkAvailability(),
    };
  },

  /**
   * Joins each gyroscope event with the other sensors' latest events. The
   * streams are not synchronised, and a repeated or skipped rotation rate would
   * integrate to a lasting error. Without a gyroscope, the accelerometer leads.
   */
  subscribeToSamples(listener) {
    let acceleration: SensorEvent | null = null;
    let rotationRate: SensorEvent | null = null;
    let field: SensorEvent | null = null;
    let rawField: SensorEvent | null = null;

    function emitSample(timestampSeconds: number): void {
      const accelerationMps2 = getRecentVector(acceleration, timestampSeconds);
      if (accelerationMps2 === null) return;
      listener({
        timestampSeconds,
        accelerationMps2,
        rotationRateRadps: getRecentVector(rotationRate, timestampSeconds),
        magneticFieldUt: getRecentVector(field, timestampSeconds),
        rawMagneticFieldUt: getRecentVector(rawField, timestampSeconds),
      });
    }

    const unsubscribeFunctions = [
      sensorStreams.rotationRate.subscribeToEvents(event => {
        rotationRate = event;
        emitSample(event.timestampSeconds);
      }),
      sensorStreams.magneticField.subscribeToEvents(event => {
        field = discardZeroField(event);
      }),
      sensorStreams.rawMagneticField.subscribeToEvents(event => {
        rawField = discardZeroField(event);
      }),
      sensorStreams.acceleration.subscribeToEvents(event => {
        acceleration = event;
        if (getRecentVector(rotationRate, event.timestampSeconds) === null)
          emitSample(event.timestampSeconds);
      }),
    ];

    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    };
  },
};
