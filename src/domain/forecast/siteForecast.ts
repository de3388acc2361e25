import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type {
  DateRange,
  IsoDate,
  IsoMonth,
} from '@/domain/entities/primitives';
import type { PvSystem, SiteLocation } from '@/domain/entities/site';
import { getSunTimes } from '@/domain/sun/sunTimes';
import {
  clampDateRange,
  countDays,
  getDayOfMonth,
  getMonth,
  getMonthNumber,
  getMonthRange,
  listDates,
  listMonths,
} from '@/domain/time/isoDate';

import { createClimateLookup } from './climate';
import { synthesizeDayWeather } from './irradiance';
import { calculateDayKwhPerKwp } from './panelPower';
import type { PowerPoint } from './powerCurve';
import {
  createUnitPowerCurve,
  integratePowerKwh,
  scalePowerCurve,
} from './powerCurve';
import { getTypicalMonth } from './typicalYear';

/** Day weights are normalized per month, which cancels the integration error. */
const DAY_WEIGHT_SAMPLE_COUNT = 6;

/** Expected production in a typical year. Dates are in the site's time zone. */
export interface SiteForecast {
  getDayKwh: (date: IsoDate) => number;
  /** The part of `getDayKwh(date)` that is expected before `untilMs`. */
  getDayKwhUntil: (date: IsoDate, untilMs: number) => number;
  /** The daily mean of a calendar month; January is 1. */
  getMeanDayKwh: (monthNumber: number) => number;
  /** Equals the sum of its days, including 29 February. */
  getMonthKwh: (month: IsoMonth) => number;
  /** Returns 0 when `to` precedes `from`. */
  getRangeKwh: (dateRange: DateRange) => number;
  /** From sunrise to sunset; integrates to `getDayKwh(date)`. Empty in polar night. */
  getPowerCurve: (date: IsoDate) => PowerPoint[];
}

/** 29 February and 1 March both map to day 60. */
function getTypicalDayOfYear(date: IsoDate): number {
  const { firstDayOfYear } = getTypicalMonth(getMonthNumber(date));
  return firstDayOfYear + getDayOfMonth(date) - 1;
}

/** Simulates each calendar month on first use and reuses it for every year. */
export function createSiteForecast(
  site: PvSystem & SiteLocation,
): SiteForecast {
  const getClimate = createClimateLookup(site);

  function synthesizeWeather(dayOfYear: number, sampleCount?: number) {
    return synthesizeDayWeather(site.lat, getClimate(dayOfYear), sampleCount);
  }

  const getMeanDayKwh = memoize((monthNumber: number) => {
    const weather = synthesizeWeather(
      getTypicalMonth(monthNumber).meanDayOfYear,
    );
    return calculateDayKwhPerKwp(weather, site) * site.capacityKwp;
  });

  function getMonthKwh(month: IsoMonth): number {
    const dayCount = countDays(getMonthRange(month));
    return getMeanDayKwh(getMonthNumber(month)) * dayCount;
  }

  const getDayWeight = memoize((dayOfYear: number) => {
    const weather = synthesizeWeather(dayOfYear, DAY_WEIGHT_SAMPLE_COUNT);
    return calculateDayKwhPerKwp(weather, site);
  });

  const getKwhPerWeight = memoize((month: IsoMonth) => {
    const { from, to } = getMonthRange(month);
    const daysOfYear = range(
      getTypicalDayOfYear(from),
      getTypicalDayOfYear(to) + 1,
    );
    const totalWeight = sumBy(daysOfYear, getDayWeight);
    return totalWeight === 0 ? 0 : getMonthKwh(month) / totalWeight;
  });

  function getDayKwh(date: IsoDate): number {
    const weight = getDayWeight(getTypicalDayOfYear(date));
    return weight * getKwhPerWeight(getMonth(date));
  }

  function getOverlapKwh(month: IsoMonth, dateRange: DateRange): number {
    const monthRange = getMonthRange(month);
    const { from, to } = clampDateRange(monthRange, dateRange);
    const isWholeMonth = from === monthRange.from && to === monthRange.to;
    return isWholeMonth
      ? getMonthKwh(month)
      : sumBy(listDates({ from, to }), getDayKwh);
  }

  function getRangeKwh(dateRange: DateRange): number {
    if (dateRange.to < dateRange.from) return 0;
    return sumBy(listMonths(dateRange), month =>
      getOverlapKwh(month, dateRange),
    );
  }

  function getPowerCurve(date: IsoDate): PowerPoint[] {
    const weather = synthesizeWeather(getTypicalDayOfYear(date));
    const { solarNoonMs } = getSunTimes(date, site);
    const unitCurve = createUnitPowerCurve(weather, site, solarNoonMs);
    return scalePowerCurve(unitCurve, getDayKwh(date));
  }

  return {
    getDayKwh,
    getDayKwhUntil: (date, untilMs) =>
      integratePowerKwh(getPowerCurve(date), untilMs),
    getMeanDayKwh,
    getMonthKwh,
    getRangeKwh,
    getPowerCurve,
  };
}
