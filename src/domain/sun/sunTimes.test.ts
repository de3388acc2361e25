import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { calculateDaylightMs, getSunTimes } from './sunTimes';

const BERLIN = { lat: 52.52, lon: 13.41, timeZone: 'Europe/Berlin' };
const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
const REYKJAVIK = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };
const TOLERANCE_MS = 2 * MINUTE_MS;

function getErrorMs(actualMs, expectedTime) {
  return Math.abs(actualMs - Date.parse(expectedTime));
}

function calculateDaylightHours(start, end, coordinates) {
  const span = { startMs: Date.parse(start), endMs: Date.parse(end) };
  return calculateDaylightMs(span, coordinates) / HOUR_MS;
}

describe('getSunTimes', () => {
  it.each([
    ['sunriseMs', '2026-06-21T04:43+02:00'],
    ['solarNoonMs', '2026-06-21T13:08+02:00'],
    ['sunsetMs', '2026-06-21T21:33+02:00'],
  ])('returns %s at %s in Berlin', (eventName, expectedTime) => {
    const times = getSunTimes('2026-06-21', BERLIN);

    expect(getErrorMs(times[eventName], expectedTime)).toBeLessThan(
      TOLERANCE_MS,
    );
  });

  it.each([
    ['Asia/Shanghai', 39.47, 75.99, '2026-06-21T14:58+08:00'],
    ['Pacific/Kiritimati', 1.87, -157.43, '2026-06-21T12:31+14:00'],
    ['Pacific/Fiji', -16.8, 179.99, '2026-06-21T12:02+12:00'],
    ['America/Adak', 51.88, -176.66, '2026-06-21T14:49-09:00'],
  ])(
    'returns the solar noon of the local date in %s',
    (timeZone, lat, lon, expectedTime) => {
      const { solarNoonMs } = getSunTimes('2026-06-21', { lat, lon, timeZone });

      expect(getErrorMs(solarNoonMs, expectedTime)).toBeLessThan(TOLERANCE_MS);
    },
  );

  it('returns a sunset after local midnight', () => {
    const { sunsetMs } = getSunTimes('2026-06-21', REYKJAVIK);

    expect(getErrorMs(sunsetMs, '2026-06-22T00:04Z')).toBeLessThan(
      TOLERANCE_MS,
    );
  });

  it.each([
    ['day', '2026-06-21'],
    ['night', '2026-12-21'],
  ])('returns only solar noon in polar %s', (_season, date) => {
    expect(getSunTimes(date, TROMSO)).toEqual({
      sunriseMs: null,
      solarNoonMs: expect.any(Number),
      sunsetMs: null,
    });
  });
});

describe('calculateDaylightMs', () => {
  it.each([
    ['within daylight', '2026-06-21T10:00Z', '2026-06-21T12:00Z', 2],
    ['within a night', '2026-06-21T21:00Z', '2026-06-22T01:00Z', 0],
    ['across a night', '2026-06-21T18:33Z', '2026-06-22T03:43Z', 2],
    ['of three days', '2026-06-20T00:00Z', '2026-06-23T00:00Z', 50.5],
    ['that is reversed', '2026-06-21T12:00Z', '2026-06-21T10:00Z', 0],
  ])('measures a span %s', (_description, start, end, expectedHours) => {
    expect(calculateDaylightHours(start, end, BERLIN)).toBeCloseTo(
      expectedHours,
      1,
    );
  });

  it('returns the whole span in polar day', () => {
    expect(
      calculateDaylightHours('2026-06-20T00:00Z', '2026-06-23T00:00Z', TROMSO),
    ).toBe(72);
  });

  it('returns 0 in polar night', () => {
    expect(
      calculateDaylightHours('2026-12-20T00:00Z', '2026-12-23T00:00Z', TROMSO),
    ).toBe(0);
  });

  it.each([-180, 180])('counts each day once at longitude %d', lon => {
    expect(
      calculateDaylightHours('2026-03-20T00:00Z', '2026-03-22T00:00Z', {
        lat: 0,
        lon,
      }),
    ).toBeCloseTo(24.2, 1);
  });
});
