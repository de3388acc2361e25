import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useLinkSummary } from '@/views/inverterLink/useLinkSummary';

export function InverterRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
  const linkSummary = useLinkSummary(site.id);

  return (
    <ListRow
      {...linkSummary}
      title={t('inverterLink.title')}
      onPress={() => navigation.navigate('InverterLink', { siteId: site.id })}
    />
  );
}
