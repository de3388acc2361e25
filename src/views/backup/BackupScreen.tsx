import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/artwork/Illustration';
import { BackupContents } from '@/components/backup/BackupContents';
import { summarizeStoredSite } from '@/components/backup/backupSummary';
import { CenteredMessage } from '@/components/feedback/CenteredMessage';
import { Notice } from '@/components/feedback/Notice';
import { StackScreen } from '@/components/screens/StackScreen';
import type { DatabaseReader } from '@/database/createDatabase';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';
import { SPACING } from '@/theme/tokens';

import { BackupActions } from './BackupActions';

export function BackupScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const sites = useAppSelector(selectSites);
  const scenarioCount = useAppSelector(state => state.scenarios.length);
  const siteSummaries = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) =>
        sites.map(site => summarizeStoredSite(reader, site, clock.getNowMs())),
      [clock, sites],
    ),
  );

  return (
    <StackScreen title={t('backup.title')} footer={<BackupActions />}>
      <View style={styles.introduction}>
        <Illustration name="document" scale={0.7} />
        <CenteredMessage
          title={t('backup.headline')}
          body={t('backup.intro')}
        />
      </View>
      <Notice
        tone="warning"
        icon="lock-open-variant-outline"
        title={t('backup.unencryptedTitle')}
        body={t('backup.unencryptedBody')}
      />
      <BackupContents
        title={t('backup.contents.title')}
        sites={siteSummaries}
        scenarioCount={scenarioCount}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
