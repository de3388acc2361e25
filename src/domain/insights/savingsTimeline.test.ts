import { createSavingsTimeline } from './savingsTimeline';

function createTimeline(systemCost) {
  return createSavingsTimeline({
    monthlyTotals: [
      { month: '2026-04', savings: 100 },
      { month: '2026-05', savings: 150 },
      { month: '2026-06', savings: 100 },
    ],
    expectedSavings: [0, 0, 50, 100, 150, 200, 200, 150, 100, 50, 0, 0],
    today: '2026-06-15',
    systemCost,
  });
}

it('accumulates the savings up to today', () => {
  expect(createTimeline(1000).recordedPoints).toEqual([
    { monthOffset: 0, savings: 0 },
    { monthOffset: 1, savings: 100 },
    { monthOffset: 2, savings: 250 },
    { monthOffset: 2.5, savings: 350 },
  ]);
});

it('projects only the remainder of the current month', () => {
  expect(createTimeline(1000).projectedPoints[1]).toEqual({
    monthOffset: 3,
    savings: 450,
  });
});

it('follows the seasons to the break-even month', () => {
  expect(createTimeline(1000).breakEvenMonth).toBe('2027-03');
});

it('finds a break-even month in the past', () => {
  expect(createTimeline(200).breakEvenMonth).toBe('2026-05');
});

it.each([0, 40_000])('has no break-even month for a cost of %d', systemCost => {
  expect(createTimeline(systemCost).breakEvenMonth).toBeNull();
});

it('projects one year for a system that is paid off', () => {
  expect(createTimeline(200).projectedPoints.at(-1)).toEqual({
    monthOffset: 15,
    savings: 1450,
  });
});
