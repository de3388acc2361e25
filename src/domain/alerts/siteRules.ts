import { round } from 'es-toolkit/math/round';

import type { AlertRule, AlertType } from '@/domain/entities/alertRule';
import { alertRuleSchema } from '@/domain/entities/alertRule';
import type { Site } from '@/domain/entities/site';

const DEFAULT_SUMMARY_TIME = '20:00';
/** At 50%, weather alone would trigger the alert on a quarter of all days. */
const DEFAULT_LOW_PRODUCTION_PCT = 15;
/** The default price threshold, as a multiple of the site's fixed tariff. */
const DEFAULT_SPIKE_FACTOR = 1.5;

/** The rules of one site, with a default for every value that is not set. */
export interface SiteRules {
  enabledTypes: AlertType[];
  /** `HH:mm` in the site's time zone. The low-production alert uses it too. */
  summaryTime: string;
  lowProductionPct: number;
  spikePricePerKwh: number;
}

export function findRule(
  rules: AlertRule[],
  siteId: string,
  type: AlertType,
): AlertRule | undefined {
  return rules.find(rule => rule.siteId === siteId && rule.type === type);
}

export function resolveSiteRules(rules: AlertRule[], site: Site): SiteRules {
  return {
    enabledTypes: alertRuleSchema.shape.type.options.filter(
      type => findRule(rules, site.id, type)?.enabled,
    ),
    summaryTime:
      findRule(rules, site.id, 'daily_summary')?.time ?? DEFAULT_SUMMARY_TIME,
    lowProductionPct:
      findRule(rules, site.id, 'low_production')?.threshold ??
      DEFAULT_LOW_PRODUCTION_PCT,
    spikePricePerKwh:
      findRule(rules, site.id, 'price_spike')?.threshold ??
      round(site.fixedTariff * DEFAULT_SPIKE_FACTOR, 2),
  };
}
