import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { planOfflineAlert } from '@/domain/alerts/offlineAlert';
import { useFormatters } from '@/hooks/useFormatters';
import { describeAlert } from '@/workflows/alerts/describeAlert';

import type { DashboardProps } from './useDashboard';

/** Shows the `offline` alert, whether or not its notification is enabled. */
export function OutageNotice({ dashboard }: DashboardProps) {
  const { site, link, reading, nowMs } = dashboard;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const lastReadingMs = reading && Date.parse(reading.ts);
  const [alert] = planOfflineAlert({ site, link, lastReadingMs, nowMs });
  if (!alert) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('alerts.name.offline')}
      body={describeAlert(alert.content, site, { t, formatters }).body}
    />
  );
}
