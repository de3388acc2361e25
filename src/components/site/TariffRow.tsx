import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useTariffLabels } from '@/hooks/useTariffLabels';

export function TariffRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
