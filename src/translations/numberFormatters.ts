import { memoize } from 'es-toolkit/function/memoize';

import type { Settings } from '@/domain/entities/settings';

export const MISSING_VALUE = '—';

/** A formatted value and its unit, which `Quantity` draws smaller. */
export interface QuantityParts {
  value: string;
  unit?: string;
}

const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const MISSING_PARTS: QuantityParts = { value: MISSING_VALUE };

export function joinQuantity({ value, unit }: QuantityParts): string {
  if (!unit) return value;
  return unit.startsWith('°') ? value + unit : value + NO_BREAK_SPACE + unit;
}

function isFiniteNumber(value: number | null): value is number {
  return Number.isFinite(value);
}

/** A 0.1 kWp system produces less than 0.1 kWh in an hour. */
function countKwhFractionDigits(energyKwh: number): number {
  const magnitudeKwh = Math.abs(energyKwh);
  if (magnitudeKwh > 0 && magnitudeKwh < 1) return 2;
  return magnitudeKwh < 100 ? 1 : 0;
}

/** Keeps three significant digits in MWh, down to a resolution of 0.1 kWh. */
function countMwhFractionDigits(energyKwh: number): number {
  const magnitudeKwh = Math.abs(energyKwh);
  if (magnitudeKwh === 0) return 0;
  if (magnitudeKwh < 100) return 4;
  if (magnitudeKwh < 1000) return 3;
  return magnitudeKwh < 100_000 ? 2 : 1;
}

/** Amounts shown together have no decimals once one of them reaches 1,000. */
export function countMoneyDigits(amounts: (number | null)[]): number {
  return amounts.every(amount => Math.abs(amount ?? 0) < 1000) ? 2 : 0;
}

/** Every formatter returns `MISSING_VALUE` for null, NaN and Infinity. */
export function createNumberFormatters(
  locale: string,
  units: Settings['units'],
) {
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
    const powerKw = powerW / 1000;
    const digitCount = Math.abs(powerKw) < 100 ? 2 : 0;
    return { value: formatNumber(powerKw, digitCount), unit: 'kW' };
  }

  /** Converts to `energyUnit`, for chart axes. */
  function convertEnergy(energyKwh: number): number {
    return units === 'MWh' ? energyKwh / 1000 : energyKwh;
  }

  function formatEnergyParts(energyKwh: number | null): QuantityParts {
    if (!isFiniteNumber(energyKwh)) return MISSING_PARTS;
    const digitCount =
      units === 'MWh'
        ? countMwhFractionDigits(energyKwh)
        : countKwhFractionDigits(energyKwh);
    const value = formatNumber(convertEnergy(energyKwh), digitCount);
    return { value, unit: units };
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
  ): QuantityParts {
    if (!isFiniteNumber(pricePerKwh)) return MISSING_PARTS;
    const options = { style: 'currency', currency } as const;
    return { value: formatRounded(pricePerKwh, [2, 3], options), unit: '/kWh' };
  }

  function formatPrice(pricePerKwh: number | null, currency: string): string {
    const { value, unit = '' } = formatPriceParts(pricePerKwh, currency);
    return value + unit;
  }

  /** Hermes on iOS has no `formatToParts`, so this strips a formatted zero. */
  function getCurrencySymbol(currency: string): string {
    return formatMoney(0, currency, 0).replace('0', '').trim();
  }

  return {
    energyUnit: units,
    convertEnergy,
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
    formatEnergyParts,
    formatEnergy: (energyKwh: number | null) =>
      joinQuantity(formatEnergyParts(energyKwh)),
    formatMoney,
    formatPriceParts,
    formatPrice,
    getCurrencySymbol,
  };
}
