import { vec3 } from 'gl-matrix';

import type { MotionSample, Vector3 } from '@/domain/entities/motion';
import { FAIR_TOLERANCE } from '@/domain/orientation/referenceField';
import { createSampleTimer } from '@/domain/orientation/sampleTimer';
import { hasDirection } from '@/domain/orientation/vectors';

import { fitEllipsoidCentre } from './fitEllipsoidCentre';
import { fitHardIron } from './fitHardIron';
import { calculateSphereCoverage } from './sphereCoverage';

type SweepRejection =
  'noData' | 'incomplete' | 'planar' | 'distorted' | 'wrongStrength';

export type SweepState =
  | { status: 'sweeping'; progressPct: number }
  | { status: 'accepted'; quality: 'good' | 'fair'; offsetUt: Vector3 }
  | { status: 'rejected'; reason: SweepRejection };

/** Exceeds the noise, weights all directions equally and bounds the count. */
const MIN_POINT_SPACING_UT = 4;
const MIN_POINT_COUNT = 10;
const MAX_POINT_COUNT = 600;

const EVALUATION_INTERVAL_SECONDS = 0.25;
const TIMEOUT_SECONDS = 60;
const NO_DATA_TIMEOUT_SECONDS = 3;
/** A started sweep also ends after this long without a new point. */
const IDLE_TIMEOUT_SECONDS = 10;

const REQUIRED_COVERAGE = 0.8;
const MIN_THICKNESS_RATIO = 0.25;

/** Residual over radius. Soft iron and noise give phones 2.5-3.6%. */
const MAX_RESIDUAL_RATIO = { good: 0.04, fair: 0.07 };

function classifySweep(
  pointsUt: Vector3[],
  expectedNormUt: number,
): SweepState {
  const createRejection = (reason: SweepRejection): SweepState => ({
    status: 'rejected',
    reason,
  });
  if (pointsUt.length === 0) return createRejection('noData');
  if (pointsUt.length < MIN_POINT_COUNT) return createRejection('incomplete');

  const { offsetUt, radiusUt, residualUt, thicknessRatio } =
    fitHardIron(pointsUt);
  const residualRatio = residualUt / radiusUt;
  const normErrorRatio = Math.abs(radiusUt / expectedNormUt - 1);
  const coverage = calculateSphereCoverage(pointsUt, offsetUt);

  if (thicknessRatio < MIN_THICKNESS_RATIO) return createRejection('planar');
  if (residualRatio > MAX_RESIDUAL_RATIO.fair)
    return createRejection('distorted');
  if (coverage < REQUIRED_COVERAGE) return createRejection('incomplete');
  if (normErrorRatio > FAIR_TOLERANCE.normRatio)
    return createRejection('wrongStrength');

  const quality = residualRatio <= MAX_RESIDUAL_RATIO.good ? 'good' : 'fair';
  return {
    status: 'accepted',
    quality,
    offsetUt: fitEllipsoidCentre(pointsUt, offsetUt),
  };
}

function calculateProgressPct(pointsUt: Vector3[]): number {
  if (pointsUt.length < MIN_POINT_COUNT) return 0;
  const coverage = calculateSphereCoverage(
    pointsUt,
    fitHardIron(pointsUt).offsetUt,
  );
  return Math.floor((100 * coverage) / REQUIRED_COVERAGE);
}

/** Collects the uncalibrated field during a figure eight, up to a verdict. */
export function createCompassSweep(expectedNormUt: number) {
  const sampleTimer = createSampleTimer();
  const pointsUt: Vector3[] = [];
  let state: SweepState = { status: 'sweeping', progressPct: 0 };
  let elapsedSeconds = 0;
  let lastPointSeconds = 0;
  let lastEvaluationSeconds = 0;

  function addPoint(fieldUt: Vector3): void {
    const isDistant = (pointUt: Vector3) =>
      vec3.distance(pointUt, fieldUt) >= MIN_POINT_SPACING_UT;
    if (pointsUt.every(isDistant)) {
      pointsUt.push(fieldUt);
      lastPointSeconds = elapsedSeconds;
    }
  }

  function evaluateSweep(previousProgressPct: number): SweepState {
    // Coverage can fall while the fitted centre still moves; progress must not.
    const progressPct = Math.max(
      previousProgressPct,
      calculateProgressPct(pointsUt),
    );
    const isIdle =
      progressPct > 0 &&
      elapsedSeconds - lastPointSeconds >= IDLE_TIMEOUT_SECONDS;
    const hasNoData =
      pointsUt.length === 0 && elapsedSeconds >= NO_DATA_TIMEOUT_SECONDS;
    const hasEnded =
      progressPct >= 100 ||
      pointsUt.length >= MAX_POINT_COUNT ||
      elapsedSeconds >= TIMEOUT_SECONDS ||
      isIdle ||
      hasNoData;
    return hasEnded
      ? classifySweep(pointsUt, expectedNormUt)
      : { status: 'sweeping', progressPct };
  }

  /** Returns the same object until the next evaluation. */
  function processSample(sample: MotionSample): SweepState {
    if (state.status !== 'sweeping') return state;

    elapsedSeconds += sampleTimer.measureSeconds(sample.timestampSeconds);
    if (hasDirection(sample.rawMagneticFieldUt))
      addPoint(sample.rawMagneticFieldUt);
    if (elapsedSeconds - lastEvaluationSeconds >= EVALUATION_INTERVAL_SECONDS) {
      lastEvaluationSeconds = elapsedSeconds;
      state = evaluateSweep(state.progressPct);
    }
    return state;
  }

  return { processSample, getState: () => state };
}
