import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import type { HistoryBounds } from '@/domain/energy/dayStatus';
import { filterMeasuredDays, isMissingDay } from '@/domain/energy/dayStatus';
import type { DailyTotal } from '@/domain/entities/energy';

/** The average and both records cover measured days only, and are null without one. */
export interface PeriodStatistics {
  measuredDayCount: number;
  missingDayCount: number;
  averageKwh: number | null;
  bestDay: DailyTotal | null;
  worstDay: DailyTotal | null;
}

function getProductionKwh(total: DailyTotal): number {
  return total.productionKwh;
}

export function calculatePeriodStatistics(
  totals: DailyTotal[],
  bounds: HistoryBounds,
): PeriodStatistics {
  const measuredDays = filterMeasuredDays(totals, bounds);
  const missingDays = totals.filter(total => isMissingDay(total, bounds));

  return {
    measuredDayCount: measuredDays.length,
    missingDayCount: missingDays.length,
    averageKwh:
      measuredDays.length > 0 ? meanBy(measuredDays, getProductionKwh) : null,
    bestDay: maxBy(measuredDays, getProductionKwh) ?? null,
    worstDay: minBy(measuredDays, getProductionKwh) ?? null,
  };
}
