import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useTariffLabels } from '@/hooks/useTariffLabels';

export function TariffRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
  const { formatTariff } = useTariffLabels();

  return (
    <ListRow
      icon="cash-multiple"
      title={t('tariff.title')}
      value={formatTariff(site, site.currency)}
      onPress={() => navigation.navigate('Tariff', { siteId: site.id })}
    />
  );
}
