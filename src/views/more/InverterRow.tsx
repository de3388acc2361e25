import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BRANDS } from '@/api/brands';
import { ListRow } from '@/components/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';
import { STATUS_APPEARANCES } from '@/views/inverterLink/LinkStatus';

export function InverterRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
  const link = useAppSelector(state => selectSiteLink(state, site.id));

  return (
    <ListRow
      icon={link ? STATUS_APPEARANCES[link.status].icon : 'cloud-outline'}
      title={t('inverterLink.title')}
      value={
        link
          ? t(`inverterLink.status.${link.status}`, {
              brand: BRANDS[link.brand].displayName,
            })
          : t('more.notConnected')
      }
      onPress={() => navigation.navigate('InverterLink', { siteId: site.id })}
    />
  );
}
