import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { MAX_BACKUP_MB } from '@/workflows/backup/backupFormat';

import type { CreationProblem } from './useBackupCreation';

export function CreationNotice({ problem }: { problem: CreationProblem }) {
  const { t } = useTranslation();

  if (problem === 'records_skipped') {
    return (
      <Notice
        tone="warning"
        title={t('backup.create.skippedTitle')}
        body={t('backup.create.skippedBody')}
      />
    );
  }

  const bodies = {
    too_large: t('backup.create.tooLarge', { maxSize: MAX_BACKUP_MB }),
    write_failed: t('common.saveFailed'),
    share_failed: t('backup.create.shareFailed'),
  };
  return (
    <Notice
      tone="error"
      title={t('backup.create.failedTitle')}
      body={bodies[problem]}
    />
  );
}
