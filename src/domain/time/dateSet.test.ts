import { addDateRange, listGaps, removeDateRange } from './dateSet';

const JANUARY = { from: '2026-01-01', to: '2026-01-31' };
const FEBRUARY = { from: '2026-02-01', to: '2026-02-28' };
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const QUARTER = { from: '2026-01-01', to: '2026-03-31' };

it('keeps separate ranges in ascending order', () => {
  expect(addDateRange([MARCH], JANUARY)).toEqual([JANUARY, MARCH]);
});

it('merges adjacent ranges', () => {
  expect(addDateRange([JANUARY, MARCH], FEBRUARY)).toEqual([QUARTER]);
});

it('ignores a range that is already covered', () => {
  expect(addDateRange([QUARTER], FEBRUARY)).toEqual([QUARTER]);
});

it('splits a range around a removal', () => {
  expect(removeDateRange([QUARTER], FEBRUARY)).toEqual([JANUARY, MARCH]);
});

it('lists the uncovered dates', () => {
  expect(listGaps([JANUARY, MARCH], QUARTER)).toEqual([FEBRUARY]);
});

it('lists no gap for reversed bounds', () => {
  expect(listGaps([], { from: '2026-01-02', to: '2026-01-01' })).toEqual([]);
});
