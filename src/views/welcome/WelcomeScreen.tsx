import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/theme/tokens';
import { RestoreBackupButton } from '@/views/backup/RestoreBackupButton';

import { HouseIllustration } from './HouseIllustration';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      footer={
        <>
          <PillButton
            label={t('welcome.addSite')}
            onPress={() => navigation.navigate('SiteSetup')}
          />
          <RestoreBackupButton />
        </>
      }
    >
      <HouseIllustration />
      <View style={styles.text}>
        <View style={styles.brand}>
          <AppMark />
          <AppText variant="subtitle">{t('common.appName')}</AppText>
        </View>
        <AppText role="heading" variant="display">
          {t('welcome.headline')}
        </AppText>
        <AppText color="onSurfaceVariant">{t('welcome.message')}</AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
