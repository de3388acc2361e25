import { useTranslation } from 'react-i18next';

import type { Tariff } from '@/domain/entities/site';
import type { PriceZone } from '@/domain/tariff/priceZones';
import { findPriceZone } from '@/domain/tariff/priceZones';
import { useFormatters } from '@/hooks/useFormatters';

export function useTariffLabels() {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const countryNames: Record<string, string> = t('tariff.countries', {
    returnObjects: true,
  });

  function formatZoneCountries({ countryCodes }: PriceZone): string {
    return countryCodes.map(code => countryNames[code] ?? code).join(', ');
  }

  function formatTariff(
    { priceZone, fixedTariff }: Tariff,
    currency: string,
  ): string {
    return priceZone === null
      ? t('tariff.fixedSummary', { price: formatPrice(fixedTariff, currency) })
      : t('tariff.marketSummary', {
          zone: findPriceZone(priceZone)?.marketCode ?? priceZone,
        });
  }

  return { formatZoneCountries, formatTariff };
}
