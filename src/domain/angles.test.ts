import {
  createBearingUnwrapper,
  wrapBearingDeg,
  wrapDifferenceDeg,
} from './angles';

it.each([
  [-10, 350],
  [360, 0],
  [-1e-15, 0],
])('wraps the bearing %d to %d', (angleDeg, expectedDeg) => {
  expect(wrapBearingDeg(angleDeg)).toBe(expectedDeg);
});

it('wraps a difference to the shorter direction', () => {
  expect(wrapDifferenceDeg(359 - 1)).toBe(-2);
});

it('unwraps bearings across north in both directions', () => {
  expect([358, 2, 359].map(createBearingUnwrapper())).toEqual([-2, 2, -1]);
});
