import { getTimezone } from 'countries-and-timezones';
import countryToCurrency from 'country-to-currency';
import { uniq } from 'es-toolkit/array/uniq';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import type { ChoiceOption } from '@/components/dialogs/ChoiceDialog';

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;

export function findCurrency(timeZone: string): string | undefined {
  const countryCode = getTimezone(timeZone)?.countries[0];
  return countryCode && CURRENCY_BY_COUNTRY[countryCode];
}

/** Hermes has no Intl.DisplayNames, so this strips the amount from "1 euro". */
function getCurrencyName(currency: string, locale: string): string {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return upperFirst(format.format(1).replace('1', '').trim());
}

export function listCurrencyOptions(locale: string): ChoiceOption[] {
  return uniq(Object.values(CURRENCY_BY_COUNTRY))
    .sort()
    .map(currency => ({
      value: currency,
      label: currency,
      description: getCurrencyName(currency, locale),
    }));
}
