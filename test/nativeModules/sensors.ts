// Replaces expo-sensors. `emitMeasurement` delivers a native event.
function createFakeSensor() {
  const listeners = new Set<(measurement: object) => void>();

  return {
    isAvailableAsync: jest.fn(() => Promise.resolve(true)),
    setUpdateInterval: jest.fn(),
    hasListeners: () => listeners.size > 0,
    addListener(listener: (measurement: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitMeasurement(measurement: object) {
      for (const listener of listeners) listener(measurement);
    },
  };
}

export const Accelerometer = createFakeSensor();
export const DeviceMotion = createFakeSensor();
export const Gyroscope = createFakeSensor();
export const Magnetometer = createFakeSensor();
export const MagnetometerUncalibrated = createFakeSensor();
