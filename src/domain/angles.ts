export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function wrapBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapDifferenceDeg(angleDeg: number): number {
  return wrapBearingDeg(angleDeg + 180) - 180;
}

/** Rounds before wrapping, so 359.6 gives 0 and never 360. */
export function roundBearingDeg(bearingDeg: number): number {
  return wrapBearingDeg(Math.round(bearingDeg));
}

/** Returns a function that makes successive bearings continuous: 359, 361, 363. */
export function createBearingUnwrapper() {
  let unwrappedDeg = 0;
  return (bearingDeg: number): number => {
    unwrappedDeg += wrapDifferenceDeg(bearingDeg - unwrappedDeg);
    return unwrappedDeg;
  };
}
