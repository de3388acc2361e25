import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { logError } from '@/log';
import { exportCsv } from '@/workflows/reports/exportCsv';
import { exportPdf } from '@/workflows/reports/exportPdf';
import type {
  ReportFormat,
  ReportRequest,
} from '@/workflows/reports/ReportRequest';

const EXPORTERS = { pdf: exportPdf, csv: exportCsv };

type ExportStep = 'create' | 'share';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; step: ExportStep; format: ReportFormat }
  | { status: 'failed'; step: ExportStep };

/** Creates one file at a time and opens the share sheet. Unmounting cancels it. */
export function useReportExport({ site, range }: ReportRequest) {
  const dispatch = useAppDispatch();
  const { device, files } = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [progressPct, setProgressPct] = useState(0);
  const controller = useRef<AbortController | null>(null);
  const isCreating = state.status === 'running' && state.step === 'create';

  useEffect(() => () => controller.current?.abort(), []);
  // Timers stop when the display locks, which would pause a long export.
  useEffect(
    () => (isCreating ? device.keepScreenAwake() : undefined),
    [device, isCreating],
  );

  function finishExport(finalState: ExportState) {
    controller.current = null;
    setState(finalState);
    setProgressPct(0);
  }

  async function runExport(format: ReportFormat, signal: AbortSignal) {
    let step: ExportStep = 'create';
    try {
      setState({ status: 'running', step, format });
      const uri = await dispatch(
        EXPORTERS[format]({
          site,
          range,
          signal,
          onProgress: progress => {
            setProgressPct(Math.floor(progress * 100));
          },
        }),
      );
      // Native printing cannot be interrupted.
      if (signal.aborted) return;

      step = 'share';
      setState({ status: 'running', step, format });
      await files.shareFile(uri, format);
      finishExport({ status: 'idle' });
    } catch (error) {
      if (signal.aborted) return;
      logError(`Step "${step}" of the ${format} export failed`, error);
      finishExport({ status: 'failed', step });
    }
  }

  function startExport(format: ReportFormat) {
    // A second tap can arrive before the render that disables the buttons.
    if (controller.current) return;
    controller.current = new AbortController();
    void runExport(format, controller.current.signal);
  }

  function cancelExport() {
    controller.current?.abort();
    finishExport({ status: 'idle' });
  }

  return {
    state,
    progressPct: isCreating ? progressPct : null,
    startExport,
    cancelExport,
  };
}
