import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useLinkSummary } from '@/hooks/useLinkSummary';

export function InverterRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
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
