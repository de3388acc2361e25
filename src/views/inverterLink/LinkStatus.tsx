import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { Notice } from '@/components/feedback/Notice';
import type { InverterLink } from '@/domain/entities/inverterLink';
import { useFormatters } from '@/hooks/useFormatters';
import { STATUS_APPEARANCES } from '@/hooks/useLinkSummary';

const ERROR_KIND_BY_STATUS = {
  ok: null,
  untested: null,
  offline: 'unreachable',
  auth_failed: 'auth',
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
  const errorKind = ERROR_KIND_BY_STATUS[status];
  const advice = errorKind && t(`providerError.${errorKind}.advice`);
  const lastContact =
    lastSyncAt &&
    t('inverterLink.lastContact', {
      time: formatDateTime(lastSyncAt, timeZone),
    });

  return (
    <Notice
      {...STATUS_APPEARANCES[status]}
      title={t(`inverterLink.status.${status}`, {
        brand: BRANDS[brand].displayName,
      })}
      body={compact([advice, lastContact]).join('\n') || undefined}
    />
  );
}
