import { buildSite, TEST_DATE } from '@test/builders';

import { applyTariffChange, getTariffOnDate } from './tariffHistory';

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
