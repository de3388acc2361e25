import { useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { logError } from '@/log';
import type { BackupProblem } from '@/workflows/backup/BackupError';
import { BackupError } from '@/workflows/backup/BackupError';
import type { Backup } from '@/workflows/backup/backupFormat';
import { readBackup } from '@/workflows/backup/readBackup';
import { restoreBackup } from '@/workflows/backup/restoreBackup';

export type RestoreStep =
  | { name: 'checking' | 'restoring'; progress: number }
  | { name: 'rejected'; problem: BackupProblem }
  | { name: 'confirming' | 'failed'; backup: Backup };

export type RestoreFlow = ReturnType<typeof useRestoreFlow>;

/** Resolves with the next step, or with null to end the flow. It never rejects. */
type Task = (signal: AbortSignal) => Promise<RestoreStep | null>;

export function useRestoreFlow(onRestored: (backup: Backup) => void) {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const runningTask = useRef<AbortController | null>(null);

  async function runTask(task: Task) {
    if (runningTask.current) return;
    runningTask.current = new AbortController();
    const { signal } = runningTask.current;
    const nextStep = await task(signal);
    runningTask.current = null;
    setStep(signal.aborted ? null : nextStep);
  }

  async function pickAndCheckFile(signal: AbortSignal): ReturnType<Task> {
    try {
      const file = await files.pickFile();
      if (!file) return null;

      const onProgress = (progress: number) =>
        setStep({ name: 'checking', progress });
      onProgress(0);
      const backup = await readBackup(file, { signal, onProgress }).finally(
        () => file.discard(),
      );
      return { name: 'confirming', backup };
    } catch (error) {
      if (error instanceof BackupError)
        return { name: 'rejected', problem: error.problem };
      if (!signal.aborted) logError('Opening the backup failed', error);
      return { name: 'rejected', problem: { kind: 'unreadable' } };
    }
  }

  async function replaceData(
    backup: Backup,
    signal: AbortSignal,
  ): ReturnType<Task> {
    const onProgress = (progress: number) =>
      setStep({ name: 'restoring', progress });
    onProgress(0);
    try {
      await dispatch(restoreBackup(backup, { signal, onProgress }));
    } catch (error) {
      if (!signal.aborted) logError('Restoring the backup failed', error);
      return { name: 'failed', backup };
    }
    onRestored(backup);
    return null;
  }

  return {
    step,
    chooseFile: () => void runTask(pickAndCheckFile),
    confirmRestore: (backup: Backup) =>
      void runTask(signal => replaceData(backup, signal)),
    cancelRestore: () => {
      if (runningTask.current) runningTask.current.abort();
      else setStep(null);
    },
  };
}
