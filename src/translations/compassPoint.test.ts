import { getCompassPoint } from './compassPoint';

it.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [359, 'n'],
  [-90, 'w'],
])('names an azimuth of %d° "%s"', (azimuthDeg, expected) => {
  expect(getCompassPoint(azimuthDeg)).toBe(expected);
});
