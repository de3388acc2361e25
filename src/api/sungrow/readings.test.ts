import { READING_INTERVAL_MS } from '@/domain/entities/energy';

import { convertToReadings } from './readings';

function buildRow(index: number, values = {}, plantDate = '19700101') {
  return { timeMs: index * READING_INTERVAL_MS, plantDate, values };
}

/** Null stands for a missing row. */
function convertProduction(countersWh: (number | null)[]) {
  const rows = countersWh.flatMap((counterWh, index) =>
    counterWh === null
      ? []
      : buildRow(index, { p83033: 3000, p83022: counterWh }),
  );
  return convertToReadings(rows, true).map(reading => reading.productionWh);
}

it.each([
  [
    'assigns an increase to the interval that it starts in',
    [0, 100, 400],
    [100, 300, 0],
  ],
  ['uses the first counter value as the baseline', [5000, 5200], [200, 0]],
  ['continues after an early reset', [9000, 9100, 0, 100], [100, 0, 100, 0]],
  [
    "ignores yesterday's total in the first rows",
    [9000, 9000, 0, 100, 300],
    [0, 0, 100, 200, 0],
  ],
  [
    "ignores yesterday's total when it reappears",
    [0, 9000, 0, 100],
    [0, 0, 100, 0],
  ],
  [
    'counts energy once after a small decrease',
    [1000, 800, 900, 1100],
    [0, 0, 100, 0],
  ],
  [
    'treats zeros during an outage as a gap',
    [2000, 0, 0, 2300],
    [100, 100, 100, 0],
  ],
  [
    'interpolates rows 15 minutes apart',
    [0, null, null, 600],
    [200, 200, 200, 0],
  ],
  [
    'leaves a longer gap without readings',
    [0, null, null, null, 800],
    [200, 0],
  ],
])('%s', (_title, countersWh, expectedWh) => {
  expect(convertProduction(countersWh)).toEqual(expectedWh);
});

it("ends the day's last interval with the midnight row", () => {
  const rows = [
    buildRow(287, { p83102: 4000 }),
    buildRow(288, { p83102: 4100 }, '19700102'),
  ];

  expect(
    convertToReadings(rows, true).map(reading => reading.importWh),
  ).toEqual([100, 0]);
});

it('returns no readings for a day of zeros', () => {
  const zeros = { p83033: '0.0', p83022: '0.0', p83102: '0.0' };

  expect(
    convertToReadings([buildRow(0, zeros), buildRow(1, zeros)], true),
  ).toEqual([]);
});

it('integrates power when the production counter is absent', () => {
  expect(
    convertToReadings([buildRow(0, { p83033: 2400 })], true),
  ).toMatchObject([{ productionWh: 200 }]);
});

it.each([
  [true, { consumptionWh: 300, importWh: 200, exportWh: 100 }],
  [false, { consumptionWh: null, importWh: null, exportWh: null }],
])('with hasMeter %s returns %j', (hasMeter, expected) => {
  const rows = [
    buildRow(0, { p83118: 0, p83102: 0, p83072: 0 }),
    buildRow(1, { p83118: 300, p83102: 200, p83072: 100 }),
  ];

  expect(convertToReadings(rows, hasMeter)[0]).toMatchObject(expected);
});
