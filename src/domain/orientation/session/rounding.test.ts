import { roundReading } from './rounding';

it.each([
  [359.6, 0],
  [359.4, 359],
  [null, null],
])('rounds azimuth %p to %p', (azimuthDeg, expectedDeg) => {
  expect(roundReading({ tiltDeg: 28.6, azimuthDeg })).toEqual({
    tiltDeg: 29,
    azimuthDeg: expectedDeg,
  });
});
