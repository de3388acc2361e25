import { getGridLayout } from './gridLayout';

it.each([336, 360, 375, 390, 820])(
  'makes a day at least 48 wide in a window of %d',
  windowWidth => {
    expect(getGridLayout(windowWidth).columnWidth).toBeGreaterThanOrEqual(48);
  },
);

it("keeps the card's margins in a window of 375", () => {
  expect(getGridLayout(375).isFullWidth).toBe(false);
});

it('gives the days the whole of a window of 320', () => {
  expect(getGridLayout(320).columnWidth).toBeCloseTo(45.7, 1);
});
