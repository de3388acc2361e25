import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/Card';

export function ConnectInverterCard({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card title={t('dashboard.connection.connectTitle')}>
      <AppText color="onSurfaceVariant">
        {t('dashboard.connection.connectBody')}
      </AppText>
      <PillButton
        icon="cloud-sync-outline"
        label={t('dashboard.connection.connect')}
        onPress={() => navigation.navigate('InverterLink', { siteId })}
      />
    </Card>
  );
}
