import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { Notice } from '@/components/feedback/Notice';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { useFormatters } from '@/hooks/useFormatters';
import { STATUS_APPEARANCES } from '@/hooks/useLinkSummary';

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
