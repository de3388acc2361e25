import { sumBy } from 'es-toolkit/math/sumBy';

import { filterMeasuredDays } from '@/domain/energy/dayStatus';
import { sumEnergyTotals } from '@/domain/energy/energyTotals';
import { calculateSelfConsumptionPct } from '@/domain/energy/ratios';
import type { DailyTotal } from '@/domain/entities/energy';
import type { IsoDate } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import type { SiteForecast } from '@/domain/forecast/siteForecast';
import { createSiteForecast } from '@/domain/forecast/siteForecast';
import {
  calculateYearShare,
  estimateMonthlyEnergy,
} from '@/domain/insights/expectedEnergy';
import type { ExpectedPrices } from '@/domain/insights/expectedPrices';
import { estimatePrices } from '@/domain/insights/expectedPrices';
import {
  getRecentYearRange,
  MIN_SAMPLE_DAY_COUNT,
} from '@/domain/insights/recentYear';

/** With fewer days, an outage could hide most of a season. */
const MIN_GRID_DAY_COUNT = 300;

export interface GridDay {
  importKwh: number;
  exportKwh: number;
}

/** A year of the site without an upgrade. */
export interface Baseline extends ExpectedPrices {
  yearlyKwhPerKwp: number;
  selfConsumptionPct: number;
  yearlyExportKwh: number;
  /** The days behind the two fields above. At 0, they use the assumed self-consumption. */
  meteredDayCount: number;
  /** Null without 12 months of import and export. */
  gridDays: GridDay[] | null;
}

function measureExport(
  measuredDays: DailyTotal[],
  forecast: SiteForecast,
  yearlyProductionKwh: number,
) {
  const days = measuredDays.filter(day => day.exportKwh !== null);
  const totals = sumEnergyTotals(days);
  const selfConsumptionPct = calculateSelfConsumptionPct(totals);
  const yearShare = calculateYearShare(days, forecast);
  if (
    days.length < MIN_SAMPLE_DAY_COUNT ||
    selfConsumptionPct === null ||
    yearShare === 0
  )
    return null;

  return {
    selfConsumptionPct,
    // Scaled to a year, a few sunny days can exceed the typical production.
    yearlyExportKwh: Math.min(
      (totals.exportKwh ?? 0) / yearShare,
      yearlyProductionKwh,
    ),
    meteredDayCount: days.length,
  };
}

function assumeExport(site: Site, yearlyProductionKwh: number) {
  const selfConsumptionPct = site.assumedSelfConsumptionPct;

  return {
    selfConsumptionPct,
    yearlyExportKwh: yearlyProductionKwh * (1 - selfConsumptionPct / 100),
    meteredDayCount: 0,
  };
}

function isGridDay(day: DailyTotal): day is DailyTotal & GridDay {
  return day.importKwh !== null && day.exportKwh !== null;
}

/** `totals` are those of `getRecentYearRange(today)`, in ascending order. */
export function createBaseline(
  site: Site,
  totals: DailyTotal[],
  today: IsoDate,
): Baseline {
  const forecast = createSiteForecast(site);
  const measuredDays = filterMeasuredDays(totals, {
    installDate: site.installDate,
    today,
  });
  const yearlyProductionKwh = sumBy(
    estimateMonthlyEnergy(site, measuredDays, forecast),
    month => month.productionKwh,
  );
  const gridDays = measuredDays.filter(isGridDay);
  const hasGridYear =
    totals[0]?.date === getRecentYearRange(today).from &&
    gridDays.length >= MIN_GRID_DAY_COUNT;

  return {
    ...estimatePrices(site, measuredDays),
    ...(measureExport(measuredDays, forecast, yearlyProductionKwh) ??
      assumeExport(site, yearlyProductionKwh)),
    yearlyKwhPerKwp: yearlyProductionKwh / site.capacityKwp,
    gridDays: hasGridYear ? gridDays : null,
  };
}
