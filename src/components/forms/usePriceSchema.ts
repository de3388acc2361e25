import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SITE_RANGES } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';

import { useFieldSchemas } from './useFieldSchemas';

const CENTS_PER_UNIT = 100;
const CENT_SUFFIX_PATTERN =
  /(c|ct|cents?|¢|p|rp|gr|øre|öre)\.?\s*(\/\s*kWh)?\s*$/i;

/** Above any retail price per kWh, for currencies whose bills often state cents. */
const MAX_PRICES: Record<string, number> = {
  CHF: 1.5,
  EUR: 1.5,
  GBP: 1.5,
  USD: 1.5,
  AUD: 2,
  BAM: 2,
  CAD: 2,
  NZD: 2,
  SGD: 2,
  MYR: 5,
  ILS: 5,
  PLN: 6,
  RON: 6,
  DKK: 12,
  NOK: 15,
  SEK: 15,
  ZAR: 20,
};

/** Returns a builder of price schemas that reject "32" where 0.32 is meant. */
export function usePriceSchema() {
  const { t } = useTranslation();
  const { createPriceSchema } = useFieldSchemas();
  const { formatNumberInput } = useFormatters();

  return (currency: string) => {
    const maxPrice = MAX_PRICES[currency];
    if (maxPrice === undefined)
      return createPriceSchema(SITE_RANGES.fixedTariff, currency);

    const priceSchema = createPriceSchema({ min: 0, max: maxPrice }, currency);
    const centsSchema = createPriceSchema(
      { min: 0, max: maxPrice * CENTS_PER_UNIT },
      currency,
    );

    return z
      .string()
      .superRefine((text, context) => {
        const cents = centsSchema.safeParse(
          text.replace(CENT_SUFFIX_PATTERN, ''),
        );
        if (!cents.success || priceSchema.safeParse(text).success) return;
        const price = formatNumberInput(cents.data / CENTS_PER_UNIT);
        context.addIssue(t('tariff.looksLikeCents', { currency, price }));
      })
      .pipe(priceSchema);
  };
}
