import { useWatch } from 'react-hook-form';

import { NumberField } from '@/components/forms/NumberField';
import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';

import type { TariffForm } from './useTariffForm';

interface PriceFieldProps extends Pick<TariffForm, 'control'> {
  name: 'fixedTariff' | 'feedInTariff' | 'surchargePerKwh';
  label: string;
  hint: string;
}

export function PriceField(props: PriceFieldProps) {
  const { getCurrencySymbol } = useFormatters();
  const currency = useWatch({ control: props.control, name: 'currency' });

  return (
    <NumberField
      {...props}
      range={SITE_RANGES[props.name]}
      unit={`${getCurrencySymbol(currency)}/kWh`}
    />
  );
}
