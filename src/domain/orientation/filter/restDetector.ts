import { vec3 } from 'gl-matrix';

import { toRadians } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';
import { createVector } from '@/domain/orientation/vectors';

import { MAX_BIAS_RADPS } from './biasEstimator';
import { calculateSmoothingGain } from './lowPass';

const SMOOTHING_SECONDS = 0.5;
const MIN_REST_SECONDS = 1.5;
const MAX_RATE_DEVIATION_RADPS = toRadians(2);
const MAX_ACCELERATION_DEVIATION_MPS2 = 0.5;

function isPlausibleBias(rateRadps: number): boolean {
  return Math.abs(rateRadps) <= MAX_BIAS_RADPS;
}

/** Rest: both inertial signals have stayed close to their smoothed values. */
export function createRestDetector() {
  const meanAccelerationMps2 = createVector();
  const meanRateRadps = createVector();
  let sampleCount = 0;
  let stillSeconds = 0;

  function detectRest(
    accelerationMps2: Vector3,
    rateRadps: Vector3,
    intervalSeconds: number,
  ): boolean {
    sampleCount += 1;
    const gain = calculateSmoothingGain(
      sampleCount,
      intervalSeconds,
      SMOOTHING_SECONDS,
    );
    vec3.lerp(
      meanAccelerationMps2,
      meanAccelerationMps2,
      accelerationMps2,
      gain,
    );
    vec3.lerp(meanRateRadps, meanRateRadps, rateRadps, gain);

    const isStill =
      vec3.distance(accelerationMps2, meanAccelerationMps2) <
        MAX_ACCELERATION_DEVIATION_MPS2 &&
      vec3.distance(rateRadps, meanRateRadps) < MAX_RATE_DEVIATION_RADPS &&
      meanRateRadps.every(isPlausibleBias);
    stillSeconds = isStill ? stillSeconds + intervalSeconds : 0;
    return stillSeconds >= MIN_REST_SECONDS;
  }

  return { detectRest, meanAccelerationMps2, meanRateRadps };
}
