import * as fc from 'fast-check';

import { parseNumberInput } from './parseNumberInput';

const ENGLISH = { decimal: '.', group: ',' };
const GERMAN = { decimal: ',', group: '.' };

function parseQuantity(text: string, separators = ENGLISH) {
  return parseNumberInput(text, {
    separators,
    allowsGrouping: false,
    maxValue: 1000,
    units: ['kWp', '°', '€/kWh'],
  });
}

function parseCost(text: string, separators = ENGLISH) {
  return parseNumberInput(text, {
    separators,
    allowsGrouping: true,
    maxValue: 1e9,
    units: ['kr.', 'EUR'],
  });
}

describe.each([
  ['English', ENGLISH],
  ['German', GERMAN],
])('in %s', (_language, separators) => {
  it.each([
    ['9,8', 9.8],
    ['9.8', 9.8],
    [' 9.8\u00A0', 9.8],
    [',5', 0.5],
    ['9.', 9],
    ['0,125', 0.125],
    ['48.137', 48.137],
    ['48,137', 48.137],
    ['\u221233.9', -33.9],
    ['+2', 2],
    ['-0', 0],
    ['9,8 kwp', 9.8],
    ['9.8kW', 9.8],
    ['35°', 35],
    ['€0.32', 0.32],
    ['0,32 € / kWh', 0.32],
  ])('reads the quantity "%s" as %d', (text, value) => {
    expect(parseQuantity(text, separators)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['15,000.50', 15_000.5],
    ['15.000,50', 15_000.5],
    ['15 000', 15_000],
    ['15\u202F000,5', 15_000.5],
    ["15'000", 15_000],
    ['15’000.–', 15_000],
    ['1.500.000', 1_500_000],
    ['1,50,000', 150_000],
    ['99,95', 99.95],
    ['EUR 15000', 15_000],
    ['15000 kr.', 15_000],
    ['-€5', -5],
  ])('reads the cost "%s" as %d', (text, value) => {
    expect(parseCost(text, separators)).toEqual({ status: 'valid', value });
  });

  it.each([
    'abc',
    '-',
    '€',
    '1e3',
    '0x10',
    '15k',
    '32 ct',
    '1.2.3',
    '15 00',
    '1.000.5',
    '--5',
  ])('rejects "%s"', text => {
    expect(parseCost(text, separators)).toEqual({ status: 'invalid' });
  });
});

it('reads the German cost "15.000" as fifteen thousand', () => {
  expect(parseCost('15.000', GERMAN)).toEqual({
    status: 'valid',
    value: 15_000,
  });
});

it('reports the English cost "15.000" as ambiguous', () => {
  expect(parseCost('15.000')).toEqual({
    status: 'ambiguous',
    groupedValue: 15_000,
    decimalValue: 15,
  });
});

it('reports a quantity as ambiguous when its grouped reading is in range', () => {
  expect(parseQuantity('1,000')).toEqual({
    status: 'ambiguous',
    groupedValue: 1000,
    decimalValue: 1,
  });
});

it('rejects digit grouping in a quantity', () => {
  expect(parseQuantity('1 000')).toEqual({ status: 'unexpected_grouping' });
});

it('reports blank text as empty', () => {
  expect(parseQuantity('  ')).toEqual({ status: 'empty' });
});

it('rejects a number that overflows', () => {
  expect(parseCost('9'.repeat(400))).toEqual({ status: 'invalid' });
});

it('returns a finite number or an error status for any string', () => {
  const numericText = fc.string({
    unit: fc.constantFrom(...Array.from("0123456789.,' -€e")),
  });

  fc.assert(
    fc.property(
      fc.oneof(numericText, fc.string({ unit: 'binary' })),
      fc.constantFrom(parseCost, parseQuantity),
      (text, parseText) => {
        const result = parseText(text);

        expect(result.status !== 'valid' || Number.isFinite(result.value)).toBe(
          true,
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
