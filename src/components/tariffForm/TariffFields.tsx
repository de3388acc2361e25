import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Card } from '@/components/Card';

import { CurrencyField } from './CurrencyField';
import { MarketPriceCard } from './MarketPriceCard';
import { PriceField } from './PriceField';
import { PriceTokenCard } from './PriceTokenCard';
import type { TariffForm } from './useTariffForm';

const BILLING_TYPES = ['fixed', 'market'] as const;

export function TariffFields({ form }: { form: TariffForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const {
    field: { value: billing, onChange: setBilling },
  } = useController({ control, name: 'billing' });

  return (
    <>
      <Card title={t('tariff.billingQuestion')}>
        <SegmentedControl
          label={t('tariff.billingQuestion')}
          options={BILLING_TYPES.map(value => ({
            value,
            label: t(`tariff.billing.${value}`),
          }))}
          value={billing}
          onChange={setBilling}
        />
        <CurrencyField control={control} />
        <PriceField
          control={control}
          name="fixedTariff"
          label={t(`tariff.fixedTariff.${billing}`)}
          hint={t(`tariff.fixedTariffHint.${billing}`)}
        />
        <PriceField
          control={control}
          name="feedInTariff"
          label={t('tariff.feedInTariff')}
          hint={t('tariff.feedInTariffHint')}
        />
      </Card>
      {billing === 'market' && (
        <>
          <MarketPriceCard control={control} />
          <PriceTokenCard form={form} />
        </>
      )}
    </>
  );
}
