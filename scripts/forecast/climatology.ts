import { zipWith } from 'es-toolkit';

import type { Coordinates } from '@/domain/entities/site';
import { clampClearnessIndex } from '@/domain/forecast/climateTableFormat';
import type { Grid } from '@/domain/forecast/grid';
import { interpolateBilinear } from '@/domain/forecast/grid';
import { calculateDayGeometry } from '@/domain/forecast/solarGeometry';
import { TYPICAL_MONTHS } from '@/domain/forecast/typicalYear';

/** At or below this irradiation, the clearness index is numerically unstable. */
const MIN_EXTRATERRESTRIAL_KWH_PER_M2 = 0.1;
const POLAR_NIGHT_CLEARNESS_INDEX = 0.3;

/** Returns the 12 monthly values of one variable, January first. */
export type Climatology = (coordinates: Coordinates) => number[];

export function getNodeCoordinates(
  grid: Grid,
  rowIndex: number,
  columnIndex: number,
): Coordinates {
  return {
    lat: grid.firstLat + rowIndex * grid.stepDeg,
    lon: grid.firstLon + columnIndex * grid.stepDeg,
  };
}

/** Extends `getNodeValues`, defined on the nodes of `grid`, to any coordinates. */
export function interpolateClimatology(
  getNodeValues: Climatology,
  grid: Grid,
): Climatology {
  return coordinates =>
    interpolateBilinear(grid, coordinates, (rowIndex, columnIndex) =>
      getNodeValues(getNodeCoordinates(grid, rowIndex, columnIndex)),
    );
}

export function convertToClearness(getIrradiation: Climatology): Climatology {
  return coordinates =>
    zipWith(
      getIrradiation(coordinates),
      TYPICAL_MONTHS,
      (globalKwhPerM2, { meanDayOfYear }) => {
        const { extraterrestrialKwhPerM2 } = calculateDayGeometry(
          coordinates.lat,
          meanDayOfYear,
        );
        return extraterrestrialKwhPerM2 > MIN_EXTRATERRESTRIAL_KWH_PER_M2
          ? clampClearnessIndex(globalKwhPerM2 / extraterrestrialKwhPerM2)
          : POLAR_NIGHT_CLEARNESS_INDEX;
      },
    );
}
