import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { NumberRange } from '@/domain/entities/primitives';
import type { NumberInputResult } from '@/domain/input/parseNumberInput';
import { parseNumberInput } from '@/domain/input/parseNumberInput';
import type { Formatters } from '@/translations/formatters';
import { joinQuantity } from '@/translations/numberFormatters';

interface NumberRules {
  range: NumberRange;
  /** Each may be typed with the number. Error messages name the first. */
  units: string[];
  allowsGrouping: boolean;
}

/** Returns builders of zod schemas that validate typed text. */
export function createFieldSchemas(t: TFunction, formatters: Formatters) {
  const { formatDecimal, getCurrencySymbol } = formatters;
  const [group = ',', decimal = '.'] =
    formatDecimal(10_000.5).match(/\D/g) ?? [];
  const separators = { group, decimal };

  function describeError(
    result: NumberInputResult,
    { range, units, allowsGrouping }: NumberRules,
  ): string {
    if (result.status === 'unexpected_grouping')
      return t('common.field.noGrouping');
    if (result.status === 'ambiguous') {
      return t('common.field.ambiguousNumber', {
        whole: formatters.formatNumberInput(result.groupedValue),
        decimal: formatDecimal(result.decimalValue, allowsGrouping ? 2 : 3),
      });
    }
    if (result.status === 'invalid') {
      return t('common.field.numberOnly', {
        min: formatDecimal(range.min),
        max: formatDecimal(range.max),
      });
    }
    const message = t('common.field.range', {
      min: formatDecimal(range.min),
      max: joinQuantity({ value: formatDecimal(range.max), unit: units[0] }),
    });
    // A unit such as "kr." already ends the sentence.
    return message.replace('..', '.');
  }

  function createSchema(rules: NumberRules) {
    const { range, units, allowsGrouping } = rules;
    const options = { separators, units, allowsGrouping, maxValue: range.max };

    return z.string().transform((text, context) => {
      const result = parseNumberInput(text, options);
      if (
        result.status === 'valid' &&
        result.value >= range.min &&
        result.value <= range.max
      ) {
        return result.value;
      }
      context.addIssue({
        code: 'custom',
        message: describeError(result, rules),
      });
      return z.NEVER;
    });
  }

  return {
    /** Required text, trimmed. */
    createTextSchema: () =>
      z.string().trim().min(1, t('common.field.required')),

    /** The inverse is `formatNumberInput`. */
    createNumberSchema: (range: NumberRange, unit?: string) =>
      createSchema({ range, units: unit ? [unit] : [], allowsGrouping: false }),

    /** A price per kWh. The inverse is `formatNumberInput`. */
    createPriceSchema: (range: NumberRange, currency: string) =>
      createSchema({
        range,
        units: [`${getCurrencySymbol(currency)}/kWh`, currency],
        allowsGrouping: false,
      }),

    /** Accepts digit grouping. The inverse is `formatCostInput`. */
    createCostSchema: (range: NumberRange, currency: string) =>
      createSchema({
        range,
        units: [getCurrencySymbol(currency), currency],
        allowsGrouping: true,
      }),
  };
}

export type FieldSchemas = ReturnType<typeof createFieldSchemas>;
