import { interpolatePowerW, toChartPoints } from './powerSeries';

const MAX_GAP_MS = 30;
const CURVE = [
  { timeMs: 0, powerW: 1000 },
  { timeMs: 10, powerW: 2000 },
  { timeMs: 100, powerW: 500 },
];

it('interrupts the line at a gap', () => {
  const points = toChartPoints(CURVE, MAX_GAP_MS);

  expect(points.map(point => point.y)).toEqual([1, 2, null, 0.5]);
});

it.each([
  [2000, 'at a point', 10],
  [1500, 'between two points', 5],
  [null, 'in a gap', 50],
  [null, 'after the last point', 101],
])('interpolates %p %s', (expectedW, _position, timeMs) => {
  expect(interpolatePowerW(CURVE, timeMs, MAX_GAP_MS)).toBe(expectedW);
});
