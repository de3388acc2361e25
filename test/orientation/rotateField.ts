import { quat, vec3 } from 'gl-matrix';

import { toRadians } from '@/domain/angles';

/** Rotates the sample's field about the vertical, which keeps its norm and dip. */
export function rotateField({ accelerationMps2, magneticFieldUt }, angleDeg) {
  const up = vec3.normalize([], accelerationMps2);
  const rotation = quat.setAxisAngle([], up, toRadians(angleDeg));
  return vec3.transformQuat([], magneticFieldUt, rotation);
}
