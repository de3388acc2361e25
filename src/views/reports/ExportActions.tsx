import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';

import { ExportProgress } from './ExportProgress';
import { useReportExport } from './useReportExport';

interface ExportActionsProps {
  site: Site;
  range: DateRange;
  hasReadings: boolean;
}

/** Progress is inline, because iOS dismisses a share sheet with the dialog under it. */
export function ExportActions({
  site,
  range,
  hasReadings,
}: ExportActionsProps) {
  const { t } = useTranslation();
  const { state, progressPct, startExport, cancelExport } = useReportExport({
    site,
    range,
  });
  const runningFormat = state.status === 'running' ? state.format : null;

  return (
    <>
      {progressPct !== null && (
        <ExportProgress progressPct={progressPct} onCancel={cancelExport} />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="error"
          title={t(`reports.failure.${state.step}.title`)}
          body={t(`reports.failure.${state.step}.body`)}
        />
      )}
      <Columns>
        <PillButton
          variant="tonal"
          label={t('reports.csv.share')}
          loading={runningFormat === 'csv'}
          disabled={runningFormat === 'pdf' || !hasReadings}
          onPress={() => {
            startExport('csv');
          }}
        />
        <PillButton
          label={t('reports.pdf.share')}
          loading={runningFormat === 'pdf'}
          disabled={runningFormat === 'csv'}
          onPress={() => {
            startExport('pdf');
          }}
        />
      </Columns>
    </>
  );
}
