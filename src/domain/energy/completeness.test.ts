import { buildEnergyTotals, buildSite } from '@test/builders';
import { buildReadings } from '@test/timeSeries';

import { assessCompleteness } from './completeness';
import { NO_ENERGY } from './energyTotals';

const MUNICH = buildSite();
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };

function assessReadings(date, start, end, location) {
  const readings = buildReadings({
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  });
  return assessCompleteness(
    { ...buildEnergyTotals(), date },
    readings,
    location,
  );
}

it.each([
  ['24', '2026-06-15'],
  ['23', '2026-03-29'],
  ['25', '2026-10-25'],
])(
  'is 1 on a %s-hour day with an inverter that is off at night',
  (_hourCount, date) => {
    expect(
      assessReadings(date, `${date}T03:00Z`, `${date}T19:30Z`, MUNICH),
    ).toEqual({ completeness: 1, missing: false });
  },
);

it('marks 4 of 16 daylight hours as missing', () => {
  expect(
    assessReadings(
      '2026-06-15',
      '2026-06-15T08:00Z',
      '2026-06-15T12:00Z',
      MUNICH,
    ),
  ).toEqual({ completeness: expect.closeTo(0.25), missing: true });
});

it('accepts exactly half of a polar day', () => {
  expect(
    assessReadings(
      '2026-06-21',
      '2026-06-21T00:00Z',
      '2026-06-21T12:00Z',
      TROMSO,
    ),
  ).toEqual({ completeness: 0.5, missing: false });
});

it('is 1 in polar night with any reading', () => {
  expect(
    assessReadings(
      '2026-12-21',
      '2026-12-21T11:00Z',
      '2026-12-21T11:05Z',
      TROMSO,
    ).completeness,
  ).toBe(1);
});

it.each([
  ['production', buildEnergyTotals(), 1],
  [
    'only consumption',
    buildEnergyTotals({ productionKwh: 0, exportKwh: 0 }),
    1,
  ],
  ['no energy', NO_ENERGY, 0],
])('assesses a total with %s and no readings', (_title, energy, expected) => {
  expect(
    assessCompleteness({ ...energy, date: '2026-06-15' }, [], MUNICH)
      .completeness,
  ).toBe(expected);
});
