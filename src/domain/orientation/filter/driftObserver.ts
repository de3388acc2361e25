import { quat, vec3 } from 'gl-matrix';

import type { Quaternion } from '@/domain/orientation/vectors';
import {
  createQuaternion,
  createVector,
  X_AXIS,
  Y_AXIS,
} from '@/domain/orientation/vectors';

import type { BiasEstimator } from './biasEstimator';
import { createVectorLowPass } from './lowPass';

/**
 * Observes the gyroscope bias in motion: the tilt correction is the negated
 * drift about the two horizontal axes. That correction lags by the gravity
 * filter, so the axes and the applied bias pass through an identical filter.
 */
export function createDriftObserver(
  biasEstimator: BiasEstimator,
  timeConstantSeconds: number,
) {
  const eastLowPass = createVectorLowPass();
  const northLowPass = createVectorLowPass();
  const biasLowPass = createVectorLowPass();
  const inverseAttitude = createQuaternion();
  const eastAxis = createVector();
  const northAxis = createVector();
  const horizontalBiasRadps = createVector();

  function observeCorrection(
    attitude: Quaternion,
    correction: Quaternion,
    intervalSeconds: number,
    isAtRest: boolean,
  ): void {
    quat.conjugate(inverseAttitude, attitude);
    vec3.transformQuat(eastAxis, X_AXIS, inverseAttitude);
    vec3.transformQuat(northAxis, Y_AXIS, inverseAttitude);
    horizontalBiasRadps[0] = vec3.dot(eastAxis, biasEstimator.biasRadps);
    horizontalBiasRadps[1] = vec3.dot(northAxis, biasEstimator.biasRadps);

    const east = eastLowPass.filterVector(
      eastAxis,
      intervalSeconds,
      timeConstantSeconds,
    );
    const north = northLowPass.filterVector(
      northAxis,
      intervalSeconds,
      timeConstantSeconds,
    );
    const appliedRadps = biasLowPass.filterVector(
      horizontalBiasRadps,
      intervalSeconds,
      timeConstantSeconds,
    );
    if (isAtRest || intervalSeconds === 0) return;

    // The vector part of a small quaternion is half its rotation vector.
    const eastRadps = appliedRadps[0] - (2 * correction[0]) / intervalSeconds;
    const northRadps = appliedRadps[1] - (2 * correction[1]) / intervalSeconds;
    biasEstimator.observeAlongAxis(east, eastRadps, intervalSeconds, 'motion');
    biasEstimator.observeAlongAxis(
      north,
      northRadps,
      intervalSeconds,
      'motion',
    );
  }

  return { observeCorrection };
}
