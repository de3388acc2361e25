import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';

export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="archive-arrow-down-outline"
      title={t('backup.title')}
      value={t('backup.rowValue')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
