import { vec3 } from 'gl-matrix';

import { toDegrees, wrapDifferenceDeg } from '@/domain/angles';
import type { MotionSample, Vector3 } from '@/domain/entities/motion';
import { createRestDetector } from '@/domain/orientation/filter/restDetector';
import { createSampleTimer } from '@/domain/orientation/sampleTimer';
import {
  calculateAngleDeg,
  calculateTiltDeg,
  createVector,
  hasDirection,
  isFiniteVector,
} from '@/domain/orientation/vectors';

type LevelRejection = 'notTurned' | 'tooSteep' | 'implausible';

export type LevelState =
  | { status: 'waiting' | 'measuring'; readingNumber: 1 | 2 }
  | { status: 'accepted'; surfaceNormal: Vector3; correctionDeg: number }
  | { status: 'rejected'; reason: LevelRejection };

/** Together these limit the error of an inexact turn to 0.4°. */
const MAX_TURN_ERROR_DEG = 12;
const MAX_SURFACE_TILT_DEG = 4;

/** A camera bump and the accelerometer bias add up to less than this. */
const MAX_CORRECTION_DEG = 5;

const ZERO_RATE_RADPS = createVector();

/**
 * A half turn reverses the surface's slope in device axes but not the phone's
 * own errors, so the mean of both readings is the surface normal.
 */
function validateReadingPair(
  firstMps2: Vector3,
  secondMps2: Vector3,
  turnDeg: number | null,
): LevelState {
  const surfaceNormal = createVector();
  vec3.normalize(surfaceNormal, vec3.add(surfaceNormal, firstMps2, secondMps2));
  const correctionDeg = calculateTiltDeg(surfaceNormal);

  if (
    turnDeg !== null &&
    Math.abs(wrapDifferenceDeg(turnDeg - 180)) > MAX_TURN_ERROR_DEG
  ) {
    return { status: 'rejected', reason: 'notTurned' };
  }
  if (calculateAngleDeg(firstMps2, surfaceNormal) > MAX_SURFACE_TILT_DEG) {
    return { status: 'rejected', reason: 'tooSteep' };
  }
  if (correctionDeg > MAX_CORRECTION_DEG) {
    return { status: 'rejected', reason: 'implausible' };
  }
  return { status: 'accepted', surfaceNormal, correctionDeg };
}

function validateFirstReading(firstMps2: Vector3): LevelState {
  return calculateTiltDeg(firstMps2) > MAX_SURFACE_TILT_DEG + MAX_CORRECTION_DEG
    ? { status: 'rejected', reason: 'tooSteep' }
    : { status: 'waiting', readingNumber: 2 };
}

/** Takes two readings at rest, 180° apart on one surface. */
export function createLevelCalibration() {
  const sampleTimer = createSampleTimer();
  const firstMps2 = createVector();
  let restDetector = createRestDetector();
  let state: LevelState = { status: 'waiting', readingNumber: 1 };
  let biasRadps = 0;
  /** The rotation since the first reading; null without a gyroscope. */
  let turnDeg: number | null = null;

  /** The reading completes once the phone is at rest again after the tap. */
  function startReading(): void {
    if (state.status !== 'waiting') return;
    restDetector = createRestDetector();
    state = { status: 'measuring', readingNumber: state.readingNumber };
  }

  function completeReading(readingNumber: 1 | 2): LevelState {
    const { meanAccelerationMps2, meanRateRadps } = restDetector;
    if (readingNumber === 2)
      return validateReadingPair(firstMps2, meanAccelerationMps2, turnDeg);

    vec3.copy(firstMps2, meanAccelerationMps2);
    biasRadps = meanRateRadps[2];
    turnDeg = null;
    return validateFirstReading(firstMps2);
  }

  function processSample({
    timestampSeconds,
    accelerationMps2,
    rotationRateRadps,
  }: MotionSample): LevelState {
    const intervalSeconds = sampleTimer.measureSeconds(timestampSeconds);
    const hasRate = isFiniteVector(rotationRateRadps);
    const rateRadps = hasRate ? rotationRateRadps : ZERO_RATE_RADPS;
    if (hasRate) {
      turnDeg =
        (turnDeg ?? 0) + toDegrees(rateRadps[2] - biasRadps) * intervalSeconds;
    }

    if (
      state.status === 'measuring' &&
      hasDirection(accelerationMps2) &&
      restDetector.detectRest(accelerationMps2, rateRadps, intervalSeconds)
    ) {
      state = completeReading(state.readingNumber);
    }
    return state;
  }

  return { startReading, processSample, getState: () => state };
}
