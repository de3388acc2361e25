/** SVG coordinates around the origin; `angleDeg` is clockwise from up. */
export function calculatePolarPoint(angleDeg: number, radius: number) {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function formatPoint(angleDeg: number, radius: number): string {
  'worklet';
  const { x, y } = calculatePolarPoint(angleDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function buildRadialPath(
  angleDeg: number,
  innerRadius: number,
  outerRadius: number,
): string {
  'worklet';
  return `M${formatPoint(angleDeg, innerRadius)}L${formatPoint(angleDeg, outerRadius)}`;
}

/** The shorter arc between two angles, which need not be wrapped. */
export function buildArcPath(
  fromDeg: number,
  toDeg: number,
  radius: number,
): string {
  'worklet';
  const sweepFlag = calculatePolarPoint(toDeg - fromDeg, 1).x >= 0 ? 1 : 0;
  return `M${formatPoint(fromDeg, radius)}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(toDeg, radius)}`;
}
