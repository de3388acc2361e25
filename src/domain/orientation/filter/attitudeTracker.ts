import { quat, vec3 } from 'gl-matrix';

import type { Vector3 } from '@/domain/entities/motion';
import {
  calculateTiltDeg,
  createQuaternion,
  createVector,
} from '@/domain/orientation/vectors';

import type { BiasEstimator } from './biasEstimator';
import { createDriftObserver } from './driftObserver';
import { createVectorLowPass } from './lowPass';

/** Hand acceleration averages out over `motion`; at rest there is none. */
const GRAVITY_TIME_CONSTANT_SECONDS = {
  motion: 3,
  rest: 1.5,
  noGyroscope: 0.5,
};

export type MotionMode = keyof typeof GRAVITY_TIME_CONSTANT_SECONDS;

/**
 * Fuses the gyroscope and the accelerometer into the rotation from device axes
 * to the level frame, whose z axis is vertical and whose heading is arbitrary.
 */
export function createAttitudeTracker(biasEstimator: BiasEstimator) {
  const gravityLowPass = createVectorLowPass();
  const driftObserver = createDriftObserver(
    biasEstimator,
    GRAVITY_TIME_CONSTANT_SECONDS.motion,
  );
  const deviceToInertial = createQuaternion();
  const inertialToLevel = createQuaternion();
  const attitude = createQuaternion();
  const rotationStep = createQuaternion();
  const correction = createQuaternion();
  const previousRateRadps = createVector();
  const coning = createVector();
  const rotationAxis = createVector();
  const up = createVector();
  let hasVertical = false;

  /** Trapezoidal rule, with the first-order correction for a moving axis. */
  function integrateRate(rateRadps: Vector3, intervalSeconds: number): void {
    vec3.cross(coning, previousRateRadps, rateRadps);
    vec3.lerp(rotationAxis, previousRateRadps, rateRadps, 0.5);
    vec3.scaleAndAdd(rotationAxis, rotationAxis, coning, intervalSeconds / 12);
    vec3.subtract(rotationAxis, rotationAxis, biasEstimator.biasRadps);
    vec3.copy(previousRateRadps, rateRadps);

    const angleRad = vec3.length(rotationAxis) * intervalSeconds;
    vec3.normalize(rotationAxis, rotationAxis);
    quat.setAxisAngle(rotationStep, rotationAxis, angleRad);
    quat.multiply(deviceToInertial, deviceToInertial, rotationStep);
    quat.normalize(deviceToInertial, deviceToInertial);
    quat.multiply(attitude, inertialToLevel, deviceToInertial);
  }

  /** `quat.rotationTo` is unsuitable: it discards angles below 0.08°. */
  function calculateCorrection(): void {
    const cosHalfAngle = Math.sqrt((1 + up[2]) / 2);
    if (cosHalfAngle > 1e-6) {
      const scale = 1 / (2 * cosHalfAngle);
      quat.set(correction, up[1] * scale, -up[0] * scale, 0, cosHalfAngle);
    } else {
      quat.set(correction, 1, 0, 0, 0);
    }
  }

  function correctTilt(
    accelerationMps2: Vector3,
    intervalSeconds: number,
    mode: MotionMode,
  ): void {
    vec3.transformQuat(up, accelerationMps2, deviceToInertial);
    const gravityMps2 = gravityLowPass.filterVector(
      up,
      intervalSeconds,
      GRAVITY_TIME_CONSTANT_SECONDS[mode],
    );
    vec3.transformQuat(up, gravityMps2, inertialToLevel);
    vec3.normalize(up, up);

    calculateCorrection();
    quat.multiply(inertialToLevel, correction, inertialToLevel);
    quat.normalize(inertialToLevel, inertialToLevel);
    quat.multiply(attitude, inertialToLevel, deviceToInertial);
    hasVertical = true;

    if (mode !== 'noGyroscope') {
      driftObserver.observeCorrection(
        attitude,
        correction,
        intervalSeconds,
        mode === 'rest',
      );
    }
  }

  function rotateToLevel(output: Vector3, vector: Readonly<Vector3>): Vector3 {
    vec3.transformQuat(output, vector, attitude);
    return output;
  }

  function calculateTiltErrorDeg(gravityMps2: Vector3): number {
    return calculateTiltDeg(rotateToLevel(up, gravityMps2));
  }

  return {
    integrateRate,
    correctTilt,
    rotateToLevel,
    calculateTiltErrorDeg,
    hasVertical: () => hasVertical,
  };
}
