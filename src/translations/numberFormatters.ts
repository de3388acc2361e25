import { memoize } from 'es-toolkit/function/memoize';
import { round } from 'es-toolkit/math/round';

export const MISSING_VALUE = '—';

/** A formatted value and its unit, which `Quantity` draws smaller. */
export interface QuantityParts {
  value: string;
  unit?: string;
}

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
export const MISSING_PARTS: QuantityParts = { value: MISSING_VALUE };

export function joinQuantity({ value, unit }: QuantityParts): string {
  if (!unit) return value;
  return unit.startsWith('°') ? value + unit : value + NO_BREAK_SPACE + unit;
}

export function isFiniteNumber(value: number | null): value is number {
  return Number.isFinite(value);
}

/** Amounts shown together have no decimals once one of them reaches 1,000. */
export function countMoneyDigits(amounts: (number | null)[]): number {
  return amounts.every(amount => Math.abs(amount ?? 0) < 1000) ? 2 : 0;
}

/** Prices shown together have three decimals once one of them needs the third. */
export function countPriceDigits(prices: (number | null)[]): number {
  const hasThirdDecimal = prices.some(
    price => price !== null && round(price, 3) !== round(price, 2),
  );
  return hasThirdDecimal ? 3 : 2;
}

function countKwFractionDigits(powerW: number): number {
  return Math.abs(powerW) < 100_000 ? 2 : 0;
}

/** Every formatter returns `MISSING_VALUE` for null, NaN and Infinity. */
export function createNumberFormatters(locale: string) {
  // Constructing an Intl object is slow on Hermes.
  const getNumberFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(locale, options),
    { getCacheKey: options => JSON.stringify(options) },
  );

  function formatRounded(
    value: number | null,
    [minimumFractionDigits, maximumFractionDigits]: [number, number],
    options: Intl.NumberFormatOptions = {},
  ): string {
    if (!isFiniteNumber(value)) return MISSING_VALUE;
    const numberFormat = getNumberFormat({
      ...options,
      minimumFractionDigits,
      maximumFractionDigits,
    });
    const text = numberFormat.format(value);
    // Intl keeps the sign of a negative value that rounds to zero.
    return /[1-9]/.test(text)
      ? text.replace('-', MINUS_SIGN)
      : numberFormat.format(0);
  }

  /** Shows exactly `digitCount` decimals. */
  function formatNumber(value: number | null, digitCount = 0): string {
    return formatRounded(value, [digitCount, digitCount]);
  }

  /** Shows up to `maxDigitCount` decimals, without trailing zeros. */
  function formatDecimal(value: number | null, maxDigitCount = 3): string {
    return formatRounded(value, [0, maxDigitCount]);
  }

  /** Returns editable text for a number field, which accepts no grouping. */
  function formatNumberInput(value: number): string {
    return formatRounded(value, [0, 10], { useGrouping: false });
  }

  /** Returns editable text for a cost field. */
  function formatCostInput(amount: number): string {
    return formatNumber(amount, Number.isInteger(amount) ? 0 : 2);
  }

  /** Uses SI prefixes, because Hermes on iOS has no compact notation. */
  function formatAxisNumber(value: number): string {
    if (!Number.isFinite(value)) return MISSING_VALUE;
    const magnitude = Math.abs(value);
    if (magnitude >= 1e9) return `${formatDecimal(value / 1e9, 2)}G`;
    if (magnitude >= 1e6) return `${formatDecimal(value / 1e6, 2)}M`;
    if (magnitude >= 1e3) return `${formatDecimal(value / 1e3, 2)}k`;
    return formatDecimal(value, 5);
  }

  function formatPercent(valuePct: number | null, digitCount = 0): string {
    const ratio = valuePct === null ? null : valuePct / 100;
    return formatRounded(ratio, [digitCount, digitCount], { style: 'percent' });
  }

  function formatPercentParts(valuePct: number | null): QuantityParts {
    if (!isFiniteNumber(valuePct)) return MISSING_PARTS;
    return { value: formatNumber(valuePct), unit: '%' };
  }

  function formatDegrees(angleDeg: number | null, digitCount = 0): string {
    if (!isFiniteNumber(angleDeg)) return MISSING_VALUE;
    return `${formatNumber(angleDeg, digitCount)}°`;
  }

  function formatPowerParts(powerW: number | null): QuantityParts {
    if (!isFiniteNumber(powerW)) return MISSING_PARTS;
    const value = formatNumber(powerW / 1000, countKwFractionDigits(powerW));
    return { value, unit: 'kW' };
  }

  function formatMoney(
    amount: number | null,
    currency: string,
    digitCount = countMoneyDigits([amount]),
  ): string {
    return formatRounded(amount, [digitCount, digitCount], {
      style: 'currency',
      currency,
    });
  }

  function formatPriceParts(
    pricePerKwh: number | null,
    currency: string,
    digitCount = countPriceDigits([pricePerKwh]),
  ): QuantityParts {
    if (!isFiniteNumber(pricePerKwh)) return MISSING_PARTS;
    const value = formatMoney(pricePerKwh, currency, digitCount);
    return { value, unit: '/kWh' };
  }

  function formatPrice(
    pricePerKwh: number | null,
    currency: string,
    digitCount?: number,
  ): string {
    const { value, unit = '' } = formatPriceParts(
      pricePerKwh,
      currency,
      digitCount,
    );
    return value + unit;
  }

  /** Hermes on iOS has no `formatToParts`, so this strips a formatted zero. */
  function getCurrencySymbol(currency: string): string {
    return formatMoney(0, currency, 0).replace('0', '').trim();
  }

  return {
    formatNumber,
    formatDecimal,
    formatNumberInput,
    formatCostInput,
    formatAxisNumber,
    formatPercent,
    formatPercentParts,
    formatDegrees,
    formatPowerParts,
    formatPower: (powerW: number | null) =>
      joinQuantity(formatPowerParts(powerW)),
    formatMoney,
    formatPriceParts,
    formatPrice,
    getCurrencySymbol,
  };
}
