import { useTranslation } from 'react-i18next';

import { FooterNotice } from '@/components/feedback/FooterNotice';
import type { ExportFailure } from '@/hooks/useFileExport';
import { BackupError } from '@/workflows/backup/BackupError';
import { MAX_BACKUP_MB } from '@/workflows/backup/backupFormat';

export function BackupFailureNotice({ step, error }: ExportFailure) {
  const { t } = useTranslation();

  function describeCause(): string {
    if (step === 'share') return t('backup.create.shareFailed');
    const isTooLarge =
      error instanceof BackupError && error.problem.kind === 'too_large';
    return isTooLarge
      ? t('backup.create.tooLarge', { maxSize: MAX_BACKUP_MB })
      : t('common.saveFailed');
  }

  return (
    <FooterNotice
      tone="error"
      title={t('backup.create.failedTitle')}
      body={describeCause()}
    />
  );
}
