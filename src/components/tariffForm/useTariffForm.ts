import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createFormResolver } from '@/components/forms/createFormResolver';
import { useFieldSchemas } from '@/components/forms/useFieldSchemas';
import { usePriceSchema } from '@/components/forms/usePriceSchema';
import type { Site, Tariff } from '@/domain/entities/site';
import {
  DEFAULT_SELF_CONSUMPTION_PCT,
  SITE_RANGES,
  tariffSchema,
} from '@/domain/entities/site';
import {
  findDefaultPriceZone,
  findPriceZone,
} from '@/domain/tariff/priceZones';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/translations/formatters';

type SiteFields = Pick<Site, 'currency' | 'assumedSelfConsumptionPct'>;

type TariffFormValues = Record<
  keyof Tariff | keyof SiteFields | 'token',
  string
> & {
  billing: 'fixed' | 'market';
};

export interface TariffFormOutput extends SiteFields {
  tariff: Tariff;
  /** Empty keeps the stored ENTSO-E token. */
  token: string;
}

export type TariffForm = ReturnType<typeof useTariffForm>;

const EMPTY_VALUES: TariffFormValues = {
  billing: 'fixed',
  currency: 'EUR',
  fixedTariff: '',
  feedInTariff: '',
  priceZone: '',
  surchargePerKwh: '',
  vatPct: '',
  exchangeRate: '',
  token: '',
  assumedSelfConsumptionPct: String(DEFAULT_SELF_CONSUMPTION_PCT),
};

/** Returns the currency of `priceZone` where it differs from `currency`. */
export function findForeignCurrency(
  priceZone: string,
  currency: string,
): string | null {
  const zone = findPriceZone(priceZone);
  return zone && zone.currency !== currency ? zone.currency : null;
}

function toFormValues(
  site: Site,
  { formatNumberInput }: Formatters,
): TariffFormValues {
  const values = {
    ...EMPTY_VALUES,
    currency: site.currency,
    fixedTariff: formatNumberInput(site.fixedTariff),
    feedInTariff: formatNumberInput(site.feedInTariff),
    priceZone: findDefaultPriceZone(site.timeZone)?.eicCode ?? '',
    assumedSelfConsumptionPct: formatNumberInput(
      site.assumedSelfConsumptionPct,
    ),
  };
  if (site.priceZone === null) return values;

  return {
    ...values,
    billing: 'market',
    priceZone: site.priceZone,
    surchargePerKwh: formatNumberInput(site.surchargePerKwh),
    vatPct: formatNumberInput(site.vatPct),
    exchangeRate: findForeignCurrency(site.priceZone, site.currency)
      ? formatNumberInput(site.exchangeRate)
      : '',
  };
}

/** A hidden field yields `value`, whatever was typed before it was hidden. */
function createHiddenSchema<Value>(value: Value) {
  return z.string().transform(() => value);
}

export function useTariffForm(site?: Site) {
  const formatters = useFormatters();
  const { createTextSchema, createNumberSchema } = useFieldSchemas();
  const createPriceSchema = usePriceSchema();

  function createSchema(values: TariffFormValues) {
    const isMarket = values.billing === 'market';
    const needsExchangeRate =
      isMarket &&
      findForeignCurrency(values.priceZone, values.currency) !== null;
    const priceSchema = createPriceSchema(values.currency);

    return z
      .object({
        billing: z.enum(['fixed', 'market']),
        currency: z.string(),
        fixedTariff: priceSchema,
        feedInTariff: priceSchema,
        priceZone: isMarket ? createTextSchema() : createHiddenSchema(null),
        surchargePerKwh: isMarket ? priceSchema : createHiddenSchema(0),
        vatPct: isMarket
          ? createNumberSchema(SITE_RANGES.vatPct, '%')
          : createHiddenSchema(0),
        exchangeRate: needsExchangeRate
          ? createNumberSchema(SITE_RANGES.exchangeRate, values.currency)
          : createHiddenSchema(1),
        token: isMarket ? z.string().trim() : createHiddenSchema(''),
        assumedSelfConsumptionPct: createNumberSchema(
          SITE_RANGES.assumedSelfConsumptionPct,
          '%',
        ),
      })
      .transform((output): TariffFormOutput => ({
        tariff: tariffSchema.parse(output),
        currency: output.currency,
        assumedSelfConsumptionPct: output.assumedSelfConsumptionPct,
        token: output.token,
      }));
  }

  return useForm<TariffFormValues, unknown, TariffFormOutput>({
    resolver: (values, context, options) =>
      createFormResolver(createSchema(values))(values, context, options),
    mode: 'onTouched',
    defaultValues: site ? toFormValues(site, formatters) : EMPTY_VALUES,
  });
}
