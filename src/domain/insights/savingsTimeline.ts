import type { MonthlyTotal } from '@/domain/entities/energy';
import type { IsoDate, IsoMonth } from '@/domain/entities/primitives';
import { MAX_PAYBACK_YEARS } from '@/domain/entities/scenario';
import { MONTHS_PER_YEAR } from '@/domain/time/durations';
import {
  addMonths,
  countDays,
  countMonthsBetween,
  getDayOfMonth,
  getMonth,
  getMonthNumber,
  getMonthRange,
} from '@/domain/time/isoDate';

export interface SavingsPoint {
  /** Months since the start of `firstMonth`, so 1 is the end of that month. */
  monthOffset: number;
  /** Cumulative. */
  savings: number;
}

export interface SavingsTimeline {
  firstMonth: IsoMonth;
  currentPoint: SavingsPoint;
  /** From zero to `currentPoint`. */
  recordedPoints: SavingsPoint[];
  /** From `currentPoint` to a future break-even, or else for one year. */
  projectedPoints: SavingsPoint[];
  /** Past or future. Null when systemCost is 0 or is not reached within 30 years. */
  breakEvenMonth: IsoMonth | null;
}

interface TimelineInput {
  /** In ascending order, up to and including `today`. */
  monthlyTotals: Pick<MonthlyTotal, 'month' | 'savings'>[];
  /** For each calendar month, January first. */
  expectedSavings: number[];
  systemCost: number;
  today: IsoDate;
}

/** The month that contains `monthOffset` or ends at it. */
export function getOffsetMonth(
  firstMonth: IsoMonth,
  monthOffset: number,
): IsoMonth {
  return addMonths(firstMonth, Math.max(0, Math.ceil(monthOffset) - 1));
}

function projectSavings(
  start: SavingsPoint,
  firstMonth: IsoMonth,
  expectedSavings: number[],
): SavingsPoint[] {
  const firstMonthIndex = getMonthNumber(firstMonth) - 1;
  const points = [start];
  let { monthOffset, savings } = start;

  while (points.length <= MAX_PAYBACK_YEARS * MONTHS_PER_YEAR) {
    const monthStart = Math.floor(monthOffset);
    const monthSavings =
      expectedSavings[(firstMonthIndex + monthStart) % MONTHS_PER_YEAR] ?? 0;
    savings += monthSavings * (monthStart + 1 - monthOffset);
    monthOffset = monthStart + 1;
    points.push({ monthOffset, savings });
  }
  return points;
}

export function createSavingsTimeline({
  monthlyTotals,
  expectedSavings,
  systemCost,
  today,
}: TimelineInput): SavingsTimeline {
  const currentMonth = getMonth(today);
  const firstMonth = monthlyTotals[0]?.month ?? currentMonth;
  const currentOffset =
    countMonthsBetween(firstMonth, currentMonth) +
    getDayOfMonth(today) / countDays(getMonthRange(currentMonth));

  const recordedPoints: SavingsPoint[] = [{ monthOffset: 0, savings: 0 }];
  let savings = 0;
  for (const total of monthlyTotals) {
    savings += total.savings;
    const monthOffset = countMonthsBetween(firstMonth, total.month) + 1;
    if (monthOffset < currentOffset)
      recordedPoints.push({ monthOffset, savings });
  }
  const currentPoint = { monthOffset: currentOffset, savings };
  recordedPoints.push(currentPoint);

  const coversCost = (point: SavingsPoint) =>
    systemCost > 0 && point.savings >= systemCost;
  const futurePoints = projectSavings(
    currentPoint,
    firstMonth,
    expectedSavings,
  );
  const isPaidOff = coversCost(currentPoint);
  const breakEven = (isPaidOff ? recordedPoints : futurePoints).find(
    coversCost,
  );
  const lastOffset =
    breakEven && !isPaidOff
      ? breakEven.monthOffset
      : Math.ceil(currentOffset) + MONTHS_PER_YEAR;

  return {
    firstMonth,
    currentPoint,
    recordedPoints,
    projectedPoints: futurePoints.filter(
      point => point.monthOffset <= lastOffset,
    ),
    breakEvenMonth: breakEven
      ? getOffsetMonth(firstMonth, breakEven.monthOffset)
      : null,
  };
}
