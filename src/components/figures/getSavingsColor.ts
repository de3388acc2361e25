import type { ColorName } from '@/theme/colors';

export function getSavingsColor(savings: number | null): ColorName {
  return savings !== null && savings >= 0 ? 'success' : 'onSurface';
}
