import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  CLEARNESS_FORMAT,
  TEMPERATURE_FORMAT,
} from '@/domain/forecast/climateTableFormat';
import type { Grid } from '@/domain/forecast/grid';

import { calibrateClearness } from './calibrateClearness';
import { convertToClearness, interpolateClimatology } from './climatology';
import { encodeTable } from './encodeTable';
import { readCalibrationCities, readClimatology } from './inputFiles';

const OUTPUT_PATH = 'src/domain/forecast/climateTable.json';
const IRRADIATION_INPUT_GRID: Grid = {
  firstLat: -89.5,
  lastLat: 89.5,
  firstLon: -179.5,
  stepDeg: 1,
};
const TEMPERATURE_INPUT_GRID: Grid = {
  firstLat: -90,
  lastLat: 90,
  firstLon: -180,
  stepDeg: 2.5,
};

function fitClimateTable(inputDirectory: string) {
  const getNodeIrradiation = readClimatology(
    path.join(inputDirectory, 'ghi-climatology.csv'),
  );
  const getNodeTemperature = readClimatology(
    path.join(inputDirectory, 'temperature-climatology.csv'),
  );
  const cities = readCalibrationCities(
    path.join(inputDirectory, 'optimal-orientation-yields.json'),
  );

  const getTemperature = interpolateClimatology(
    getNodeTemperature,
    TEMPERATURE_INPUT_GRID,
  );
  // Each 2° node is the common corner of four 1° cells, so interpolation averages them.
  const getRawClearness = interpolateClimatology(
    convertToClearness(getNodeIrradiation),
    IRRADIATION_INPUT_GRID,
  );
  const getClearness = calibrateClearness(
    getRawClearness,
    getTemperature,
    cities,
  );

  return {
    generatedBy: 'npm run fit:climate',
    credit:
      'Fitted to NASA SSE 6.0, NOAA NCEP/NCAR Reanalysis 1 and PVGIS 5.3 (© European Union)',
    clearnessIndex: encodeTable(getClearness, CLEARNESS_FORMAT),
    airTemperatureC: encodeTable(getTemperature, TEMPERATURE_FORMAT),
  };
}

const [inputDirectory] = process.argv.slice(2);
if (!inputDirectory) {
  console.error('Usage: npm run fit:climate -- INPUT_DIRECTORY');
  process.exit(1);
}
const table = fitClimateTable(inputDirectory);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
console.log(`Wrote ${OUTPUT_PATH}`);
