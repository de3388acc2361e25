import { dropWhile } from 'es-toolkit/array/dropWhile';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { DatabaseReader } from '@/database/createDatabase';
import { filterMeasuredDays } from '@/domain/energy/dayStatus';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { calculatePeriodStatistics } from '@/domain/history/periodStatistics';
import { estimateMonthlySavings } from '@/domain/insights/expectedSavings';
import { calculatePerformanceRatioPct } from '@/domain/insights/performanceRatio';
import { getRecentYearRange } from '@/domain/insights/recentYear';
import { calculateRoiPct } from '@/domain/insights/roi';
import { createSavingsTimeline } from '@/domain/insights/savingsTimeline';
import { getTrendRange, listTrendDays } from '@/domain/insights/trend';
import { listYearMonths } from '@/domain/insights/yearMonths';

type Insights = ReturnType<typeof calculateInsights>;

export interface InsightsProps {
  site: Site;
  insights: Insights;
}

/** Reads one year of daily totals and the monthly sums of all history. */
export function calculateInsights(
  reader: DatabaseReader,
  site: Site,
  today: IsoDate,
) {
  const { installDate, systemCost } = site;
  const bounds = { installDate, today };
  const forecast = createSiteForecast(site);
  const dailyTotals = reader.readDailyTotals(site.id, {
    from: getRecentYearRange(today).from,
    to: today,
  });
  // The inverter's cloud can start later than the installation.
  const monthlyTotals = dropWhile(
    reader.readMonthlyTotals(site.id, { from: installDate, to: today }),
    total => total.productionKwh === 0 && total.savings === 0,
  );

  const savings = sumBy(monthlyTotals, total => total.savings);
  const expectedSavings = estimateMonthlySavings(
    site,
    filterMeasuredDays(dailyTotals, bounds),
    forecast,
  );
  const trendRange = getTrendRange(today);
  const trendTotals = dailyTotals.filter(({ date }) => date >= trendRange.from);

  return {
    today,
    savings,
    fallbackSavings: sumBy(monthlyTotals, total => total.fallbackSavings),
    hasEstimatedSavings: monthlyTotals.some(total => total.hasEstimatedSavings),
    expectedYearlySavings: sum(expectedSavings),
    roiPct: calculateRoiPct(savings, systemCost),
    timeline: createSavingsTimeline({
      monthlyTotals,
      expectedSavings,
      systemCost,
      today,
    }),
    trendDays: listTrendDays(dailyTotals, forecast, bounds),
    trendStatistics: calculatePeriodStatistics(trendTotals, bounds),
    performanceRatioPct: calculatePerformanceRatioPct(
      filterMeasuredDays(trendTotals, bounds),
      forecast,
    ),
    yearMonths: listYearMonths(dailyTotals, forecast, bounds),
  };
}
