import { calculateShadowBearingDeg, rateSunElevation } from './sunNorth';

it.each([
  [-10, 'tooLow'],
  [4, 'tooLow'],
  [30, 'suitable'],
  [70, 'tooHigh'],
])('rates an elevation of %d° as %s', (elevationDeg, expected) => {
  expect(rateSunElevation({ azimuthDeg: 180, elevationDeg })).toBe(expected);
});

it('points a shadow away from the sun', () => {
  expect(calculateShadowBearingDeg({ azimuthDeg: 225, elevationDeg: 30 })).toBe(
    45,
  );
});
