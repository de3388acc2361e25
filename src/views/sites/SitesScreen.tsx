import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { StackScreen } from '@/components/StackScreen';
import type { Site } from '@/domain/entities/site';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveSite, selectSites } from '@/slices/sites';
import { useLinkSummary } from '@/views/inverterLink/useLinkSummary';

function SiteRow({ site }: { site: Site }) {
  const navigation = useNavigation();
  const linkSummary = useLinkSummary(site.id);

  return (
    <ListRow
      {...linkSummary}
      title={site.name}
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    />
  );
}

export function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeSite = useAppSelector(selectActiveSite);
  const otherSites = useAppSelector(selectSites).filter(
    site => site !== activeSite,
  );

  return (
    <StackScreen
      title={t('settings.sites.title')}
      footer={
        <PillButton
          icon="plus"
          label={t('siteForm.addTitle')}
          onPress={() => navigation.navigate('SiteSetup')}
        />
      }
    >
      {activeSite && (
        <ListGroup title={t('settings.sites.active')}>
          <SiteRow site={activeSite} />
        </ListGroup>
      )}
      {otherSites.length > 0 && (
        <ListGroup title={t('settings.sites.others')}>
          {otherSites.map(site => (
            <SiteRow key={site.id} site={site} />
          ))}
        </ListGroup>
      )}
    </StackScreen>
  );
}
