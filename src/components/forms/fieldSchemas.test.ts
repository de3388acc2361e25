import * as fc from 'fast-check';

import { LANGUAGES } from '@/domain/entities/settings';
import { createFormatters } from '@/translations/formatters';
import { i18n } from '@/translations/i18n';

import { createFieldSchemas } from './fieldSchemas';

const CAPACITY_RANGE = { min: 0.1, max: 1000 };
const WIDE_RANGE = { min: -1e9, max: 1e9 };

function buildSchemas(locale = 'en-GB') {
  const formatters = createFormatters({
    locale,
    uses24HourClock: true,
    units: 'kWh',
  });
  return { ...formatters, ...createFieldSchemas(i18n.t, formatters) };
}

it.each(['9800', '0', ''])('names the range and unit for "%s"', text => {
  const schema = buildSchemas().createNumberSchema(CAPACITY_RANGE, 'kWp');

  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(
    'Enter 0.1 to 1,000\u00A0kWp.',
  );
});

it.each(['1,85 kr', '4.5k', 'ten'])(
  'asks for a plain number instead of "%s"',
  text => {
    const schema = buildSchemas().createNumberSchema(CAPACITY_RANGE, 'kWp');

    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(
      'Enter only a number, from 0.1 to 1,000.',
    );
  },
);

it.each([
  ['0.1', 0.1],
  ['1000', 1000],
])('accepts the range limit %s', (text, expected) => {
  expect(buildSchemas().createNumberSchema(CAPACITY_RANGE).parse(text)).toBe(
    expected,
  );
});

it('offers both readings of an ambiguous cost', () => {
  const schema = buildSchemas().createCostSchema(WIDE_RANGE, 'EUR');

  expect(schema.safeParse('15.500').error?.issues[0]?.message).toBe(
    'Type 15500 or 15.5, whichever you mean.',
  );
});

it('accepts a price with its local currency symbol', () => {
  expect(
    buildSchemas('pl')
      .createPriceSchema(WIDE_RANGE, 'PLN')
      .parse('1,15 zł/kWh'),
  ).toBe(1.15);
});

it('rejects required text that has only spaces', () => {
  const schema = buildSchemas().createTextSchema();

  expect(schema.safeParse('  ').error?.issues[0]?.message).toBe(
    'Fill in this field.',
  );
});

describe.each([...LANGUAGES, 'de-CH', 'en-IN'])('in %s', locale => {
  const schemas = buildSchemas(locale);

  it('parses a formatted number to the same value', () => {
    const schema = schemas.createNumberSchema(WIDE_RANGE);
    const values = fc
      .integer({ min: -2e6, max: 2e6 })
      .map(thousandths => thousandths / 1000);

    fc.assert(
      fc.property(values, value => {
        expect(schema.parse(schemas.formatNumberInput(value))).toBe(value);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('parses a formatted cost to the same value', () => {
    const schema = schemas.createCostSchema(WIDE_RANGE, 'EUR');
    const costs = [0, 99.5, 2900, 15_000, 15_000.25, 1_250_000];

    expect(
      costs.map(cost => schema.parse(schemas.formatCostInput(cost))),
    ).toEqual(costs);
  });
});
