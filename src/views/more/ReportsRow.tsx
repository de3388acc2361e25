import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';

export function ReportsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="file-chart-outline"
      title={t('reports.title')}
      value={t('reports.rowValue')}
      onPress={() => navigation.navigate('Reports')}
    />
  );
}
