import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/feedback/Badge';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

function formatAge(ageMs: number, t: TFunction): string {
  const countUnits = (unitMs: number) => Math.floor(ageMs / unitMs);
  if (ageMs >= DAY_MS)
    return t('dashboard.header.ageDays', { count: countUnits(DAY_MS) });
  if (ageMs >= HOUR_MS)
    return t('dashboard.header.ageHours', { hours: countUnits(HOUR_MS) });
  return t('dashboard.header.ageMinutes', { minutes: countUnits(MINUTE_MS) });
}

export function StaleBadge({ dashboard }: DashboardProps) {
  const { reading, freshness, nowMs } = dashboard;
  const { t } = useTranslation();
  if (!reading || freshness === 'live') return null;
  if (freshness === 'asleep')
    return <Badge label={t('dashboard.header.asleep')} />;

  return (
    <Badge
      tone="warning"
      icon="clock-alert-outline"
      label={formatAge(nowMs - Date.parse(reading.ts), t)}
    />
  );
}
