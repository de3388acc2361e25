import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { Columns } from '@/components/Columns';
import { FooterNotice } from '@/components/feedback/FooterNotice';
import { ProgressCard } from '@/components/feedback/ProgressCard';
import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { useFileExport } from '@/hooks/useFileExport';
import { useAppDispatch } from '@/hooks/useStore';
import { exportCsv } from '@/workflows/reports/exportCsv';
import { exportPdf } from '@/workflows/reports/exportPdf';
import type { ReportFormat } from '@/workflows/reports/ReportRequest';

import type { RangeSummary } from './rangeSummary';
import { ReadingsNotice } from './ReadingsNotice';

const EXPORTERS = { pdf: exportPdf, csv: exportCsv };

interface ExportActionsProps {
  site: Site;
  range: DateRange;
  summary: RangeSummary;
}

/** Progress is inline, because iOS dismisses a share sheet with the dialog under it. */
export function ExportActions({ site, range, summary }: ExportActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { state, progressPct, startExport, cancelExport } = useFileExport();
  const isRunning = state.status === 'running';

  function shareReport(format: ReportFormat) {
    startExport(format, options =>
      dispatch(EXPORTERS[format]({ site, range, ...options })),
    );
  }

  return (
    <>
      {state.status === 'idle' && <ReadingsNotice summary={summary} />}
      {progressPct !== null && (
        <ProgressCard
          label={t('reports.creating')}
          progressPct={progressPct}
          onCancel={cancelExport}
        />
      )}
      {state.status === 'failed' && (
        <FooterNotice
          tone="error"
          title={t(`reports.failure.${state.step}.title`)}
          body={t(`reports.failure.${state.step}.body`)}
        />
      )}
      <Columns>
        <PillButton
          variant="tonal"
          label={t('reports.csv.share')}
          disabled={isRunning || summary.firstReadingDate === null}
          onPress={() => shareReport('csv')}
        />
        <PillButton
          label={t('reports.pdf.share')}
          disabled={isRunning}
          onPress={() => shareReport('pdf')}
        />
      </Columns>
    </>
  );
}
