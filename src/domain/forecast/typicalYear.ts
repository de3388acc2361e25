import { sumBy } from 'es-toolkit/math/sumBy';

import type { PanelOrientation } from '@/domain/entities/site';

import type { ClimateLookup } from './climate';
import type { DayWeather } from './irradiance';
import { synthesizeDayWeather } from './irradiance';
import { calculateDayKwhPerKwp } from './panelPower';

interface TypicalMonth {
  firstDayOfYear: number;
  /** Klein (1977): the day with the month's mean extraterrestrial irradiation. */
  meanDayOfYear: number;
  dayCount: number;
}

export interface MonthWeather {
  meanDay: DayWeather;
  dayCount: number;
}

/** A 365-day year, January first. */
export const TYPICAL_MONTHS: TypicalMonth[] = [
  { firstDayOfYear: 1, meanDayOfYear: 17, dayCount: 31 },
  { firstDayOfYear: 32, meanDayOfYear: 47, dayCount: 28 },
  { firstDayOfYear: 60, meanDayOfYear: 75, dayCount: 31 },
  { firstDayOfYear: 91, meanDayOfYear: 105, dayCount: 30 },
  { firstDayOfYear: 121, meanDayOfYear: 135, dayCount: 31 },
  { firstDayOfYear: 152, meanDayOfYear: 162, dayCount: 30 },
  { firstDayOfYear: 182, meanDayOfYear: 198, dayCount: 31 },
  { firstDayOfYear: 213, meanDayOfYear: 228, dayCount: 31 },
  { firstDayOfYear: 244, meanDayOfYear: 258, dayCount: 30 },
  { firstDayOfYear: 274, meanDayOfYear: 288, dayCount: 31 },
  { firstDayOfYear: 305, meanDayOfYear: 318, dayCount: 30 },
  { firstDayOfYear: 335, meanDayOfYear: 344, dayCount: 31 },
];

export function getTypicalMonth(monthNumber: number): TypicalMonth {
  const month = TYPICAL_MONTHS[monthNumber - 1];
  if (!month) {
    throw new RangeError(
      `monthNumber must be 1 to 12, received ${monthNumber}`,
    );
  }
  return month;
}

export function synthesizeYearWeather(
  lat: number,
  getClimate: ClimateLookup,
  sampleCount?: number,
): MonthWeather[] {
  return TYPICAL_MONTHS.map(({ meanDayOfYear, dayCount }) => ({
    meanDay: synthesizeDayWeather(lat, getClimate(meanDayOfYear), sampleCount),
    dayCount,
  }));
}

export function calculateMonthKwhPerKwp(
  { meanDay, dayCount }: MonthWeather,
  orientation: PanelOrientation,
): number {
  return calculateDayKwhPerKwp(meanDay, orientation) * dayCount;
}

export function calculateYearKwhPerKwp(
  yearWeather: MonthWeather[],
  orientation: PanelOrientation,
): number {
  return sumBy(yearWeather, month =>
    calculateMonthKwhPerKwp(month, orientation),
  );
}
