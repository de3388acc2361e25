import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTariff } from '@/translations/formatTariff';

export function EarlierTariffs({ site }: { site: Site }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatDate, formatPrice } = formatters;
  if (site.earlierTariffs.length === 0) return null;

  return (
    <ListGroup title={t('tariff.earlierTariffs')} hasIcons={false}>
      {[...site.earlierTariffs].reverse().map(tariff => (
        <ListRow
          key={tariff.lastDate}
          title={formatTariff(tariff, site.currency, { t, formatters })}
          value={t('tariff.earlierDetails', {
            date: formatDate(tariff.lastDate, 'short'),
            price: formatPrice(tariff.feedInTariff, site.currency),
          })}
        />
      ))}
    </ListGroup>
  );
}
