import { useTranslation } from 'react-i18next';

import type { Tariff } from '@/domain/entities/site';
import type { PriceZone } from '@/domain/tariff/priceZones';
import { formatTariff } from '@/translations/formatTariff';

import { useFormatters } from './useFormatters';

export function useTariffLabels() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const countryNames: Record<string, string> = t('tariff.countries', {
    returnObjects: true,
  });

  function formatZoneCountries({ countryCodes }: PriceZone): string {
    return countryCodes.map(code => countryNames[code] ?? code).join(', ');
  }

  return {
    formatZoneCountries,
    formatTariff: (tariff: Tariff, currency: string) =>
      formatTariff(tariff, currency, { t, formatters }),
  };
}
