import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

import type { Climatology } from './climatology';

const MONTH_COUNT = 12;

const climatologyRowSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(
    row => row.length === 2 + MONTH_COUNT,
    'Expected lat, lon and 12 monthly values',
  );

const citySchema = z.object({
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number(),
  capacityKwp: z.literal(1),
  lossPct: z.literal(0),
  monthlyKwh: z.array(z.number()).length(MONTH_COUNT),
});

export type CalibrationCity = z.infer<typeof citySchema>;

/** The result is defined only at the coordinates that the CSV file lists. */
export function readClimatology(filePath: string): Climatology {
  const { data } = Papa.parse(readFileSync(filePath, 'utf8'), {
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  const rows = z.array(climatologyRowSchema).parse(data.slice(1));
  const valuesByNode = new Map(
    rows.map(([lat, lon, ...values]) => [`${lat},${lon}`, values]),
  );

  return ({ lat, lon }) => {
    const values = valuesByNode.get(`${lat},${lon}`);
    if (!values) {
      throw new Error(`${filePath} has no row for lat ${lat}, lon ${lon}`);
    }
    return values;
  };
}

export function readCalibrationCities(filePath: string): CalibrationCity[] {
  return z.array(citySchema).parse(JSON.parse(readFileSync(filePath, 'utf8')));
}
