import { findCurrency } from '@/components/tariffForm/currencies';
import type { TariffForm } from '@/components/tariffForm/useTariffForm';
import { findDefaultPriceZone } from '@/domain/tariff/priceZones';

/** Selects the currency and the price zone of the country in `timeZone`. */
export function proposeTariffDefaults(
  form: TariffForm,
  timeZone: string,
): void {
  const currency = findCurrency(timeZone);
  if (currency) form.setValue('currency', currency);
  form.setValue('priceZone', findDefaultPriceZone(timeZone)?.eicCode ?? '');
}
