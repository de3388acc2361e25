import type {
  OrientationEstimate,
  OrientationFilter,
} from '@/domain/orientation/orientationFilter';

/**
 * - `unavailable`: there is no magnetometer.
 * - `pending`: the user has not confirmed being away from the array.
 * - `acquiring`: the field is being averaged.
 * - `disturbed`: the field is not trustworthy, and there is no north to carry.
 * - `expired`: the gyroscope has carried north for too long, or lost it.
 * - `skipped`: the user measures tilt only.
 */
export type MissingNorthStatus =
  'unavailable' | 'pending' | 'acquiring' | 'disturbed' | 'expired' | 'skipped';

interface ValidNorth {
  status: 'valid';
  /** `gyroscope` carries the compass's north through a disturbed field. */
  source: 'compass' | 'gyroscope' | 'sun';
  /** False where the acquired field matched the model only loosely. */
  isAccurate: boolean;
  /** An estimate, not a bound. */
  uncertaintyDeg: number;
}

export type North = ValidNorth | { status: MissingNorthStatus };

const AVERAGING_SECONDS = 2;
const MAX_AVERAGING_ERROR_DEG = 5;
const ACQUISITION_TIMEOUT_SECONDS = 2.5;
const MAX_DRIFT_DEG = 5;
const ACQUIRED_UNCERTAINTY_DEG = { good: 3, fair: 6, sun: 2 };

/** Covers the error in 90% of simulated walks through a rotating field. */
const CORRECTION_UNCERTAINTY_FACTOR = 1.5;

/** Corrections of gyroscope drift grow without bound on a long walk. */
const MAX_CORRECTION_UNCERTAINTY_DEG = 15;

/**
 * A correction either cancels gyroscope drift or follows a field that rotates
 * gradually. The two are indistinguishable, so it counts as uncertainty.
 */
function calculateCorrectionUncertaintyDeg(correctionDeg: number): number {
  return Math.min(
    CORRECTION_UNCERTAINTY_FACTOR * Math.abs(correctionDeg),
    MAX_CORRECTION_UNCERTAINTY_DEG,
  );
}

/** False while the user still has to acquire north or decline it. */
export function isNorthResolved({ status }: North): boolean {
  return status === 'valid' || status === 'skipped' || status === 'unavailable';
}

/** Acquires north once, then reports for how long it stays valid. */
export function createNorthAcquisition(
  filter: OrientationFilter,
  hasCompass: boolean,
) {
  let status: North['status'] = hasCompass ? 'pending' : 'unavailable';
  let origin: keyof typeof ACQUIRED_UNCERTAINTY_DEG = 'good';
  let attemptSeconds = 0;
  let averagedSeconds = 0;

  function restartAveraging(): void {
    averagedSeconds = 0;
    filter.startNorthAveraging();
  }

  function startAcquisition(): void {
    status = 'acquiring';
    attemptSeconds = 0;
    restartAveraging();
  }

  function setHeadingFromSun(headingDeg: number): void {
    filter.setHeading(headingDeg);
    status = 'valid';
    origin = 'sun';
  }

  function clearNorth(reason: 'pending' | 'skipped' | 'expired'): void {
    status = hasCompass ? reason : 'unavailable';
  }

  function continueAcquisition(
    { northMode, fieldQuality, compassErrorDeg }: OrientationEstimate,
    intervalSeconds: number,
  ): void {
    attemptSeconds += intervalSeconds;
    averagedSeconds += intervalSeconds;
    const isConsistent =
      northMode === 'averaging' &&
      Math.abs(compassErrorDeg) <= MAX_AVERAGING_ERROR_DEG;

    if (fieldQuality === 'poor' || !isConsistent) {
      restartAveraging();
      if (attemptSeconds >= ACQUISITION_TIMEOUT_SECONDS) status = 'disturbed';
    } else if (averagedSeconds >= AVERAGING_SECONDS) {
      filter.lockNorth();
      status = 'valid';
      origin = fieldQuality;
    }
  }

  function processEstimate(
    estimate: OrientationEstimate,
    intervalSeconds: number,
  ): void {
    if (status === 'acquiring' || status === 'disturbed') {
      continueAcquisition(estimate, intervalSeconds);
    } else if (status === 'valid') {
      // The filter leaves both modes when it resets after a gap.
      const hasNorth =
        estimate.northMode === 'locked' || estimate.northMode === 'manual';
      if (!hasNorth || estimate.northDriftDeg > MAX_DRIFT_DEG)
        clearNorth('expired');
    }
  }

  function describeNorth(estimate: OrientationEstimate): North {
    if (status !== 'valid') return { status };

    const { northMode, motionMode, northDriftDeg } = estimate;
    const isDisturbed = northMode === 'locked' && estimate.isFieldDisturbed;
    if (isDisturbed && motionMode === 'noGyroscope')
      return { status: 'disturbed' };

    // Without a gyroscope, north comes from the field at the panel itself.
    const baseUncertaintyDeg =
      ACQUIRED_UNCERTAINTY_DEG[motionMode === 'noGyroscope' ? 'fair' : origin];
    const compassSource = isDisturbed ? 'gyroscope' : 'compass';
    return {
      status,
      source: origin === 'sun' ? 'sun' : compassSource,
      isAccurate: origin !== 'fair',
      uncertaintyDeg: Math.hypot(
        baseUncertaintyDeg,
        northDriftDeg,
        calculateCorrectionUncertaintyDeg(estimate.northCorrectionDeg),
      ),
    };
  }

  return {
    startAcquisition,
    clearNorth,
    setHeadingFromSun,
    processEstimate,
    describeNorth,
  };
}
