const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const SECTOR_DEG = 360 / COMPASS_POINTS.length;

/** Returns a key of `common.compass.short` and `common.compass.long`. */
export function getCompassPoint(azimuthDeg: number) {
  const index = Math.round(azimuthDeg / SECTOR_DEG) % COMPASS_POINTS.length;
  return COMPASS_POINTS.at(index) ?? 'n';
}
