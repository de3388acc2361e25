import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useLinkSummary } from '@/hooks/useLinkSummary';

export function InverterRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, label } = useLinkSummary(site.id);

  return (
    <ListRow
      icon={icon}
      title={t('inverterLink.title')}
      value={label}
      onPress={() => navigation.navigate('InverterLink', { siteId: site.id })}
    />
  );
}
