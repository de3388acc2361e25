import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { Notice } from '@/components/Notice';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { useFormatters } from '@/hooks/useFormatters';

export const STATUS_APPEARANCES = {
  ok: { tone: 'success', icon: 'cloud-check-outline' },
  untested: { tone: 'warning', icon: 'cloud-question-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  auth_failed: { tone: 'error', icon: 'cloud-alert-outline' },
} as const;

interface LinkStatusProps {
  link: InverterLink;
  timeZone: string;
}

export function LinkStatus({
  link: { brand, status, lastSyncAt },
  timeZone,
}: LinkStatusProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`inverterLink.status.${status}`, {
        brand: BRANDS[brand].displayName,
      })}
      body={
        lastSyncAt
          ? t('inverterLink.lastContact', {
              time: formatDateTime(lastSyncAt, timeZone),
            })
          : undefined
      }
    />
  );
}
