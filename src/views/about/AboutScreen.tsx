import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppMark } from '@/components/artwork/AppMark';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { StackScreen } from '@/components/screens/StackScreen';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme/tokens';

import { DataCredits } from './DataCredits';
import { PrivacyStatement } from './PrivacyStatement';

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();

  return (
    <StackScreen title={t('about.title')}>
      <View style={styles.identity}>
        <AppMark size={80} />
        <AppText variant="screenTitle" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText color="onSurfaceVariant">
          {t('about.version', { version: device.getAppVersion() })}
        </AppText>
      </View>
      <PrivacyStatement />
      <DataCredits />
      <ListGroup>
        <ListRow
          icon="code-tags"
          title={t('about.licenses.title')}
          value={t('about.licenses.description')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  name: { marginTop: SPACING.md },
});
