import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { logError } from '@/log';
import { BackupError } from '@/workflows/backup/BackupError';
import type { CreatedBackup } from '@/workflows/backup/createBackup';
import { createBackup } from '@/workflows/backup/createBackup';

export type CreationProblem =
  'too_large' | 'write_failed' | 'share_failed' | 'records_skipped';

/** Writes a backup and opens the share sheet. Unmounting cancels it. */
export function useBackupCreation() {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<CreationProblem | null>(null);
  const runningTask = useRef<AbortController | null>(null);

  useEffect(() => () => runningTask.current?.abort(), []);

  async function writeFile(signal: AbortSignal): Promise<CreatedBackup | null> {
    setProgress(0);
    try {
      return await dispatch(createBackup({ signal, onProgress: setProgress }));
    } catch (error) {
      if (signal.aborted) return null;
      logError('Creating the backup failed', error);
      const isTooLarge =
        error instanceof BackupError && error.problem.kind === 'too_large';
      setProblem(isTooLarge ? 'too_large' : 'write_failed');
      return null;
    } finally {
      setProgress(null);
    }
  }

  async function shareFile({ uri, skippedRecordCount }: CreatedBackup) {
    if (skippedRecordCount > 0) setProblem('records_skipped');
    try {
      await files.shareFile(uri, 'json');
    } catch (error) {
      logError('Sharing the backup failed', error);
      setProblem('share_failed');
    }
  }

  async function startBackup() {
    if (runningTask.current) return;
    runningTask.current = new AbortController();
    const { signal } = runningTask.current;
    setProblem(null);

    const backup = await writeFile(signal);
    if (backup && !signal.aborted) await shareFile(backup);
    runningTask.current = null;
  }

  return {
    /** From 0 to 1 while the file is written, otherwise null. */
    progress,
    problem,
    startBackup: () => void startBackup(),
    cancelBackup: () => runningTask.current?.abort(),
  };
}
