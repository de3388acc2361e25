import { Matrix, solve } from 'ml-matrix';

import type { Vector3 } from '@/domain/entities/motion';

/**
 * Soft iron stretches the field's sphere into an ellipsoid, which displaces a
 * sphere fit of a partial sweep by up to 2 µT. For samples p relative to
 * `originUt`, this fits pᵀAp - 2b·p = 1, whose centre c solves Ac = b.
 * `fieldsUt` must surround `originUt`, or the fit is ill-conditioned.
 */
export function fitEllipsoidCentre(
  fieldsUt: Vector3[],
  originUt: Vector3,
): Vector3 {
  const terms = fieldsUt.map(fieldUt => {
    const x = fieldUt[0] - originUt[0];
    const y = fieldUt[1] - originUt[1];
    const z = fieldUt[2] - originUt[2];
    const quadraticTerms = [
      x * x,
      y * y,
      z * z,
      2 * x * y,
      2 * x * z,
      2 * y * z,
    ];
    return [...quadraticTerms, -2 * x, -2 * y, -2 * z];
  });
  const coefficients = solve(terms, Matrix.ones(terms.length, 1));
  const getCoefficient = (index: number) => coefficients.get(index, 0);
  const quadraticPart = [
    [0, 3, 4].map(getCoefficient),
    [3, 1, 5].map(getCoefficient),
    [4, 5, 2].map(getCoefficient),
  ];
  const linearPart = Matrix.columnVector([6, 7, 8].map(getCoefficient));
  const centre = solve(quadraticPart, linearPart);
  return [
    originUt[0] + centre.get(0, 0),
    originUt[1] + centre.get(1, 0),
    originUt[2] + centre.get(2, 0),
  ];
}
