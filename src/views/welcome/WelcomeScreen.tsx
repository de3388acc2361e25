import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppMark } from '@/components/artwork/AppMark';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { PillButton } from '@/components/buttons/PillButton';
import { Screen } from '@/components/screens/Screen';
import { SPACING } from '@/theme/tokens';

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
    // Balances the lines of the headline on a tablet.
    maxWidth: 420,
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
