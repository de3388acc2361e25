import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

interface NumberInputOptions {
  /** The separators of the user's locale. */
  separators: { decimal: string; group: string };
  /** True for costs, which are large and have at most two decimals. */
  allowsGrouping: boolean;
  /** Rules out reading a separator as grouping where the result exceeds it. */
  maxValue: number;
  /** Any other unit is invalid, so "32 ct" is never read as 32 euros. */
  units: string[];
}

export type NumberInputResult =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number }
  | { status: 'empty' | 'invalid' | 'unexpected_grouping' };

const CURRENCY_SIGNS = ['€', '$', '£', '¥', '₹', '₺', '₴'];
const UNIT_ALIASES: Record<string, string[]> = { kWp: ['kW'], '°': ['º'] };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Inner groups have two digits in Indian notation: 1,50,000. */
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function removeUnits(text: string, units: string[]): string {
  const unitPattern = units
    .flatMap(unit => [...unit.split('/'), ...(UNIT_ALIASES[unit] ?? [])])
    .concat(CURRENCY_SIGNS)
    .map(escapeRegExp)
    .join('|');
  return text
    .replace(new RegExp(`^([+-]?) ?(?:${unitPattern}) ?`, 'i'), '$1')
    .replace(new RegExp(`(?:[ /]*(?:${unitPattern})){1,2}$`, 'i'), '');
}

function parseDecimal(digits: string): number | null {
  if (!DECIMAL_PATTERN.test(digits)) return null;
  return Number(digits.replace(',', '.'));
}

function parseGrouped(digits: string): number | null {
  const [, integer, , fraction = ''] = GROUPED_PATTERN.exec(digits) ?? [];
  if (integer === undefined) return null;
  return Number(`${integer.replace(/\D/g, '')}.${fraction}`);
}

function createResult(
  sign: number,
  magnitude: number | null,
): NumberInputResult {
  if (magnitude === null || !Number.isFinite(magnitude))
    return { status: 'invalid' };
  return { status: 'valid', value: magnitude === 0 ? 0 : sign * magnitude };
}

/** Accepts both a point and a comma as the decimal separator in every locale. */
export function parseNumberInput(
  text: string,
  { separators, allowsGrouping, maxValue, units }: NumberInputOptions,
): NumberInputResult {
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { status: 'empty' };

  const signedDigits = removeUnits(normalizedText, units);
  const sign = signedDigits.startsWith('-') ? -1 : 1;
  // A trailing ",-" or ".-" marks a whole amount in much of Europe.
  const digits = signedDigits.replace(/^[+-] ?|[.,]-$/g, '');
  const decimal = parseDecimal(digits);
  const grouped = parseGrouped(digits);

  if (grouped === null) return createResult(sign, decimal);
  if (decimal === null) {
    return allowsGrouping
      ? createResult(sign, grouped)
      : { status: 'unexpected_grouping' };
  }

  // Both values exist for one separator before three digits, as in "15.000".
  // The field's usual notation applies unless the locale suggests the other.
  const isAmbiguous = allowsGrouping
    ? digits.includes(separators.decimal)
    : digits.includes(separators.group) && grouped <= maxValue;
  if (isAmbiguous) {
    return {
      status: 'ambiguous',
      groupedValue: sign * grouped,
      decimalValue: sign * decimal,
    };
  }
  return createResult(sign, allowsGrouping ? grouped : decimal);
}
