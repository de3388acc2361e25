import { mean } from 'es-toolkit/math/mean';
import { meanBy } from 'es-toolkit/math/meanBy';
import { vec3 } from 'gl-matrix';
import { Matrix, SingularValueDecomposition } from 'ml-matrix';

import type { Vector3 } from '@/domain/entities/motion';

export interface HardIronFit {
  offsetUt: Vector3;
  radiusUt: number;
  /** The RMS distance of the samples from the sphere. */
  residualUt: number;
  /** Smallest over largest principal extent: 0 for a plane, 1 for a sphere. */
  thicknessRatio: number;
}

/**
 * Fits a sphere by linear least squares. For samples p relative to their
 * centroid, the centre c solves p·c = (|p|² - mean |p|²) / 2.
 */
export function fitHardIron(fieldsUt: Vector3[]): HardIronFit {
  const centroidUt: Vector3 = [
    meanBy(fieldsUt, field => field[0]),
    meanBy(fieldsUt, field => field[1]),
    meanBy(fieldsUt, field => field[2]),
  ];
  const decomposition = new SingularValueDecomposition(
    new Matrix(fieldsUt).subRowVector(centroidUt),
  );
  const squaredDistances = Matrix.columnVector(
    fieldsUt.map(field => vec3.squaredDistance(field, centroidUt)),
  );
  const centre = decomposition.solve(squaredDistances.center().div(2));
  const offsetUt: Vector3 = [
    centroidUt[0] + centre.get(0, 0),
    centroidUt[1] + centre.get(1, 0),
    centroidUt[2] + centre.get(2, 0),
  ];

  const radiiUt = fieldsUt.map(field => vec3.distance(field, offsetUt));
  const radiusUt = mean(radiiUt);
  return {
    offsetUt,
    radiusUt,
    residualUt: Math.sqrt(meanBy(radiiUt, radius => (radius - radiusUt) ** 2)),
    thicknessRatio: 1 / decomposition.condition,
  };
}
