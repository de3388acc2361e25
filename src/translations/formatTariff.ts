import type { Tariff } from '@/domain/entities/site';
import { findPriceZone } from '@/domain/tariff/priceZones';

import type { Localization } from './localization';

/** "Fixed price · €0.30/kWh" or "Market price · DE-LU" */
export function formatTariff(
  { priceZone, fixedTariff }: Tariff,
  currency: string,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): string {
  return priceZone === null
    ? t('tariff.fixedSummary', {
        price: formatters.formatPrice(fixedTariff, currency),
      })
    : t('tariff.marketSummary', {
        zone: findPriceZone(priceZone)?.marketCode ?? priceZone,
      });
}
