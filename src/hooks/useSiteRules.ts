import type { SiteRules } from '@/domain/alerts/siteRules';
import { resolveSiteRules } from '@/domain/alerts/siteRules';
import type { Site } from '@/domain/entities/site';
import { selectAlertRules } from '@/slices/alertRules';

import { useAppSelector } from './useStore';

export function useSiteRules(site: Site): SiteRules {
  return resolveSiteRules(useAppSelector(selectAlertRules), site);
}
