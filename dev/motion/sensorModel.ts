import { quat, vec3 } from 'gl-matrix';

import { toRadians } from '@/domain/angles';
import type { MotionSample, Vector3 } from '@/domain/entities/motion';
import type { ReferenceField } from '@/domain/orientation/referenceField';
import {
  createQuaternion,
  createVector,
  GRAVITY_MPS2,
} from '@/domain/orientation/vectors';

import type { PhoneMotion } from './phoneKinematics';
import type { PhoneSettings } from './phoneSettings';

const HARD_IRON_OFFSET_UT: Vector3 = [62, -140, 385];
const STALE_OS_OFFSET_UT: Vector3 = [14, -9, -22];
const DISTURBANCE_UT: Vector3 = [24, 6, -18];
const GYROSCOPE_BIAS_RADPS: Vector3 = [0.002, -0.001, 0.0015];
const INDOOR_FIELD_RATIO = 0.85;
const ZERO_VECTOR = createVector();

/** Standard deviations per axis, typical of a phone. */
const ACCELEROMETER_NOISE_MPS2 = 0.02;
const GYROSCOPE_NOISE_RADPS = 0.002;
const MAGNETOMETER_NOISE_UT = 0.6;

function addVectors(first: Vector3, second: Vector3): Vector3 {
  const sum = createVector();
  vec3.add(sum, first, second);
  return sum;
}

function calculateWorldField({
  fieldNormUt,
  fieldDipDeg,
  declinationDeg,
}: ReferenceField): Vector3 {
  const horizontalUt = fieldNormUt * Math.cos(toRadians(fieldDipDeg));
  return [
    horizontalUt * Math.sin(toRadians(declinationDeg)),
    horizontalUt * Math.cos(toRadians(declinationDeg)),
    -fieldNormUt * Math.sin(toRadians(fieldDipDeg)),
  ];
}

/** Turns the true motion into sensor readings, with reproducible noise. */
export function createSensorModel() {
  let randomState = 1;

  /** Uniform with unit variance, from the Park-Miller generator. */
  function generateNoise(): number {
    randomState = (randomState * 48_271) % 2_147_483_647;
    return (randomState / 2_147_483_647 - 0.5) * Math.sqrt(12);
  }

  function readSensors(
    { attitude, rotationRateRadps }: PhoneMotion,
    settings: PhoneSettings,
    referenceField: ReferenceField,
  ): Omit<MotionSample, 'timestampSeconds'> {
    const { hasNoise, hasGyroscope, hasMagnetometer } = settings;
    const inverseAttitude = quat.conjugate(createQuaternion(), attitude);

    function rotateToDevice(worldVector: Vector3): Vector3 {
      const vector = createVector();
      vec3.transformQuat(vector, worldVector, inverseAttitude);
      return vector;
    }

    function addNoise(vector: Vector3, sigma: number): Vector3 {
      if (!hasNoise) return vector;
      return addVectors(vector, [
        sigma * generateNoise(),
        sigma * generateNoise(),
        sigma * generateNoise(),
      ]);
    }

    const worldFieldUt = addVectors(
      calculateWorldField(referenceField),
      settings.isFieldDisturbed ? DISTURBANCE_UT : ZERO_VECTOR,
    );
    if (settings.isIndoors) {
      vec3.scale(worldFieldUt, worldFieldUt, INDOOR_FIELD_RATIO);
    }
    const fieldUt = addNoise(
      rotateToDevice(worldFieldUt),
      MAGNETOMETER_NOISE_UT,
    );
    const osOffsetUt = settings.hasStaleOsCalibration
      ? STALE_OS_OFFSET_UT
      : ZERO_VECTOR;
    const rateRadps = addVectors(
      rotationRateRadps,
      hasNoise ? GYROSCOPE_BIAS_RADPS : ZERO_VECTOR,
    );

    return {
      accelerationMps2: addNoise(
        rotateToDevice([0, 0, GRAVITY_MPS2]),
        ACCELEROMETER_NOISE_MPS2,
      ),
      rotationRateRadps: hasGyroscope
        ? addNoise(rateRadps, GYROSCOPE_NOISE_RADPS)
        : null,
      magneticFieldUt: hasMagnetometer ? addVectors(fieldUt, osOffsetUt) : null,
      rawMagneticFieldUt: hasMagnetometer
        ? addVectors(fieldUt, HARD_IRON_OFFSET_UT)
        : null,
    };
  }

  return { readSensors };
}
