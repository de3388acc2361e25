import type { SiteRules } from '@/domain/alerts/siteRules';
import { resolveSiteRules } from '@/domain/alerts/siteRules';
import type { Site } from '@/domain/entities/site';
import { useAppSelector } from '@/hooks/useStore';
import { selectAlertRules } from '@/slices/alertRules';

export function useSiteRules(site: Site): SiteRules {
  return resolveSiteRules(useAppSelector(selectAlertRules), site);
}
