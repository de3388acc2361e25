import { useTranslation } from 'react-i18next';

import type { Site } from '@/domain/entities/site';

import { useFormatters } from './useFormatters';

/** The capacity and the install date of `site`, as one line of text. */
export function useSiteSummary(site: Site): string {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();

  return t('more.siteValue', {
    capacity: formatDecimal(site.capacityKwp),
    date: formatDate(site.installDate, 'short'),
  });
}
