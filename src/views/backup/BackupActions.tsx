import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { PillButton } from '@/components/buttons/PillButton';
import { FooterNotice } from '@/components/feedback/FooterNotice';
import { ProgressCard } from '@/components/feedback/ProgressCard';
import { useFileExport } from '@/hooks/useFileExport';
import { useAppDispatch } from '@/hooks/useStore';
import { createBackup } from '@/workflows/backup/createBackup';

import { BackupFailureNotice } from './BackupFailureNotice';

export function BackupActions() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { state, progressPct, startExport, cancelExport } = useFileExport();
  const [hasSkippedRecords, setHasSkippedRecords] = useState(false);
  const isRunning = state.status === 'running';

  function startBackup() {
    startExport('json', async options => {
      const { uri, skippedRecordCount } = await dispatch(createBackup(options));
      setHasSkippedRecords(skippedRecordCount > 0);
      return uri;
    });
  }

  return (
    <>
      {progressPct !== null && (
        <ProgressCard
          label={t('backup.create.progress')}
          progressPct={progressPct}
          onCancel={cancelExport}
        />
      )}
      {state.status === 'failed' && (
        <BackupFailureNotice step={state.step} error={state.error} />
      )}
      {state.status === 'idle' && hasSkippedRecords && (
        <FooterNotice
          tone="warning"
          title={t('backup.create.skippedTitle')}
          body={t('backup.create.skippedBody')}
        />
      )}
      <PillButton
        label={t('backup.create.button')}
        loading={isRunning}
        onPress={startBackup}
      />
      <RestoreBackupButton disabled={isRunning} />
    </>
  );
}
