import { base64 } from '@scure/base';
import { range } from 'es-toolkit';
import { Matrix, solve } from 'ml-matrix';

import type { TableFormat } from '@/domain/forecast/climateTableFormat';
import { calculateFourierTerm } from '@/domain/forecast/climateTableFormat';
import { countColumns, countRows } from '@/domain/forecast/grid';
import { TYPICAL_MONTHS } from '@/domain/forecast/typicalYear';

import type { Climatology } from './climatology';
import { getNodeCoordinates } from './climatology';

/** Least-squares fit on the mean days, in units of `scale`. */
function fitFourierCoefficients(
  monthlyValues: number[],
  { coefficientCount, offset, scale }: TableFormat,
): number[] {
  const designMatrix = TYPICAL_MONTHS.map(({ meanDayOfYear }) =>
    range(coefficientCount).map(index =>
      calculateFourierTerm(index, meanDayOfYear),
    ),
  );
  const observations = Matrix.columnVector(
    monthlyValues.map(value => (value - offset) / scale),
  );
  return solve(designMatrix, observations).to1DArray();
}

function roundToInt8(coefficient: number): number {
  const rounded = Math.round(coefficient);
  if (rounded >= -128 && rounded <= 127) return rounded;
  throw new RangeError(`coefficient ${rounded} does not fit in a signed byte`);
}

/** Returns one base64 string per row of `format.grid`. */
export function encodeTable(
  getMonthlyValues: Climatology,
  format: TableFormat,
): string[] {
  const { grid } = format;
  return range(countRows(grid)).map(rowIndex => {
    const coefficients = range(countColumns(grid)).flatMap(columnIndex => {
      const node = getNodeCoordinates(grid, rowIndex, columnIndex);
      return fitFourierCoefficients(getMonthlyValues(node), format);
    });
    return base64.encode(Uint8Array.from(coefficients, roundToInt8));
  });
}
