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

const SITE_CELL_OPTIONS: UnparseConfig = {
  // A quoted first cell also stays whole in a spreadsheet that splits at semicolons.
  quotes: true,
  // The default pattern misses leading spaces and text with a line break.
  escapeFormulae: /^\s*[=+\-@]/,
};

export const CSV_HEADER = BYTE_ORDER_MARK + COLUMN_NAMES.join(',') + LINE_END;

/** One line per reading. `readings` belong to one day and are not empty. */
export function formatCsvRows(site: Site, readings: Reading[]): string {
  // Only the site name is free text. Escaping every cell would double the export time.
  const siteCell = unparse([[site.name]], SITE_CELL_OPTIONS);
  const timestamps = formatTimestamps(readings, site.timeZone);
  const rows = readings.map((reading, index) => [
    siteCell,
    timestamps[index],
    reading.powerW,
    reading.productionWh,
    reading.consumptionWh,
    reading.importWh,
    reading.exportWh,
    reading.source,
  ]);
  return rows.map(cells => cells.join(',') + LINE_END).join('');
}
