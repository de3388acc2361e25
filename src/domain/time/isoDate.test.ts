import {
  addDays,
  addMonths,
  clampDateRange,
  getMonthRange,
  getWeekday,
  getYearRange,
  listDates,
  listMonths,
} from './isoDate';

it('adds days across a year boundary', () => {
  expect(addDays('2025-12-30', 3)).toBe('2026-01-02');
});

it('subtracts months across a year boundary', () => {
  expect(addMonths('2026-02', -3)).toBe('2025-11');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2024-02')).toEqual({
    from: '2024-02-01',
    to: '2024-02-29',
  });
});

it('numbers Sunday as 7', () => {
  expect(getWeekday('2026-05-17')).toBe(7);
});

it('lists both bounds of a date range', () => {
  expect(listDates({ from: '2026-02-28', to: '2026-03-01' })).toEqual([
    '2026-02-28',
    '2026-03-01',
  ]);
});

it('lists no date for a reversed range', () => {
  expect(listDates({ from: '2026-03-05', to: '2026-03-01' })).toEqual([]);
});

it('lists the months that a range overlaps', () => {
  expect(listMonths({ from: '2025-12-31', to: '2026-02-01' })).toEqual([
    '2025-12',
    '2026-01',
    '2026-02',
  ]);
});

it('limits both ends of a range to the bounds', () => {
  const bounds = { from: '2026-03-10', to: '2026-06-15' };

  expect(clampDateRange(getYearRange(2026), bounds)).toEqual(bounds);
});
