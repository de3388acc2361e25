import { resolveRange } from './rangePresets';

const HISTORY = { from: '2025-03-10', to: '2026-01-03' };

it.each([
  ['last7Days', '2025-12-28', '2026-01-03'],
  ['thisMonth', '2026-01-01', '2026-01-03'],
  ['lastMonth', '2025-12-01', '2025-12-31'],
  ['thisYear', '2026-01-01', '2026-01-03'],
  ['lastYear', '2025-03-10', '2025-12-31'],
  ['allTime', '2025-03-10', '2026-01-03'],
])('resolves %s within the history as %s to %s', (preset, from, to) => {
  expect(resolveRange(preset, HISTORY)).toEqual({ from, to });
});

it('keeps a range that precedes the history', () => {
  const range = { from: '2024-01-01', to: '2024-12-31' };

  expect(resolveRange(range, HISTORY)).toEqual(range);
});
