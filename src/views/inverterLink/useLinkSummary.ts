import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import type { IconName } from '@/components/Icon';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';

import { STATUS_APPEARANCES } from './LinkStatus';

/** The status of a site's link, as props of a `ListRow`. */
export function useLinkSummary(siteId: string): {
  icon: IconName;
  value: string;
} {
  const { t } = useTranslation();
  const link = useAppSelector(state => selectSiteLink(state, siteId));

  if (!link) return { icon: 'cloud-outline', value: t('more.notConnected') };
  return {
    icon: STATUS_APPEARANCES[link.status].icon,
    value: t(`inverterLink.status.${link.status}`, {
      brand: BRANDS[link.brand].displayName,
    }),
  };
}
