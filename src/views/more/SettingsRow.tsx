import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';

export function SettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="cog-outline"
      title={t('settings.title')}
      value={t('settings.moreValue')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
