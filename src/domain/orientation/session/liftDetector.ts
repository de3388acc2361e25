import { vec3 } from 'gl-matrix';

import { toRadians } from '@/domain/angles';
import type { MotionSample } from '@/domain/entities/motion';
import { GRAVITY_MPS2 } from '@/domain/orientation/vectors';

/** A panel that is being adjusted stays below both limits. */
const MIN_LIFT_SPEED_RADPS = toRadians(60);
const MIN_LIFT_ACCELERATION_MPS2 = 1.5;

/** Longer than the impulse of a tap or a knock. */
const MIN_LIFT_SECONDS = 0.12;

export function createLiftDetector() {
  let fastSeconds = 0;

  function detectLift(
    { accelerationMps2, rotationRateRadps }: MotionSample,
    intervalSeconds: number,
  ): boolean {
    const speedRadps = rotationRateRadps ? vec3.length(rotationRateRadps) : 0;
    const excessMps2 = Math.abs(vec3.length(accelerationMps2) - GRAVITY_MPS2);
    const isFast =
      speedRadps > MIN_LIFT_SPEED_RADPS ||
      excessMps2 > MIN_LIFT_ACCELERATION_MPS2;
    fastSeconds = isFast ? fastSeconds + intervalSeconds : 0;
    return fastSeconds >= MIN_LIFT_SECONDS;
  }

  return { detectLift };
}
