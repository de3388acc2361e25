import type { AlertType } from '@/domain/entities/alertRule';
import type { Site } from '@/domain/entities/site';
import { selectSiteLink } from '@/slices/links';
import { selectPriceTokenProblem } from '@/slices/priceTokenProblem';
import type { RootState } from '@/slices/rootReducer';

/** The preconditions of alerts, each with the route on which the user meets it. */
export const REQUIREMENTS = {
  link: {
    icon: 'cloud-outline',
    route: 'InverterLink',
    captionKey: 'alerts.needsInverter',
  },
  credentials: {
    icon: 'key-outline',
    route: 'InverterLink',
    captionKey: 'alerts.needsInverter',
  },
  marketTariff: {
    icon: 'cash-multiple',
    route: 'Tariff',
    captionKey: 'alerts.needsPrices',
  },
  priceToken: {
    icon: 'key-outline',
    route: 'Tariff',
    captionKey: 'alerts.needsPrices',
  },
} as const;

/** Returns null when `site` meets every precondition of `type`. */
export function selectUnmetRequirement(
  state: RootState,
  site: Site,
  type: AlertType,
): keyof typeof REQUIREMENTS | null {
  if (type === 'price_spike') {
    if (site.priceZone === null) return 'marketTariff';
    return selectPriceTokenProblem(state, site.id) ? 'priceToken' : null;
  }

  const link = selectSiteLink(state, site.id);
  if (link === null) return 'link';
  const needsCredentials =
    link.status === 'untested' || link.status === 'auth_failed';
  return needsCredentials ? 'credentials' : null;
}
