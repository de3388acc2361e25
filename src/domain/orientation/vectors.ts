import { vec3 } from 'gl-matrix';

import { toDegrees } from '@/domain/angles';
import type { Vector3 } from '@/domain/entities/motion';

/** Hamilton quaternion in gl-matrix order: x, y, z, w. */
export type Quaternion = [number, number, number, number];

export const GRAVITY_MPS2 = 9.80665;

/** The right edge in device axes; east in world axes. */
export const X_AXIS: Readonly<Vector3> = [1, 0, 0];

/** The top edge in device axes; north in world axes. */
export const Y_AXIS: Readonly<Vector3> = [0, 1, 0];

/** The screen normal in device axes; up in world axes. */
export const Z_AXIS: Readonly<Vector3> = [0, 0, 1];

/** A plain array, because gl-matrix's constructors allocate 32-bit floats. */
export function createVector(): Vector3 {
  return [0, 0, 0];
}

export function createQuaternion(): Quaternion {
  return [0, 0, 0, 1];
}

export function isFiniteVector(vector?: Vector3 | null): vector is Vector3 {
  return !!vector && Number.isFinite(vec3.squaredLength(vector));
}

/** Sensors report zero or NaN vectors while they start. */
export function hasDirection(vector?: Vector3 | null): vector is Vector3 {
  return isFiniteVector(vector) && vec3.squaredLength(vector) > 0;
}

/** Clockwise from north, in (-180, 180], for a vector in world axes. */
export function calculateBearingDeg(vector: Readonly<Vector3>): number {
  return toDegrees(Math.atan2(vector[0], vector[1]));
}

/** The angle from +z, in [0, 180]. */
export function calculateTiltDeg(vector: Readonly<Vector3>): number {
  return toDegrees(Math.atan2(Math.hypot(vector[0], vector[1]), vector[2]));
}

export function calculateAngleDeg(
  first: Readonly<Vector3>,
  second: Readonly<Vector3>,
): number {
  return toDegrees(vec3.angle(first, second));
}
