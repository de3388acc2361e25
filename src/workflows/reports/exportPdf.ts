import { selectSettings } from '@/slices/settings';
import type { AppThunk } from '@/store';
import { getLocalization } from '@/translations/localization';
import { yieldToUi } from '@/workflows/processInBatches';
import { requireCurrentTotals } from '@/workflows/totals/recalculateTotals';

import { createReportFileName } from './createReportFileName';
import { loadReport } from './loadReport';
import { renderReport } from './pdf/renderReport';
import type { ReportRequest } from './ReportRequest';

/** The rest is printing, which reports no progress. */
const LOADING_SHARE = 0.8;

/** Prints the report in the app's language, and resolves with the file's URI. */
export function exportPdf(request: ReportRequest): AppThunk<Promise<string>> {
  const { site, range, onProgress, signal } = request;

  return async (
    dispatch,
    getState,
    { clock, database, device, pdfPrinter },
  ) => {
    // After a tariff change, the stored savings are outdated until this finishes.
    await dispatch(requireCurrentTotals(site.id));

    const report = await loadReport(database, clock.getNowMs(), {
      ...request,
      onProgress: progress => onProgress?.(progress * LOADING_SHARE),
    });
    await yieldToUi(signal);

    const localization = getLocalization(
      selectSettings(getState()),
      device.getLocale(),
    );
    return pdfPrinter.printToFile(
      renderReport(report, localization),
      createReportFileName(site.name, range, 'pdf'),
    );
  };
}
