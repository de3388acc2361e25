import { getSunPosition, isDaylight } from './sunPosition';
import { getSunTimes } from './sunTimes';

const BERLIN = { lat: 52.52, lon: 13.41, timeZone: 'Europe/Berlin' };
const TROMSO = { lat: 69.65, lon: 18.96 };

describe('getSunPosition', () => {
  it('returns due south at 61° for midsummer noon in Berlin', () => {
    expect(getSunPosition(Date.parse('2026-06-21T11:08Z'), BERLIN)).toEqual({
      azimuthDeg: expect.closeTo(180, 0),
      elevationDeg: expect.closeTo(60.9, 1),
    });
  });

  it('measures the azimuth clockwise from north', () => {
    const equinoxMorningMs = Date.parse('2026-03-20T07:00Z');

    expect(
      getSunPosition(equinoxMorningMs, { lat: 0, lon: 0 }).azimuthDeg,
    ).toBeCloseTo(90, 0);
  });
});

describe('isDaylight', () => {
  it('changes within 5 seconds of sunrise', () => {
    const { sunriseMs } = getSunTimes('2026-06-21', BERLIN);

    expect(isDaylight(sunriseMs - 5000, BERLIN)).toBe(false);
    expect(isDaylight(sunriseMs + 5000, BERLIN)).toBe(true);
  });

  it('is true at midnight in polar day', () => {
    expect(isDaylight(Date.parse('2026-06-21T22:46Z'), TROMSO)).toBe(true);
  });

  it('is false at noon in polar night', () => {
    expect(isDaylight(Date.parse('2026-12-21T10:42Z'), TROMSO)).toBe(false);
  });
});
