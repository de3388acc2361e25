import type { PeriodTotals } from '@/domain/energy/periodTotals';

export function getSavingsLabelKey({ hasEstimatedSavings }: PeriodTotals) {
  return hasEstimatedSavings
    ? 'reports.figures.savedEstimate'
    : 'reports.figures.saved';
}
