import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { selectSiteLink } from '@/slices/links';

import { useAppSelector } from './useStore';

export const STATUS_APPEARANCES = {
  ok: { tone: 'success', icon: 'cloud-check-outline' },
  untested: { tone: 'warning', icon: 'cloud-question-outline' },
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  auth_failed: { tone: 'error', icon: 'cloud-alert-outline' },
} as const;

const UNLINKED_APPEARANCE = { tone: 'neutral', icon: 'cloud-outline' } as const;

/** The label, icon and tone for the status of a site's link. */
export function useLinkSummary(siteId: string) {
  const { t } = useTranslation();
  const link = useAppSelector(state => selectSiteLink(state, siteId));

  if (!link) return { ...UNLINKED_APPEARANCE, label: t('more.notConnected') };
  return {
    ...STATUS_APPEARANCES[link.status],
    label: t(`inverterLink.status.${link.status}`, {
      brand: BRANDS[link.brand].displayName,
    }),
  };
}
