import { useEffect, useRef, useState } from 'react';

import { logError } from '@/log';
import type { ExportFormat } from '@/services';

import { useServices } from './useServices';

type ExportStep = 'create' | 'share';

export interface ExportFailure {
  step: ExportStep;
  error: unknown;
}

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; step: ExportStep }
  | ({ status: 'failed' } & ExportFailure);

/** Resolves with the URI of the file. `onProgress` takes 0 to 1. */
type FileCreator = (options: {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}) => Promise<string>;

/** Creates one file at a time and opens the share sheet. Unmounting cancels it. */
export function useFileExport() {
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

  async function runExport(
    format: ExportFormat,
    createFile: FileCreator,
    signal: AbortSignal,
  ) {
    let step: ExportStep = 'create';
    try {
      setState({ status: 'running', step });
      const uri = await createFile({
        signal,
        onProgress: progress => setProgressPct(Math.floor(progress * 100)),
      });
      // A native call, such as printing, cannot be interrupted.
      if (signal.aborted) return;

      step = 'share';
      setState({ status: 'running', step });
      await files.shareFile(uri, format);
      finishExport({ status: 'idle' });
    } catch (error) {
      if (signal.aborted) return;
      logError(`Step "${step}" of the ${format} export failed`, error);
      finishExport({ status: 'failed', step, error });
    }
  }

  function startExport(format: ExportFormat, createFile: FileCreator) {
    // A second tap can arrive before the render that disables the buttons.
    if (controller.current) return;
    controller.current = new AbortController();
    void runExport(format, createFile, controller.current.signal);
  }

  function cancelExport() {
    controller.current?.abort();
    finishExport({ status: 'idle' });
  }

  return {
    state,
    /** Null unless the file is being created. */
    progressPct: isCreating ? progressPct : null,
    startExport,
    cancelExport,
  };
}
