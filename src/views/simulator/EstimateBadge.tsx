import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/feedback/Badge';
import type { Baseline } from '@/domain/simulator/baseline';
import { useFormatters } from '@/hooks/useFormatters';

/** Labels results that lack a metered year. */
export function EstimateBadge({ baseline }: { baseline: Baseline }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { gridDays, meteredDayCount, selfConsumptionPct } = baseline;
  if (gridDays) return null;

  return (
    <Badge
      icon="information-outline"
      label={
        meteredDayCount === 0
          ? t('simulator.estimate.assumed', {
              percent: formatPercent(selfConsumptionPct),
            })
          : t('simulator.estimate.scaled', { count: meteredDayCount })
      }
    />
  );
}
