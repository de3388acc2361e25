import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/feedback/Notice';
import { getLocalDate } from '@/domain/time/localTime';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';
import type { Backup } from '@/workflows/backup/backupFormat';

import { BackupContents } from './BackupContents';
import { summarizeBackupSites } from './backupSummary';

interface RestorePreviewProps {
  backup: Backup;
  /** False on a fresh install. */
  replacesData: boolean;
}

export function RestorePreview({ backup, replacesData }: RestorePreviewProps) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { exportedAt, entities } = backup;
  const timeZone = entities.sites[0]?.timeZone ?? 'UTC';

  return (
    <>
      {replacesData ? (
        <Notice
          tone="warning"
          title={t('backup.restore.replaceTitle')}
          body={t('backup.restore.keysBody')}
        />
      ) : (
        <Notice
          icon="key-outline"
          title={t('backup.restore.keysTitle')}
          body={t('backup.restore.keysBody')}
        />
      )}
      <View>
        <AppText variant="caption" style={styles.date}>
          {t('backup.restore.createdAt', {
            date: formatDate(getLocalDate(Date.parse(exportedAt), timeZone)),
            time: formatTime(exportedAt, timeZone),
          })}
        </AppText>
        <View style={styles.contents}>
          <BackupContents
            sites={summarizeBackupSites(backup)}
            scenarioCount={entities.scenarios.length}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  date: { marginTop: SPACING.xs },
  // Cancels the rows' own padding, so they align with the dialog's title.
  contents: { marginHorizontal: -SPACING.lg },
});
