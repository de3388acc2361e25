import { isDateInRange } from '@/domain/time/isoDate';
import type { AppThunk } from '@/store';
import { processInBatches } from '@/workflows/processInBatches';
import { requireCurrentTotals } from '@/workflows/totals/recalculateTotals';
import { writeExportFile } from '@/workflows/writeExportFile';

import { createReportFileName } from './createReportFileName';
import { CSV_HEADER, formatCsvRows } from './csv/csvFormat';
import type { ReportRequest } from './ReportRequest';

const DAYS_PER_BATCH = 5;

/** Resolves with the file's URI. Holds one day of readings in memory at a time. */
export function exportCsv({
  site,
  range,
  onProgress,
  signal,
}: ReportRequest): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { database, files }) => {
    // After a change of time zone, readings lie outside their dates until this finishes.
    await dispatch(requireCurrentTotals(site.id));

    const fileName = createReportFileName(site.name, range, 'csv');
    const dates = database
      .listReadingDates(site.id)
      .filter(date => isDateInRange(date, range));

    return writeExportFile(files, fileName, async file => {
      file.appendText(CSV_HEADER);
      await processInBatches(
        dates,
        date => {
          const readings = database.readReadings(site.id, date);
          if (readings.length > 0)
            file.appendText(formatCsvRows(site, readings));
        },
        { batchSize: DAYS_PER_BATCH, onProgress, signal },
      );
    });
  };
}
