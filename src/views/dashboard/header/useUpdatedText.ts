import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '@/domain/time/durations';
import { useFormatters } from '@/hooks/useFormatters';
import type { DashboardProps } from '@/views/dashboard/useDashboard';

/** States when the inverter measured the values, not when they were fetched. */
export function useUpdatedText(dashboard: DashboardProps['dashboard']): string {
  const { site, link, reading, freshness, daySpan, nowMs } = dashboard;
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  if (!link) return t('dashboard.header.notConnected');
  if (!reading) return t('dashboard.header.noReading');

  const readingMs = Date.parse(reading.ts);
  if (freshness !== 'live') {
    const formatInstant =
      readingMs < daySpan.startMs ? formatDateTime : formatTime;
    const time = formatInstant(readingMs, site.timeZone);
    return t('dashboard.header.updatedAt', { time });
  }

  const minutes = Math.floor((nowMs - readingMs) / MINUTE_MS);
  return minutes < 1
    ? t('dashboard.header.updatedNow')
    : t('dashboard.header.updatedMinutesAgo', { minutes });
}
