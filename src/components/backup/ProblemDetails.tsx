import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { BackupProblem } from '@/workflows/backup/BackupError';
import { MAX_BACKUP_MB } from '@/workflows/backup/backupFormat';

function Detail({ label, text }: { label: string; text: string }) {
  return (
    <View accessible>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong">{text}</AppText>
    </View>
  );
}

export function ProblemDetails({ problem }: { problem: BackupProblem }) {
  const { t } = useTranslation();
  const message =
    problem.kind === 'unsupported_version'
      ? t('backup.problems.unsupported_version', {
          appVersion: problem.appVersion,
        })
      : t(`backup.problems.${problem.kind}`, { maxSize: MAX_BACKUP_MB });

  return (
    <>
      <AppText role="alert">{message}</AppText>
      {'field' in problem && (
        <Card color="surfaceVariant">
          <Detail label={t('backup.restore.field')} text={problem.field} />
          {problem.kind !== 'missing_value' && (
            <Detail label={t('backup.restore.value')} text={problem.value} />
          )}
        </Card>
      )}
      <AppText color="onSurfaceVariant">
        {t('backup.restore.unchanged')}
      </AppText>
    </>
  );
}
