import { findRule, resolveSiteRules } from '@/domain/alerts/siteRules';
import type { AlertRule, AlertType } from '@/domain/entities/alertRule';
import type { Site } from '@/domain/entities/site';
import { selectAlertRules, setAlertRule } from '@/slices/alertRules';
import type { AppThunk } from '@/store';

type RuleChanges = Partial<Pick<AlertRule, 'enabled' | 'threshold' | 'time'>>;

/** A new rule stores the defaults that the user saw, so they cannot change later. */
export function saveAlertRule(
  site: Site,
  type: AlertType,
  changes: RuleChanges,
): AppThunk {
  return (dispatch, getState, { random }) => {
    const rules = selectAlertRules(getState());
    const defaults = resolveSiteRules(rules, site);
    const defaultsByType: Record<AlertType, RuleChanges> = {
      daily_summary: { time: defaults.summaryTime },
      low_production: { threshold: defaults.lowProductionPct },
      offline: {},
      price_spike: { threshold: defaults.spikePricePerKwh },
    };
    const rule = findRule(rules, site.id, type) ?? {
      id: random.createId(),
      siteId: site.id,
      type,
      enabled: false,
      threshold: null,
      time: null,
      ...defaultsByType[type],
    };
    dispatch(setAlertRule({ ...rule, ...changes }));
  };
}
