export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}
