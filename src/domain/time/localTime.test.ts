import { HOUR_MS } from './durations';
import { getDaySpan, getLocalDate } from './localTime';

it('returns the date in the given time zone', () => {
  expect(
    getLocalDate(Date.parse('2026-05-17T15:00:00Z'), 'Australia/Sydney'),
  ).toBe('2026-05-18');
});

it('rejects an unknown time zone', () => {
  expect(() => getLocalDate(0, 'Europe/Atlantis')).toThrow('Europe/Atlantis');
});

it.each([
  ['2026-03-29', 'Europe/Berlin', 23],
  ['2026-10-25', 'Europe/Berlin', 25],
  ['2026-09-06', 'America/Santiago', 23],
])('gives %s in %s a span of %i hours', (date, timeZone, expectedHours) => {
  const { startMs, endMs } = getDaySpan(date, timeZone);

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});
