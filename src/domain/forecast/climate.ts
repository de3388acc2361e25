import { base64 } from '@scure/base';
import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Coordinates } from '@/domain/entities/site';

import climateTable from './climateTable.json';
import type { TableFormat } from './climateTableFormat';
import {
  calculateFourierTerm,
  clampClearnessIndex,
  CLEARNESS_FORMAT,
  TEMPERATURE_FORMAT,
} from './climateTableFormat';
import { interpolateBilinear } from './grid';
import type { DayClimate } from './irradiance';

export type ClimateLookup = (dayOfYear: number) => DayClimate;

function decodeRow(rows: string[], rowIndex: number): Int8Array {
  const row = rows[rowIndex];
  if (row === undefined) {
    throw new RangeError(`rowIndex ${rowIndex} is outside the climate table`);
  }
  return new Int8Array(base64.decode(row));
}

function createVariableLookup(
  rows: string[],
  { grid, coefficientCount, offset, scale }: TableFormat,
  coordinates: Coordinates,
): (dayOfYear: number) => number {
  const getRow = memoize((rowIndex: number) => decodeRow(rows, rowIndex));
  const coefficients = interpolateBilinear(
    grid,
    coordinates,
    (rowIndex, columnIndex) => {
      const start = columnIndex * coefficientCount;
      return [...getRow(rowIndex).subarray(start, start + coefficientCount)];
    },
  );

  return dayOfYear =>
    offset +
    scale *
      sumBy(
        coefficients,
        (coefficient, index) =>
          coefficient * calculateFourierTerm(index, dayOfYear),
      );
}

export function createClimateLookup(coordinates: Coordinates): ClimateLookup {
  const getClearnessIndex = createVariableLookup(
    climateTable.clearnessIndex,
    CLEARNESS_FORMAT,
    coordinates,
  );
  const getAirTemperatureC = createVariableLookup(
    climateTable.airTemperatureC,
    TEMPERATURE_FORMAT,
    coordinates,
  );

  return dayOfYear => ({
    dayOfYear,
    clearnessIndex: clampClearnessIndex(getClearnessIndex(dayOfYear)),
    airTemperatureC: getAirTemperatureC(dayOfYear),
  });
}
