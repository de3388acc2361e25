import { vec3 } from 'gl-matrix';

import type { Vector3 } from '@/domain/entities/motion';
import { createVector } from '@/domain/orientation/vectors';

/**
 * The gain of a first-order low-pass filter that starts as a running mean.
 * `sampleCount` includes the current sample.
 */
export function calculateSmoothingGain(
  sampleCount: number,
  intervalSeconds: number,
  timeConstantSeconds: number,
): number {
  const steadyStateGain = 1 - Math.exp(-intervalSeconds / timeConstantSeconds);
  return Math.max(1 / sampleCount, steadyStateGain);
}

/**
 * A second-order Butterworth filter in state-space form, which accepts uneven
 * intervals. It is a running mean until one time constant has elapsed.
 */
export function createVectorLowPass() {
  const output = createVector();
  const slope = createVector();
  const error = createVector();
  let sampleCount = 0;
  let elapsedSeconds = 0;

  /** The next call overwrites the returned vector. */
  function filterVector(
    input: Readonly<Vector3>,
    intervalSeconds: number,
    timeConstantSeconds: number,
  ): Readonly<Vector3> {
    sampleCount += 1;
    elapsedSeconds += intervalSeconds;
    if (elapsedSeconds < timeConstantSeconds) {
      vec3.lerp(output, output, input, 1 / sampleCount);
      return output;
    }

    // Backward Euler step of y'' = 2(x - y)/τ² - 2y'/τ: stable for any interval.
    const step = intervalSeconds / timeConstantSeconds;
    vec3.subtract(error, input, output);
    vec3.scaleAndAdd(slope, slope, error, (2 * step) / timeConstantSeconds);
    vec3.scale(slope, slope, 1 / (1 + 2 * step + 2 * step * step));
    vec3.scaleAndAdd(output, output, slope, intervalSeconds);
    return output;
  }

  return { filterVector };
}
