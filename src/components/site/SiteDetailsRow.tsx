import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useFormatters } from '@/hooks/useFormatters';

export function SiteDetailsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
  const { formatDecimal, formatDate } = useFormatters();

  return (
    <ListRow
      icon="home-outline"
      title={t('siteForm.editTitle')}
      value={t('more.siteValue', {
        capacity: formatDecimal(site.capacityKwp),
        date: formatDate(site.installDate, 'short'),
      })}
      onPress={() => navigation.navigate('SiteSetup', { siteId: site.id })}
    />
  );
}
