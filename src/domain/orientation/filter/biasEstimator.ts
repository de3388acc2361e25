import { clamp } from 'es-toolkit/math/clamp';
import { vec3 } from 'gl-matrix';

import { toRadians } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';
import {
  createVector,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from '@/domain/orientation/vectors';

export const MAX_BIAS_RADPS = toRadians(2);

/** Standard deviations of the estimate: initial, and in each steady state. */
const INITIAL_SIGMA_RADPS = toRadians(0.5);
const REST_SIGMA_RADPS = toRadians(0.03);
const MOTION_SIGMA_RADPS = toRadians(0.1);

/** The bias is a random walk of 0.1°/s in 100 s. */
const VARIANCE_PER_SECOND = toRadians(0.1) ** 2 / 100;

/** Limits the innovation at rest, so that a slow turn is not learned as bias. */
const MAX_REST_INNOVATION_SIGMAS = 4;

/** A Kalman filter for the gyroscope bias, updated with one scalar at a time. */
export function createBiasEstimator() {
  const biasRadps = createVector();
  const initialVariance = INITIAL_SIGMA_RADPS ** 2;
  const covarianceX: Vector3 = [initialVariance, 0, 0];
  const covarianceY: Vector3 = [0, initialVariance, 0];
  const covarianceZ: Vector3 = [0, 0, initialVariance];
  const crossCovariance = createVector();

  function addProcessNoise(intervalSeconds: number): void {
    const variance = VARIANCE_PER_SECOND * intervalSeconds;
    covarianceX[0] += variance;
    covarianceY[1] += variance;
    covarianceZ[2] += variance;
  }

  /** `measuredRadps` measures the dot product of the bias and `axis`. */
  function observeAlongAxis(
    axis: Readonly<Vector3>,
    measuredRadps: number,
    intervalSeconds: number,
    condition: 'rest' | 'motion',
  ): void {
    crossCovariance[0] = vec3.dot(covarianceX, axis);
    crossCovariance[1] = vec3.dot(covarianceY, axis);
    crossCovariance[2] = vec3.dot(covarianceZ, axis);
    const variance = vec3.dot(axis, crossCovariance);

    const isAtRest = condition === 'rest';
    const sigmaRadps = isAtRest ? REST_SIGMA_RADPS : MOTION_SIGMA_RADPS;
    const noiseVariance =
      sigmaRadps ** 4 / (VARIANCE_PER_SECOND * intervalSeconds);
    const weight = 1 / (variance + noiseVariance);
    const limitRadps = isAtRest
      ? MAX_REST_INNOVATION_SIGMAS * Math.sqrt(variance)
      : MAX_BIAS_RADPS;
    const innovationRadps = clamp(
      measuredRadps - vec3.dot(axis, biasRadps),
      -limitRadps,
      limitRadps,
    );

    addCrossCovariance(biasRadps, weight * innovationRadps);
    addCrossCovariance(covarianceX, -weight * crossCovariance[0]);
    addCrossCovariance(covarianceY, -weight * crossCovariance[1]);
    addCrossCovariance(covarianceZ, -weight * crossCovariance[2]);
  }

  function addCrossCovariance(target: Vector3, factor: number): void {
    vec3.scaleAndAdd(target, target, crossCovariance, factor);
  }

  /** At rest, the gyroscope measures only its bias. */
  function observeRest(rateRadps: Vector3, intervalSeconds: number): void {
    observeAlongAxis(X_AXIS, rateRadps[0], intervalSeconds, 'rest');
    observeAlongAxis(Y_AXIS, rateRadps[1], intervalSeconds, 'rest');
    observeAlongAxis(Z_AXIS, rateRadps[2], intervalSeconds, 'rest');
  }

  return { biasRadps, addProcessNoise, observeAlongAxis, observeRest };
}

export type BiasEstimator = ReturnType<typeof createBiasEstimator>;
