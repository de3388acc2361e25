/** Exceeds 100 once the system is paid off. Returns null when systemCost is 0. */
export function calculateRoiPct(
  savings: number,
  systemCost: number,
): number | null {
  return systemCost === 0 ? null : (savings / systemCost) * 100;
}
