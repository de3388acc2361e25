import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { getCompassPoint } from '@/translations/compassPoint';

/** Returns a function that formats 180 as "180° S". */
export function useDirectionFormatter() {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();
  return (azimuthDeg: number, width: 'short' | 'long' = 'short') =>
    `${formatDegrees(azimuthDeg)}\u00A0${t(`common.compass.${width}.${getCompassPoint(azimuthDeg)}`)}`;
}
