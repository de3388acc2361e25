import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';

import type { EnergyTotals, Reading } from '@/domain/entities/energy';

const WH_PER_KWH = 1000;

const ENERGY_FIELDS = [
  'productionKwh',
  'consumptionKwh',
  'importKwh',
  'exportKwh',
] as const;

export const NO_ENERGY: EnergyTotals = {
  productionKwh: 0,
  consumptionKwh: null,
  importKwh: null,
  exportKwh: null,
};

function convertMeteredWh(energyWh: number | null): number | null {
  return energyWh === null ? null : energyWh / WH_PER_KWH;
}

export function getReadingEnergy(reading: Reading): EnergyTotals {
  return {
    productionKwh: reading.productionWh / WH_PER_KWH,
    consumptionKwh: convertMeteredWh(reading.consumptionWh),
    importKwh: convertMeteredWh(reading.importWh),
    exportKwh: convertMeteredWh(reading.exportWh),
  };
}

/** Skips null values, and returns null when no value is measured. */
export function sumMeasured(values: (number | null)[]): number | null {
  const measuredValues = values.filter(isNotNil);
  return measuredValues.length === 0 ? null : sum(measuredValues);
}

/** Raises a negative value to 0, and keeps null. */
export function clampToNonNegative(value: number | null): number | null {
  return value === null ? null : Math.max(0, value);
}

export function sumEnergyTotals(items: EnergyTotals[]): EnergyTotals {
  return {
    productionKwh: sumBy(items, item => item.productionKwh),
    consumptionKwh: sumMeasured(items.map(item => item.consumptionKwh)),
    importKwh: sumMeasured(items.map(item => item.importKwh)),
    exportKwh: sumMeasured(items.map(item => item.exportKwh)),
  };
}

export function sumReadings(readings: Reading[]): EnergyTotals {
  return sumEnergyTotals(readings.map(getReadingEnergy));
}

export function hasEnergy(totals: EnergyTotals): boolean {
  return ENERGY_FIELDS.some(field => (totals[field] ?? 0) > 0);
}

export function isSameEnergy(
  first: EnergyTotals,
  second: EnergyTotals,
): boolean {
  return ENERGY_FIELDS.every(field => first[field] === second[field]);
}
