import { DateTime, IANAZone } from 'luxon';

import { getDaySpan } from '@/domain/time/localTime';
import { buildReading } from '@test/builders';
import { buildReadings } from '@test/timeSeries';

import { formatTimestamps } from './formatTimestamps';

afterEach(() => jest.restoreAllMocks());

it('distinguishes the hour that repeats at the end of DST by its offset', () => {
  const readings = [
    buildReading({ ts: '2025-10-26T00:30:00.000Z' }),
    buildReading({ ts: '2025-10-26T01:30:00.000Z' }),
  ];

  expect(formatTimestamps(readings, 'Europe/Berlin')).toEqual([
    '2025-10-26T02:30:00+02:00',
    '2025-10-26T02:30:00+01:00',
  ]);
});

it.each([
  ['Europe/Berlin', '2026-03-29'],
  ['Europe/London', '2025-10-26'],
  ['America/St_Johns', '2026-03-08'],
  ['America/Santiago', '2026-04-04'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['Asia/Kathmandu', '2026-06-14'],
])('equals a lookup per reading in %s on %s', (zone, date) => {
  const readings = buildReadings(getDaySpan(date, zone));

  expect(formatTimestamps(readings, zone)).toEqual(
    readings.map(({ ts }) =>
      DateTime.fromISO(ts, { zone }).toISO({ suppressMilliseconds: true }),
    ),
  );
});

it('looks up two offsets for a day without a DST change', () => {
  const readings = buildReadings(getDaySpan('2026-06-14', 'Europe/Berlin'));
  const getOffset = jest.spyOn(IANAZone.prototype, 'offset');

  formatTimestamps(readings, 'Europe/Berlin');

  expect(getOffset).toHaveBeenCalledTimes(2);
});
