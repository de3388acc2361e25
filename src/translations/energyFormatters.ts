import type { Settings } from '@/domain/entities/settings';

import type { QuantityParts } from './numberFormatters';
import {
  isFiniteNumber,
  joinQuantity,
  MISSING_PARTS,
} from './numberFormatters';

/** A 0.1 kWp system produces less than 0.1 kWh in an hour. */
function countKwhFractionDigits(energyKwh: number): number {
  const magnitudeKwh = Math.abs(energyKwh);
  if (magnitudeKwh > 0 && magnitudeKwh < 1) return 2;
  return magnitudeKwh < 100 ? 1 : 0;
}

/** Keeps three significant digits in MWh, down to a resolution of 0.1 kWh. */
function countMwhFractionDigits(energyKwh: number): number {
  const magnitudeKwh = Math.abs(energyKwh);
  if (magnitudeKwh === 0) return 0;
  if (magnitudeKwh < 100) return 4;
  if (magnitudeKwh < 1000) return 3;
  return magnitudeKwh < 100_000 ? 2 : 1;
}

export function createEnergyFormatters(
  units: Settings['units'],
  formatNumber: (value: number, digitCount: number) => string,
) {
  /** Converts to `energyUnit`, for chart axes. */
  function convertEnergy(energyKwh: number): number {
    return units === 'MWh' ? energyKwh / 1000 : energyKwh;
  }

  const countEnergyDigits =
    units === 'MWh' ? countMwhFractionDigits : countKwhFractionDigits;

  function formatEnergyParts(energyKwh: number | null): QuantityParts {
    if (!isFiniteNumber(energyKwh)) return MISSING_PARTS;
    const digitCount = countEnergyDigits(energyKwh);
    const value = formatNumber(convertEnergy(energyKwh), digitCount);
    return { value, unit: units };
  }

  function formatEnergy(energyKwh: number | null): string {
    return joinQuantity(formatEnergyParts(energyKwh));
  }

  return {
    energyUnit: units,
    convertEnergy,
    formatEnergyParts,
    formatEnergy,
  };
}
