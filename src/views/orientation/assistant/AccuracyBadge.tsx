import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/feedback/Badge';
import type { North } from '@/domain/orientation/session/northAcquisition';
import { useFormatters } from '@/hooks/useFormatters';

const SOURCE_ICONS = {
  compass: 'compass-outline',
  gyroscope: 'magnet',
  sun: 'white-balance-sunny',
} as const;
const MAX_GOOD_UNCERTAINTY_DEG = 4;

export function AccuracyBadge({ north }: { north: North }) {
  const { t } = useTranslation();
  const { formatDegrees } = useFormatters();

  if (north.status !== 'valid') {
    return (
      <Badge
        icon="compass-off-outline"
        label={t('orientation.accuracy.none')}
      />
    );
  }
  return (
    <Badge
      tone={
        north.uncertaintyDeg <= MAX_GOOD_UNCERTAINTY_DEG ? 'success' : 'warning'
      }
      icon={SOURCE_ICONS[north.source]}
      label={t(`orientation.accuracy.${north.source}`, {
        angle: formatDegrees(north.uncertaintyDeg),
      })}
    />
  );
}
