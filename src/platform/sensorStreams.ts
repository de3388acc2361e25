import type { DeviceSensor } from 'expo-sensors';
import {
  Accelerometer,
  DeviceMotion,
  Gyroscope,
  Magnetometer,
  MagnetometerUncalibrated,
} from 'expo-sensors';
import { Platform } from 'react-native';

import { toRadians } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';
import { GRAVITY_MPS2 } from '@/domain/orientation/vectors';
import type { Unsubscribe } from '@/services';

const RADIANS_PER_DEGREE = toRadians(1);
const IOS_INTERVAL_MS = 20;
/** Android forwards the first event after the interval, so 15 ms gives 50 Hz. */
const ANDROID_INTERVAL_MS = 15;

export interface SensorEvent {
  timestampSeconds: number;
  /** In the units and axes of `MotionSample`. */
  vector: Vector3;
}

interface SensorStream {
  checkAvailability(): Promise<boolean>;
  subscribeToEvents(listener: (event: SensorEvent) => void): Unsubscribe;
}

type AxisMeasurement = Record<'x' | 'y' | 'z' | 'timestamp', number>;

function convertAxes(
  { x, y, z, timestamp }: AxisMeasurement,
  scale = 1,
): SensorEvent {
  return {
    timestampSeconds: timestamp,
    vector: [x * scale, y * scale, z * scale],
  };
}

function createStream<Measurement>(
  sensor: DeviceSensor<Measurement>,
  updateInterval: number,
  convertMeasurement: (measurement: Measurement) => SensorEvent | null,
): SensorStream {
  return {
    checkAvailability: () => sensor.isAvailableAsync(),
    subscribeToEvents(listener) {
      sensor.setUpdateInterval(updateInterval);
      const subscription = sensor.addListener(measurement => {
        const event = convertMeasurement(measurement);
        if (event !== null) listener(event);
      });
      return () => {
        subscription.remove();
      };
    },
  };
}

const iosStreams = {
  // Core Motion reports z = -1 g while the phone lies face up.
  acceleration: createStream(Accelerometer, IOS_INTERVAL_MS, measurement =>
    convertAxes(measurement, -GRAVITY_MPS2),
  ),
  // Gyroscope is not bias-compensated on iOS; DeviceMotion is. Its axis order
  // is the reverse of what the type comments of expo-sensors state.
  rotationRate: createStream(
    DeviceMotion,
    IOS_INTERVAL_MS,
    ({ rotationRate }) => {
      if (rotationRate === null) return null;
      const { gamma: x, beta: y, alpha: z, timestamp } = rotationRate;
      return convertAxes({ x, y, z, timestamp }, RADIANS_PER_DEGREE);
    },
  ),
  magneticField: {
    ...createStream(Magnetometer, IOS_INTERVAL_MS, convertAxes),
    // Magnetometer.isAvailableAsync tests device motion, not the magnetometer.
    checkAvailability: () => MagnetometerUncalibrated.isAvailableAsync(),
  },
  // This module passes its interval to Core Motion unconverted, as seconds.
  rawMagneticField: createStream(
    MagnetometerUncalibrated,
    IOS_INTERVAL_MS / 1000,
    convertAxes,
  ),
};

const androidStreams = {
  acceleration: createStream(Accelerometer, ANDROID_INTERVAL_MS, measurement =>
    convertAxes(measurement, GRAVITY_MPS2),
  ),
  rotationRate: createStream(Gyroscope, ANDROID_INTERVAL_MS, convertAxes),
  magneticField: createStream(Magnetometer, ANDROID_INTERVAL_MS, convertAxes),
  rawMagneticField: createStream(
    MagnetometerUncalibrated,
    ANDROID_INTERVAL_MS,
    convertAxes,
  ),
};

export const sensorStreams =
  Platform.OS === 'ios' ? iosStreams : androidStreams;
