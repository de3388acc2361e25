import { interpolateBilinear } from './grid';

const GRID = { firstLat: -45, lastLat: 45, firstLon: -135, stepDeg: 90 };
const NODE_VALUES = [
  [0, 10, 20, 30],
  [100, 110, 120, 130],
];

function readNode(rowIndex, columnIndex) {
  return [NODE_VALUES[rowIndex][columnIndex]];
}

describe('interpolateBilinear', () => {
  it.each([
    ['returns the value of a node', 45, -45, 110],
    ['weights four nodes by distance', -22.5, -90, 30],
    ['wraps east of the last column', -45, 180, 15],
    ['wraps west of the first column', -45, -180, 15],
    ['clamps north of the last row', 90, 45, 120],
    ['clamps south of the first row', -90, 45, 20],
  ])('%s', (_description, lat, lon, expected) => {
    expect(interpolateBilinear(GRID, { lat, lon }, readNode)).toEqual([
      expected,
    ]);
  });
});
