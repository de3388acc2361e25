import { Platform } from 'react-native';

import type { MotionSample } from '@/domain/entities/motion';
import {
  Accelerometer,
  DeviceMotion,
  Gyroscope,
  Magnetometer,
  MagnetometerUncalibrated,
} from '@test/nativeModules/sensors';

import { motionSensors } from './motionSensors';

jest.mock('expo-sensors', () =>
  jest.requireActual('@test/nativeModules/sensors'),
);

const isIos = Platform.OS === 'ios';
/** What each platform reports for the same pose, screen facing upwards. */
const ACCELERATION_G = isIos
  ? { x: -0.25, y: -0.5, z: -1 }
  : { x: 0.25, y: 0.5, z: 1 };

let samples: MotionSample[];
let unsubscribe: () => void;

function emitSample(timestamp = 10) {
  Accelerometer.emitMeasurement({ ...ACCELERATION_G, timestamp });
  return samples.at(-1);
}

function emitRotationRate(timestamp) {
  DeviceMotion.emitMeasurement({
    rotationRate: { alpha: 0, beta: 0, gamma: 0, timestamp },
  });
  Gyroscope.emitMeasurement({ x: 0, y: 0, z: 0, timestamp });
}

beforeEach(() => {
  samples = [];
  unsubscribe = motionSensors.subscribeToSamples(sample => {
    samples.push(sample);
  });
});

afterEach(() => {
  unsubscribe();
});

it('converts acceleration to specific force in m/s²', () => {
  expect(emitSample()?.accelerationMps2).toEqual([
    2.4516625, 4.903325, 9.80665,
  ]);
});

it('reports the bias-compensated rotation rate as x, y, z in rad/s', () => {
  emitSample(9.99);

  if (isIos) {
    DeviceMotion.emitMeasurement({
      rotationRate: { alpha: 180, beta: 90, gamma: -45, timestamp: 10 },
    });
  } else {
    Gyroscope.emitMeasurement({
      x: -Math.PI / 4,
      y: Math.PI / 2,
      z: Math.PI,
      timestamp: 10,
    });
  }

  expect(samples.at(-1)?.rotationRateRadps).toEqual([
    -Math.PI / 4,
    Math.PI / 2,
    Math.PI,
  ]);
});

it('emits exactly one sample for each gyroscope event', () => {
  emitSample(10);
  emitRotationRate(10.01);
  emitRotationRate(10.03);
  emitSample(10.02);
  emitSample(10.04);
  emitRotationRate(10.05);

  expect(samples.map(sample => sample.timestampSeconds)).toEqual([
    10, 10.01, 10.03, 10.05,
  ]);
});

it('emits nothing before the first acceleration', () => {
  emitRotationRate(10);

  expect(samples).toEqual([]);
});

it('continues with the accelerometer when the gyroscope stops', () => {
  emitRotationRate(10);

  expect(emitSample(10.3)).toMatchObject({
    timestampSeconds: 10.3,
    rotationRateRadps: null,
  });
});

it('reports the calibrated and the raw magnetic field separately', () => {
  Magnetometer.emitMeasurement({ x: 4, y: -16, z: -45, timestamp: 10 });
  MagnetometerUncalibrated.emitMeasurement({
    x: 104,
    y: 34,
    z: -445,
    timestamp: 10,
  });

  expect(emitSample()).toMatchObject({
    magneticFieldUt: [4, -16, -45],
    rawMagneticFieldUt: [104, 34, -445],
  });
});

it('reports null for sensors that have not emitted', () => {
  expect(emitSample(12.5)).toMatchObject({
    timestampSeconds: 12.5,
    rotationRateRadps: null,
    magneticFieldUt: null,
    rawMagneticFieldUt: null,
  });
});

it('reports a zero magnetic field as null', () => {
  Magnetometer.emitMeasurement({ x: 0, y: 0, z: 0, timestamp: 10 });

  expect(emitSample()?.magneticFieldUt).toBeNull();
});

it('reports a vector older than 0.25 s as null', () => {
  Magnetometer.emitMeasurement({ x: 4, y: -16, z: -45, timestamp: 10 });

  expect(emitSample(10.3)?.magneticFieldUt).toBeNull();
});

it("requests 50 Hz with the platform's interval", () => {
  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(isIos ? 20 : 15);
});

it("passes the raw magnetometer's interval in the platform's unit", () => {
  expect(MagnetometerUncalibrated.setUpdateInterval).toHaveBeenCalledWith(
    isIos ? 0.02 : 15,
  );
});

it('stops every sensor on unsubscribe', () => {
  const sensors = [
    Accelerometer,
    DeviceMotion,
    Gyroscope,
    Magnetometer,
    MagnetometerUncalibrated,
  ];

  unsubscribe();

  expect(sensors.filter(sensor => sensor.hasListeners())).toEqual([]);
});

it('detects a device without a magnetometer', async () => {
  const sensor = isIos ? MagnetometerUncalibrated : Magnetometer;
  sensor.isAvailableAsync.mockResolvedValueOnce(false);

  expect(await motionSensors.getAvailability()).toEqual({
    hasAccelerometer: true,
    hasGyroscope: true,
    hasMagnetometer: false,
  });
});
