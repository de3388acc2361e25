import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { PillButton } from '@/components/PillButton';

import { CreationNotice } from './CreationNotice';
import { RestoreBackupButton } from './RestoreBackupButton';
import { TaskProgress } from './TaskProgress';
import { useBackupCreation } from './useBackupCreation';

/** Shows progress in place, because iOS closes a share sheet together with a dialog below it. */
export function BackupActions() {
  const { t } = useTranslation();
  const { progress, problem, startBackup, cancelBackup } = useBackupCreation();

  if (progress !== null) {
    return (
      <>
        <Card title={t('backup.create.progress')}>
          <TaskProgress
            label={t('backup.create.progress')}
            progress={progress}
          />
        </Card>
        <PillButton
          variant="tonal"
          label={t('common.cancel')}
          onPress={cancelBackup}
        />
      </>
    );
  }

  return (
    <>
      {problem && <CreationNotice problem={problem} />}
      <PillButton label={t('backup.create.button')} onPress={startBackup} />
      <RestoreBackupButton />
    </>
  );
}
