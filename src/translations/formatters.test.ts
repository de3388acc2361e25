import { createFormatters } from './formatters';
import { countPriceDigits } from './numberFormatters';

function buildFormatters(options = {}) {
  return createFormatters({
    locale: 'en-GB',
    uses24HourClock: null,
    units: 'kWh',
    ...options,
  });
}

const english = buildFormatters();
const german = buildFormatters({ locale: 'de' });

describe('numbers', () => {
  it('uses the separators of the locale', () => {
    expect(german.formatNumber(1234.5, 1)).toBe('1.234,5');
  });

  it.each([null, NaN, Infinity])(
    'shows a dash without a unit for %s',
    value => {
      expect(english.formatEnergy(value)).toBe('—');
      expect(english.formatPower(value)).toBe('—');
      expect(english.formatPercent(value)).toBe('—');
      expect(english.formatDegrees(value)).toBe('—');
      expect(english.formatPrice(value, 'EUR')).toBe('—');
    },
  );

  it('drops the sign of a value that rounds to zero', () => {
    expect(english.formatNumber(-0.04, 1)).toBe('0.0');
    expect(english.formatMoney(-0.001, 'EUR')).toBe('€0.00');
  });

  it.each([
    [0.45, '0.45'],
    [15_000, '15k'],
    [-7500, '−7.5k'],
    [1_250_000, '1.25M'],
  ])('labels the axis value %d as %s', (value, expected) => {
    expect(english.formatAxisNumber(value)).toBe(expected);
  });

  it('places the percent sign as the locale does', () => {
    expect(buildFormatters({ locale: 'tr' }).formatPercent(41)).toBe('%41');
  });

  it('converts power from W to kW', () => {
    expect(english.formatPowerParts(6420)).toEqual({
      value: '6.42',
      unit: 'kW',
    });
  });

  it.each([
    [0.043, 'kWh', '0.04'],
    [31.44, 'kWh', '31.4'],
    [1065.2, 'kWh', '1,065'],
    [0.4, 'MWh', '0.0004'],
    [441, 'MWh', '0.441'],
    [9870, 'MWh', '9.87'],
  ])('shows %d kWh in %s as %s', (energyKwh, units, value) => {
    expect(buildFormatters({ units }).formatEnergyParts(energyKwh)).toEqual({
      value,
      unit: units,
    });
  });

  it.each([
    [3.912, '€3.91'],
    [5840.4, '€5,840'],
    [-12, '−€12.00'],
  ])('shows the amount %d as %s', (amount, expected) => {
    expect(english.formatMoney(amount, 'EUR')).toBe(expected);
  });

  it('keeps tenths of a cent in a price', () => {
    expect(english.formatPrice(0.082, 'EUR')).toBe('€0.082/kWh');
  });

  it.each([
    [[0.3, 0.08], 2],
    [[0.2401, null], 2],
    [[0.24, 0.238], 3],
  ])('gives the prices %j %d decimals', (prices, expected) => {
    expect(countPriceDigits(prices)).toBe(expected);
  });

  it('returns a currency symbol without spacing', () => {
    expect(german.getCurrencySymbol('EUR')).toBe('€');
  });
});

describe('dates', () => {
  it('names a month whose short form would be a number', () => {
    const lithuanian = buildFormatters({ locale: 'lt' });

    expect(lithuanian.formatMonthName('2026-09', 'short')).toBe('rugsėjis');
  });

  it('shows a time in the given zone', () => {
    expect(english.formatTime('2026-05-17T22:05:00Z', 'Europe/Berlin')).toBe(
      '00:05',
    );
  });

  it('starts a date range with the year in a year-first locale', () => {
    const range = { from: '2026-03-30', to: '2026-04-05' };

    expect(buildFormatters({ locale: 'hu' }).formatDateRange(range)).toBe(
      '2026. márc. 30. – ápr. 5.',
    );
  });

  it("prefers the device's clock setting to the locale's", () => {
    expect(
      buildFormatters({ uses24HourClock: false }).formatClockTime('20:00'),
    ).toMatch(/^8:00\spm$/);
  });

  it.each([
    [true, /^18$/],
    [false, /^6\spm$/],
  ])(
    'omits the minutes of an hour when uses24HourClock is %s',
    (uses24HourClock, expected) => {
      expect(buildFormatters({ uses24HourClock }).formatHour('18')).toMatch(
        expected,
      );
    },
  );

  it("uses the locale's clock when the device reports none", () => {
    expect(buildFormatters({ locale: 'en-US' }).is24HourClock).toBe(false);
  });

  it('shows the date of an instant in the given zone', () => {
    expect(
      german.formatDateTime('2026-05-17T22:05:00Z', 'Australia/Sydney'),
    ).toBe('18. Mai 2026, 08:05');
  });

  it('formats a calendar date', () => {
    expect(english.formatDate('2026-04-01')).toBe('1 April 2026');
  });

  it('formats a month', () => {
    expect(german.formatMonthYear('2026-03')).toBe('März 2026');
  });

  it.each([
    ['2026-03-30', '2026-04-05', '30 Mar – 5 Apr 2026'],
    ['2025-12-29', '2026-01-04', '29 Dec 2025 – 4 Jan 2026'],
    ['2026-04-05', '2026-04-05', '5 Apr 2026'],
  ])('shows the range %s to %s as %s', (from, to, expected) => {
    expect(english.formatDateRange({ from, to })).toBe(expected);
  });
});
