import { clamp } from 'es-toolkit/math/clamp';

import { wrapDifferenceDeg } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';
import type {
  FieldProperties,
  FieldQuality,
  ReferenceField,
} from '@/domain/orientation/referenceField';
import { rateField } from '@/domain/orientation/referenceField';
import { calculateBearingDeg, Z_AXIS } from '@/domain/orientation/vectors';

import type { MotionMode } from './attitudeTracker';
import { createFieldSmoother } from './fieldSmoother';
import { createNorthGain } from './northGain';

/**
 * Which magnetometer samples correct north:
 * - `provisional`: all, because none has matched the reference field yet.
 * - `tracking`: those that match the reference field.
 * - `averaging`: all, while the caller acquires north.
 * - `locked`: those that match the acquired field, in direction too.
 * - `manual`: none.
 */
type NorthMode = 'provisional' | 'tracking' | 'averaging' | 'locked' | 'manual';

export interface NorthState {
  northMode: NorthMode;
  /** Against the reference field, or against the acquired field once locked. */
  fieldQuality: FieldQuality;
  isFieldDisturbed: boolean;
  /** The smoothed angle from the estimated north to the magnetometer's. */
  compassErrorDeg: number;
  /** The expected gyroscope drift since the magnetometer confirmed north. */
  northDriftDeg: number;
  /** The net angle by which the magnetometer has moved a locked north. */
  northCorrectionDeg: number;
}

const GATE_SMOOTHING_SECONDS = 0.2;
const ERROR_SMOOTHING_SECONDS = 0.4;
const TIME_CONSTANT_SECONDS = { motion: 9, rest: 9, noGyroscope: 0.5 };

const MAX_DEFLECTION_DEG = { motion: 8, rest: 4, noGyroscope: Infinity };

const DRIFT_DEG_PER_SECOND = { motion: 0.16, rest: 0.025, noGyroscope: 0 };

/** Until a rest has revealed the bias, phones drift by 0.16-0.48°/s. */
const UNKNOWN_BIAS_DRIFT_FACTOR = 2;

/**
 * At rest, a locked north moves only as fast as the gyroscope can drift.
 * Otherwise it would follow any field of the panel that is below the limits.
 */
const MAX_REST_CORRECTION_DEG_PER_SECOND = 2 * DRIFT_DEG_PER_SECOND.rest;

/**
 * Detects an east-west disturbance, which changes neither norm nor dip. In motion
 * the limit grows with the drift, or a drifting gyroscope would reject a valid field.
 */
function isDeflected(
  { northMode, compassErrorDeg, northDriftDeg }: NorthState,
  motionMode: MotionMode,
): boolean {
  const driftAllowanceDeg = motionMode === 'motion' ? 2 * northDriftDeg : 0;
  const limitDeg = MAX_DEFLECTION_DEG[motionMode] + driftAllowanceDeg;
  return northMode === 'locked' && Math.abs(compassErrorDeg) > limitDeg;
}

/** Keeps north as one angle, so that the magnetometer never affects tilt. */
export function createNorthTracker(referenceField: ReferenceField) {
  const fieldSmoother = createFieldSmoother(GATE_SMOOTHING_SECONDS);
  const state: NorthState = {
    northMode: 'provisional',
    fieldQuality: 'poor',
    isFieldDisturbed: true,
    compassErrorDeg: 0,
    northDriftDeg: 0,
    northCorrectionDeg: 0,
  };
  let expectedField: FieldProperties = referenceField;
  /** True bearing minus bearing in the level frame. */
  let offsetDeg = 0;
  let northGain = createNorthGain();
  let hasRested = false;

  function restartInMode(northMode: NorthMode): void {
    expectedField = referenceField;
    state.northMode = northMode;
    state.northDriftDeg = 0;
    state.northCorrectionDeg = 0;
    state.compassErrorDeg = 0;
    northGain = createNorthGain();
  }

  function checkField(
    levelFieldUt: Vector3,
    intervalSeconds: number,
    motionMode: MotionMode,
  ): void {
    fieldSmoother.addSample(levelFieldUt, Z_AXIS, intervalSeconds);
    state.fieldQuality = rateField(fieldSmoother.properties, expectedField);
    state.isFieldDisturbed =
      state.fieldQuality !== 'good' || isDeflected(state, motionMode);

    if (state.northMode === 'provisional' && !state.isFieldDisturbed) {
      restartInMode('tracking');
    }
  }

  function shouldFollowField(motionMode: MotionMode): boolean {
    switch (state.northMode) {
      case 'provisional':
      case 'averaging':
        return true;
      case 'tracking':
      case 'locked':
        return !state.isFieldDisturbed || motionMode === 'noGyroscope';
      case 'manual':
        return false;
    }
  }

  /** `levelFieldUt` is null for a sample without a usable field. */
  function updateNorth(
    levelFieldUt: Vector3 | null,
    speedRadps: number,
    intervalSeconds: number,
    motionMode: MotionMode,
  ): void {
    hasRested ||= motionMode === 'rest';
    const driftFactor = hasRested ? 1 : UNKNOWN_BIAS_DRIFT_FACTOR;
    state.northDriftDeg +=
      driftFactor * DRIFT_DEG_PER_SECOND[motionMode] * intervalSeconds;
    northGain.addDrift(
      speedRadps,
      intervalSeconds,
      TIME_CONSTANT_SECONDS[motionMode],
    );
    if (levelFieldUt === null) {
      state.fieldQuality = 'poor';
      state.isFieldDisturbed = true;
      return;
    }

    checkField(levelFieldUt, intervalSeconds, motionMode);
    const errorDeg = wrapDifferenceDeg(
      referenceField.declinationDeg - calculateTrueBearingDeg(levelFieldUt),
    );
    if (northGain.hasSamples()) {
      const gain = 1 - Math.exp(-intervalSeconds / ERROR_SMOOTHING_SECONDS);
      state.compassErrorDeg += gain * (errorDeg - state.compassErrorDeg);
    }

    if (shouldFollowField(motionMode)) {
      correctNorth(errorDeg, speedRadps, intervalSeconds, motionMode);
    }
  }

  function correctNorth(
    errorDeg: number,
    speedRadps: number,
    intervalSeconds: number,
    motionMode: MotionMode,
  ): void {
    const maxStepDeg =
      state.northMode === 'locked' && motionMode === 'rest'
        ? MAX_REST_CORRECTION_DEG_PER_SECOND * intervalSeconds
        : Infinity;
    const gain = northGain.addSample(speedRadps, intervalSeconds);
    const stepDeg = clamp(gain * errorDeg, -maxStepDeg, maxStepDeg);
    offsetDeg += stepDeg;
    state.northDriftDeg -= Math.min(gain * state.northDriftDeg, maxStepDeg);
    // Without a gyroscope, `stepDeg` includes the phone's own rotation.
    if (state.northMode === 'locked' && motionMode !== 'noGyroscope') {
      state.northCorrectionDeg += stepDeg;
    }
  }

  /** The result is not wrapped. */
  function calculateTrueBearingDeg(levelVector: Vector3): number {
    return calculateBearingDeg(levelVector) + offsetDeg;
  }

  function lockNorth(): void {
    state.northMode = 'locked';
    expectedField = { ...fieldSmoother.properties };
  }

  function setTrueBearing(levelVector: Vector3, bearingDeg: number): void {
    restartInMode('manual');
    offsetDeg = bearingDeg - calculateBearingDeg(levelVector);
  }

  return {
    state,
    updateNorth,
    calculateTrueBearingDeg,
    startAveraging: () => restartInMode('averaging'),
    lockNorth,
    setTrueBearing,
  };
}
