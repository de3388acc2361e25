import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTariff } from '@/translations/formatTariff';

export function TariffRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();

  return (
    <ListRow
      icon="cash-multiple"
      title={t('tariff.title')}
      value={formatTariff(site, site.currency, { t, formatters })}
      onPress={() => navigation.navigate('Tariff', { siteId: site.id })}
    />
  );
}
