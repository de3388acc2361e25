import { vec3 } from 'gl-matrix';

import type { MotionSample, Vector3 } from '@/domain/entities/motion';
import { createFieldSmoother } from '@/domain/orientation/filter/fieldSmoother';
import type { FieldProperties } from '@/domain/orientation/referenceField';
import { rateField } from '@/domain/orientation/referenceField';
import { createVector, hasDirection } from '@/domain/orientation/vectors';

const SMOOTHING_SECONDS = 0.5;
const QUALITY_RANKS = { poor: 0, fair: 1, good: 2 };

function createFieldValidator(expectedField: FieldProperties) {
  const smoother = createFieldSmoother(SMOOTHING_SECONDS);

  function rankField(
    fieldUt: Vector3 | null,
    up: Vector3,
    intervalSeconds: number,
  ): number {
    if (!hasDirection(fieldUt)) return QUALITY_RANKS.poor;
    smoother.addSample(fieldUt, up, intervalSeconds);
    return QUALITY_RANKS[rateField(smoother.properties, expectedField)];
  }

  return { rankField };
}

/**
 * Chooses between the OS-calibrated field and the raw field minus the stored
 * offset. A sphere fit is often worse than a valid OS calibration, and offsets
 * change from day to day, so ours is used only where it validates better.
 */
export function createFieldSelector(expectedField: FieldProperties) {
  const osValidator = createFieldValidator(expectedField);
  const ownValidator = createFieldValidator(expectedField);
  const correctedFieldUt = createVector();
  let hardIronOffsetUt: Vector3 | null = null;
  let isUsingOwnField = false;

  function setOffset(offsetUt: Vector3 | null): void {
    hardIronOffsetUt = offsetUt;
  }

  function correctField({ rawMagneticFieldUt }: MotionSample): Vector3 | null {
    if (!hardIronOffsetUt || !hasDirection(rawMagneticFieldUt)) return null;
    vec3.subtract(correctedFieldUt, rawMagneticFieldUt, hardIronOffsetUt);
    return correctedFieldUt;
  }

  function validateFields(sample: MotionSample, intervalSeconds: number): void {
    const up = sample.accelerationMps2;
    if (!hasDirection(up)) return;
    isUsingOwnField =
      ownValidator.rankField(correctField(sample), up, intervalSeconds) >
      osValidator.rankField(sample.magneticFieldUt, up, intervalSeconds);
  }

  /** The next call can overwrite the returned vector. */
  function selectField(sample: MotionSample): Vector3 | null {
    return isUsingOwnField ? correctField(sample) : sample.magneticFieldUt;
  }

  return { setOffset, validateFields, selectField };
}
