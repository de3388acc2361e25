import { magneticField } from 'magvar';

import type { Coordinates } from '@/domain/entities/site';

/** The two properties of a magnetic field that are independent of heading. */
export interface FieldProperties {
  fieldNormUt: number;
  /** Positive where the field points below the horizon. */
  fieldDipDeg: number;
}

export interface ReferenceField extends FieldProperties {
  /** Positive where magnetic north is east of true north. */
  declinationDeg: number;
}

export type FieldQuality = 'good' | 'fair' | 'poor';

const NANOTESLA_PER_MICROTESLA = 1000;

const GOOD_TOLERANCE = { normRatio: 0.1, dipDeg: 5 };

/**
 * A building attenuates the field by 12-16% and changes its dip by up to 6°,
 * while its direction stays usable.
 */
export const FAIR_TOLERANCE = { normRatio: 0.2, dipDeg: 8 };

/** Evaluates the World Magnetic Model 2025. */
export function calculateReferenceField(
  { lat, lon }: Coordinates,
  nowMs: number,
  altitudeKm = 0,
): ReferenceField {
  const field = magneticField(lat, lon, altitudeKm, new Date(nowMs));
  return {
    fieldNormUt: field.f / NANOTESLA_PER_MICROTESLA,
    fieldDipDeg: field.inclination,
    declinationDeg: field.declination,
  };
}

export function rateField(
  measured: FieldProperties,
  expected: FieldProperties,
): FieldQuality {
  const normRatio = Math.abs(measured.fieldNormUt / expected.fieldNormUt - 1);
  const dipDeg = Math.abs(measured.fieldDipDeg - expected.fieldDipDeg);

  if (
    normRatio <= GOOD_TOLERANCE.normRatio &&
    dipDeg <= GOOD_TOLERANCE.dipDeg
  ) {
    return 'good';
  }
  if (
    normRatio <= FAIR_TOLERANCE.normRatio &&
    dipDeg <= FAIR_TOLERANCE.dipDeg
  ) {
    return 'fair';
  }
  return 'poor';
}
