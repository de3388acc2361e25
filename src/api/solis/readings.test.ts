import type { SolisFields } from '@test/servers/solisResponses';
import { buildSolisDayPoint } from '@test/servers/solisResponses';

import type { StationDayOptions } from './readings';
import { readDayReadings } from './readings';

function readPoints(
  points: SolisFields[],
  options?: Partial<StationDayOptions>,
) {
  return readDayReadings(points.map(buildSolisDayPoint), {
    date: '2026-06-14',
    timeZone: 'Europe/Berlin',
    hasMeter: true,
    ...options,
  });
}

function readUtcTimes(date: string, localTimes: string[]) {
  const points = localTimes.map(time => ({ timeStr: `${time}:00` }));
  return readPoints(points, { date }).map(({ ts }) => ts.slice(11, 16));
}

it('converts power to the energy of 5 minutes', () => {
  expect(readPoints([{}])).toEqual([
    {
      ts: '2026-06-14T10:00:00.000Z',
      powerW: 3600,
      productionWh: 300,
      consumptionWh: 100,
      importWh: 0,
      exportWh: 200,
      source: 'backfill',
    },
  ]);
});

it('accepts a fixed offset as the time zone', () => {
  expect(readPoints([{}], { timeZone: 'UTC+3' })).toMatchObject([
    { ts: '2026-06-14T09:00:00.000Z' },
  ]);
});

it('reads a negative psum as import', () => {
  expect(readPoints([{ psum: -600 }])).toMatchObject([
    { importWh: 50, exportWh: 0 },
  ]);
});

it('returns null grid values without a meter', () => {
  expect(readPoints([{}], { hasMeter: false })).toMatchObject([
    { consumptionWh: null, importWh: null, exportWh: null },
  ]);
});

it('averages the points of one interval', () => {
  const readings = readPoints([
    { timeStr: '12:01:10', power: 1000 },
    { timeStr: '12:04:59', power: 2000 },
  ]);

  expect(readings).toMatchObject([
    { ts: '2026-06-14T10:00:00.000Z', powerW: 1500 },
  ]);
});

it('sorts the readings', () => {
  expect(readUtcTimes('2026-06-14', ['12:05', '12:00'])).toEqual([
    '10:00',
    '10:05',
  ]);
});

it('resolves a time west of UTC', () => {
  const readings = readPoints([{ timeStr: '19:30:00' }], {
    timeZone: 'America/Denver',
  });

  expect(readings).toMatchObject([{ ts: '2026-06-15T01:30:00.000Z' }]);
});

it.each([
  ['chronological', ['02:00', '02:55', '02:00', '02:55', '03:00']],
  ['wall-clock', ['02:00', '02:00', '02:55', '02:55', '03:00']],
])('separates the repeated DST hour in %s order', (_order, localTimes) => {
  expect(readUtcTimes('2026-10-25', localTimes)).toEqual([
    '00:00',
    '00:55',
    '01:00',
    '01:55',
    '02:00',
  ]);
});

it('drops a time that the start of DST skips', () => {
  expect(readUtcTimes('2026-03-29', ['01:55', '02:30', '03:00'])).toEqual([
    '00:55',
    '01:00',
  ]);
});
