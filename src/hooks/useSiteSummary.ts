import { useTranslation } from 'react-i18next';

import type { Site } from '@/domain/entities/site';

import { useFormatters } from './useFormatters';

/** The capacity and install date of `site`, without a line break inside the date. */
export function useSiteSummary(site: Site): string {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();

  return t('more.siteValue', {
    capacity: formatDecimal(site.capacityKwp),
    date: formatDate(site.installDate, 'short').replaceAll(' ', '\u00A0'),
  });
}
