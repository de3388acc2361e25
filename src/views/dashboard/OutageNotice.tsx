import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { findOutage } from '@/domain/alerts/offlineAlert';
import { useFormatters } from '@/hooks/useFormatters';

import type { DashboardProps } from './useDashboard';

/** Shows the `offline` alert, whether or not its notification is enabled. */
export function OutageNotice({ dashboard }: DashboardProps) {
  const { site, link, reading } = dashboard;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const lastReadingMs = reading && Date.parse(reading.ts);
  const outage = findOutage({ site, link, lastReadingMs });
  if (!outage) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('alerts.name.offline')}
      body={t('alerts.body.offline', {
        time: formatDateTime(outage.startMs, site.timeZone),
      })}
    />
  );
}
