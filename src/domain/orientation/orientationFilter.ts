import { vec3 } from 'gl-matrix';

import { toDegrees, wrapBearingDeg } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';

import type { MotionMode } from './filter/attitudeTracker';
import { createAttitudeTracker } from './filter/attitudeTracker';
import { createBiasEstimator } from './filter/biasEstimator';
import type { NorthState } from './filter/northTracker';
import { createNorthTracker } from './filter/northTracker';
import { createRestDetector } from './filter/restDetector';
import type { ReferenceField } from './referenceField';
import { createSampleTimer } from './sampleTimer';
import {
  calculateTiltDeg,
  createVector,
  hasDirection,
  isFiniteVector,
  Y_AXIS,
  Z_AXIS,
} from './vectors';

export interface FilterSample {
  timestampSeconds: number;
  accelerationMps2: Vector3;
  rotationRateRadps?: Vector3 | null;
  magneticFieldUt?: Vector3 | null;
}

/** Bearings are clockwise from true north, in [0, 360). */
export interface OrientationEstimate extends NorthState {
  /** The angle of the panel's normal from vertical; above 90 is face down. */
  tiltDeg: number;
  /** The bearing of the panel's normal. Ill-conditioned near zero tilt. */
  azimuthDeg: number;
  /** The bearing of the phone's top edge. */
  headingDeg: number;
  motionMode: MotionMode;
}

/** The previous rate substitutes for invalid gyroscope samples this long. */
const MAX_RATE_AGE_SECONDS = 0.2;

/** A longer interval between gyroscope samples means that some were dropped. */
const MAX_RATE_INTERVAL_SECONDS = 0.11;

/** A larger rotation cannot be interpolated across dropped samples. */
const MAX_INTERPOLATED_ROTATION_DEG = 10;

/** A larger error at rest means that the gyroscope missed a rotation. */
const MAX_REST_TILT_ERROR_DEG = 10;

/**
 * Follows the structure of VQF (Laidig and Seel, Information Fusion 91, 2023).
 * docs/orientation.md describes each step and where this filter differs.
 */
export function createOrientationFilter(referenceField: ReferenceField) {
  const sampleTimer = createSampleTimer();
  const biasEstimator = createBiasEstimator();
  const rateRadps = createVector();
  const levelVector = createVector();
  let restDetector = createRestDetector();
  let attitude = createAttitudeTracker(biasEstimator);
  let north = createNorthTracker(referenceField);
  let surfaceNormal = Z_AXIS;
  let rateAgeSeconds = Infinity;
  let motionMode: MotionMode = 'motion';

  /** Keeps the bias, which does not depend on the attitude. */
  function resetAttitude(): void {
    restDetector = createRestDetector();
    attitude = createAttitudeTracker(biasEstimator);
    north = createNorthTracker(referenceField);
  }

  function hasRate(): boolean {
    return rateAgeSeconds <= MAX_RATE_AGE_SECONDS;
  }

  function hasMissedRotation(nextRateRadps: Vector3): boolean {
    if (rateAgeSeconds <= MAX_RATE_INTERVAL_SECONDS) return false;
    const speedRadps = Math.max(
      vec3.length(rateRadps),
      vec3.length(nextRateRadps),
    );
    return (
      toDegrees(speedRadps * rateAgeSeconds) > MAX_INTERPOLATED_ROTATION_DEG
    );
  }

  function applyGyroscope(
    { rotationRateRadps }: FilterSample,
    intervalSeconds: number,
  ): void {
    const hadRate = hasRate();
    rateAgeSeconds += intervalSeconds;
    if (isFiniteVector(rotationRateRadps)) {
      if (hadRate && hasMissedRotation(rotationRateRadps)) resetAttitude();
      vec3.copy(rateRadps, rotationRateRadps);
      rateAgeSeconds = 0;
    }
    if (hasRate()) {
      attitude.integrateRate(rateRadps, intervalSeconds);
      biasEstimator.addProcessNoise(intervalSeconds);
    } else if (hadRate) {
      vec3.zero(rateRadps);
      resetAttitude();
    }
  }

  function detectMotionMode(
    accelerationMps2: Vector3,
    intervalSeconds: number,
  ): MotionMode {
    if (!hasRate()) return 'noGyroscope';
    return restDetector.detectRest(accelerationMps2, rateRadps, intervalSeconds)
      ? 'rest'
      : 'motion';
  }

  function applyAccelerometer(
    { accelerationMps2 }: FilterSample,
    intervalSeconds: number,
  ): void {
    if (!hasDirection(accelerationMps2)) return;

    motionMode = detectMotionMode(accelerationMps2, intervalSeconds);
    if (motionMode === 'rest') {
      const { meanRateRadps, meanAccelerationMps2 } = restDetector;
      biasEstimator.observeRest(meanRateRadps, intervalSeconds);
      const errorDeg = attitude.calculateTiltErrorDeg(meanAccelerationMps2);
      if (errorDeg > MAX_REST_TILT_ERROR_DEG) resetAttitude();
    }
    attitude.correctTilt(accelerationMps2, intervalSeconds, motionMode);
  }

  function applyMagnetometer(
    { magneticFieldUt }: FilterSample,
    intervalSeconds: number,
  ): void {
    const levelFieldUt =
      attitude.hasVertical() && hasDirection(magneticFieldUt)
        ? attitude.rotateToLevel(levelVector, magneticFieldUt)
        : null;
    north.updateNorth(
      levelFieldUt,
      vec3.length(rateRadps),
      intervalSeconds,
      motionMode,
    );
  }

  function calculateAxisBearingDeg(axis: Readonly<Vector3>): number {
    attitude.rotateToLevel(levelVector, axis);
    return wrapBearingDeg(north.calculateTrueBearingDeg(levelVector));
  }

  function processSample(sample: FilterSample): OrientationEstimate {
    const interval = sampleTimer.measureInterval(sample.timestampSeconds);
    if (interval === 'gap') resetAttitude();
    if (interval !== 'stale') {
      const intervalSeconds = interval === 'gap' ? 0 : interval;
      applyGyroscope(sample, intervalSeconds);
      applyAccelerometer(sample, intervalSeconds);
      applyMagnetometer(sample, intervalSeconds);
    }

    return {
      tiltDeg: calculateTiltDeg(
        attitude.rotateToLevel(levelVector, surfaceNormal),
      ),
      azimuthDeg: calculateAxisBearingDeg(surfaceNormal),
      headingDeg: calculateAxisBearingDeg(Y_AXIS),
      motionMode,
      ...north.state,
    };
  }

  return {
    processSample,
    /** Discards north and averages the following magnetometer samples. */
    startNorthAveraging: () => north.startAveraging(),
    /** From now on, only a field like the current one corrects north. */
    lockNorth: () => north.lockNorth(),
    /** Sets the top edge's true bearing and ignores the magnetometer. */
    setHeading(headingDeg: number): void {
      attitude.rotateToLevel(levelVector, Y_AXIS);
      north.setTrueBearing(levelVector, headingDeg);
    },
    /** Applies a level calibration; null selects the screen normal. */
    setSurfaceNormal(normal: Vector3 | null): void {
      surfaceNormal = normal ?? Z_AXIS;
    },
  };
}

export type OrientationFilter = ReturnType<typeof createOrientationFilter>;
