import { findDefaultPriceZone } from '@/domain/tariff/priceZones';

import { findCurrency } from './currencies';
import type { TariffForm } from './useTariffForm';

/** Selects the currency and the price zone of the country in `timeZone`. */
export function proposeTariffDefaults(
  form: TariffForm,
  timeZone: string,
): void {
  const currency = findCurrency(timeZone);
  if (currency) form.setValue('currency', currency);
  form.setValue('priceZone', findDefaultPriceZone(timeZone)?.eicCode ?? '');
}
