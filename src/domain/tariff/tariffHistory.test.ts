import { buildSite, TEST_DATE } from '@test/builders';

import {
  applyTariffChange,
  getLastDateBounds,
  getTariffOnDate,
  listTariffPeriods,
} from './tariffHistory';

const DATES = ['2024-12-31', '2025-01-01', '2025-12-31', '2026-01-01'];

function changePrice(history, fixedTariff, fromDate) {
  return applyTariffChange(
    history,
    { ...getTariffOnDate(history, TEST_DATE), fixedTariff },
    fromDate,
  );
}

it.each([
  [
    'keeps both earlier tariffs after a later change',
    '2026-01-01',
    [0.3, 0.4, 0.4, 0.5],
  ],
  ['replaces a change of the same date', '2025-01-01', [0.3, 0.5, 0.5, 0.5]],
  ['overrides a later change', '2024-12-31', [0.5, 0.5, 0.5, 0.5]],
  ['replaces all history without a date', null, [0.5, 0.5, 0.5, 0.5]],
])('%s', (_title, fromDate, expected) => {
  const history = changePrice(buildSite(), 0.4, '2025-01-01');

  const changed = changePrice(history, 0.5, fromDate);

  expect(DATES.map(date => getTariffOnDate(changed, date).fixedTariff)).toEqual(
    expected,
  );
});

it.each([
  [0, { from: '2020-03-01', to: '2025-12-30' }],
  [1, { from: '2025-01-01', to: '2026-06-14' }],
])('limits the last date of earlier tariff %d to %j', (index, expected) => {
  const history = changePrice(
    changePrice(buildSite(), 0.4, '2025-01-01'),
    0.5,
    '2026-01-01',
  );

  expect(
    getLastDateBounds(history, index, { from: '2020-03-01', to: '2026-06-15' }),
  ).toEqual(expected);
});

describe('listTariffPeriods', () => {
  const history = changePrice(buildSite(), 0.4, '2025-01-01');

  it('splits a range at a tariff change', () => {
    expect(
      listTariffPeriods(history, { from: '2024-12-31', to: '2025-01-31' }),
    ).toMatchObject([
      {
        dateRange: { from: '2024-12-31', to: '2024-12-31' },
        tariff: { fixedTariff: 0.3 },
      },
      {
        dateRange: { from: '2025-01-01', to: '2025-01-31' },
        tariff: { fixedTariff: 0.4 },
      },
    ]);
  });

  it('returns one period for a range that ends on the last day of a tariff', () => {
    expect(
      listTariffPeriods(history, { from: '2024-12-01', to: '2024-12-31' }),
    ).toMatchObject([{ tariff: { fixedTariff: 0.3 } }]);
  });
});
