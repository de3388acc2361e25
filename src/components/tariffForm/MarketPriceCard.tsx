import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { NumberField } from '@/components/forms/NumberField';
import { SelectField } from '@/components/forms/SelectField';
import { SITE_RANGES } from '@/domain/entities/site';
import { PRICE_ZONES } from '@/domain/tariff/priceZones';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPriceZone } from '@/translations/formatTariff';

import { PriceField } from './PriceField';
import type { TariffForm } from './useTariffForm';
import { findForeignCurrency } from './useTariffForm';

export function MarketPriceCard({ control }: Pick<TariffForm, 'control'>) {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const [priceZone, currency] = useWatch({
    control,
    name: ['priceZone', 'currency'],
  });
  const foreignCurrency = findForeignCurrency(priceZone, currency);

  const collator = new Intl.Collator(locale);
  const zoneOptions = PRICE_ZONES.map(zone => ({
    value: zone.eicCode,
    label: formatPriceZone(zone, t),
  })).sort((first, second) => collator.compare(first.label, second.label));

  return (
    <Card title={t('tariff.billing.market')}>
      <SelectField
        control={control}
        name="priceZone"
        label={t('tariff.priceZone')}
        hint={t('tariff.priceZoneHint')}
        options={zoneOptions}
      />
      {foreignCurrency && (
        <NumberField
          control={control}
          name="exchangeRate"
          label={t('tariff.exchangeRate')}
          hint={t('tariff.exchangeRateHint', { foreignCurrency, currency })}
          range={SITE_RANGES.exchangeRate}
          unit={`${currency}/${foreignCurrency}`}
        />
      )}
      <PriceField
        control={control}
        name="surchargePerKwh"
        label={t('tariff.surcharge')}
        hint={t('tariff.surchargeHint')}
      />
      <NumberField
        control={control}
        name="vatPct"
        label={t('tariff.vat')}
        range={SITE_RANGES.vatPct}
        unit="%"
      />
    </Card>
  );
}
