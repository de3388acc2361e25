import { vec3 } from 'gl-matrix';

import type { Vector3 } from '@/domain/entities/motion';
import type { FieldProperties } from '@/domain/orientation/referenceField';
import { calculateAngleDeg } from '@/domain/orientation/vectors';

import { calculateSmoothingGain } from './lowPass';

/** Tracks the norm and the dip of a magnetic field. */
export function createFieldSmoother(timeConstantSeconds: number) {
  const properties: FieldProperties = { fieldNormUt: 0, fieldDipDeg: 0 };
  let sampleCount = 0;

  /** `fieldUt` and `up` must be in the same frame. */
  function addSample(
    fieldUt: Vector3,
    up: Readonly<Vector3>,
    intervalSeconds: number,
  ): void {
    sampleCount += 1;
    const gain = calculateSmoothingGain(
      sampleCount,
      intervalSeconds,
      timeConstantSeconds,
    );
    const normUt = vec3.length(fieldUt);
    const dipDeg = calculateAngleDeg(fieldUt, up) - 90;
    properties.fieldNormUt += gain * (normUt - properties.fieldNormUt);
    properties.fieldDipDeg += gain * (dipDeg - properties.fieldDipDeg);
  }

  return { properties, addSample };
}
