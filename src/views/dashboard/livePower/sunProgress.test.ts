import { calculateSunProgress } from './sunProgress';

const daySpan = { startMs: 0, endMs: 24 };

it('measures from sunrise to sunset', () => {
  const sunTimes = { sunriseMs: 6, solarNoonMs: 12, sunsetMs: 18 };

  expect(calculateSunProgress({ sunTimes, daySpan }, 9)).toBe(0.25);
});

it('measures from midnight to midnight in polar day', () => {
  const sunTimes = { sunriseMs: null, solarNoonMs: 12, sunsetMs: null };

  expect(calculateSunProgress({ sunTimes, daySpan }, 18)).toBe(0.75);
});
