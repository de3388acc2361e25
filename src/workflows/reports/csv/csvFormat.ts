import type { UnparseConfig } from 'papaparse';
import { unparse } from 'papaparse';

import type { Reading } from '@/domain/entities/energy';
import type { Site } from '@/domain/entities/site';

import { formatTimestamps } from './formatTimestamps';

/** Without it, Excel decodes the file with a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const COLUMN_NAMES = [
  'site',
  'timestamp',
  'power_w',
  'production_wh',
  'consumption_wh',
  'import_wh',
  'export_wh',
  'source',
];

const ROW_OPTIONS: UnparseConfig = {
  newline: LINE_END,
  // A quoted first cell also stays whole in a spreadsheet that splits at semicolons.
  quotes: [true],
  // The default pattern misses leading spaces and text with a line break.
  escapeFormulae: /^\s*[=+\-@]/,
};

export const CSV_HEADER = BYTE_ORDER_MARK + unparse([COLUMN_NAMES]) + LINE_END;

/** One line per reading. `readings` belong to one day and are not empty. */
export function formatCsvRows(site: Site, readings: Reading[]): string {
  const timestamps = formatTimestamps(readings, site.timeZone);
  const rows = readings.map((reading, index) => [
    site.name,
    timestamps[index],
    reading.powerW,
    reading.productionWh,
    reading.consumptionWh,
    reading.importWh,
    reading.exportWh,
    reading.source,
  ]);
  return unparse(rows, ROW_OPTIONS) + LINE_END;
}
