import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { AxisAlignment } from '@/domain/orientation/session/alignment';
import { useFormatters } from '@/hooks/useFormatters';

const AXES = {
  azimuth: {
    digitCount: 0,
    increase: { key: 'orientation.dial.clockwise', icon: 'rotate-right' },
    decrease: { key: 'orientation.dial.anticlockwise', icon: 'rotate-left' },
  },
  tilt: {
    digitCount: 1,
    increase: { key: 'orientation.tilt.raise', icon: 'arrow-up' },
    decrease: { key: 'orientation.tilt.lower', icon: 'arrow-down' },
  },
} as const;

/** Returns the instruction that reduces the deviation on `axis`. */
export function useGuidance(
  axis: keyof typeof AXES,
  alignment: AxisAlignment | null,
): { text: string; icon: IconName } | null {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  if (alignment === null) return null;

  const { deviationDeg, isOnTarget } = alignment;
  const { digitCount, increase, decrease } = AXES[axis];
  const angle = formatDegrees(Math.abs(deviationDeg), digitCount);
  if (isOnTarget)
    return { text: t('orientation.onTarget', { angle }), icon: 'check-circle' };
  if (deviationDeg === 0)
    return { text: t('orientation.keepStill'), icon: 'target' };

  const { key, icon } = deviationDeg > 0 ? increase : decrease;
  return { text: t(key, { angle }), icon };
}
