import { calculateRoiPct } from './roi';

it('returns 40% for savings of 6,000 and a cost of 15,000', () => {
  expect(calculateRoiPct(6000, 15_000)).toBe(40);
});

it('returns null for a system cost of 0', () => {
  expect(calculateRoiPct(6000, 0)).toBeNull();
});
