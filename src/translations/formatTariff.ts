import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { TFunction } from 'i18next';

import type { Tariff } from '@/domain/entities/site';
import type { PriceZone } from '@/domain/tariff/priceZones';
import { findPriceZone, PRICE_ZONES } from '@/domain/tariff/priceZones';

import type { Localization } from './localization';

/** "Austria", or "Sweden (SE3)" in a country with several zones. */
export function formatPriceZone(zone: PriceZone, t: TFunction): string {
  const countries = zone.countryCodes
    .map(code => t(`tariff.countries.${code}`, { defaultValue: code }))
    .join(', ');
  const hasSeveralZones = PRICE_ZONES.some(
    otherZone =>
      otherZone !== zone && isEqual(otherZone.countryCodes, zone.countryCodes),
  );
  return hasSeveralZones ? `${countries} (${zone.marketCode})` : countries;
}

/** "Fixed price · €0.30/kWh" or "Market price · Austria" */
export function formatTariff(
  { priceZone, fixedTariff }: Tariff,
  currency: string,
  { t, formatters }: Pick<Localization, 't' | 'formatters'>,
): string {
  if (priceZone === null) {
    return t('tariff.fixedSummary', {
      price: formatters.formatPrice(fixedTariff, currency),
    });
  }
  const zone = findPriceZone(priceZone);
  return t('tariff.marketSummary', {
    zone: zone ? formatPriceZone(zone, t) : priceZone,
  });
}
