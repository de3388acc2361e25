import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { StackScreen } from '@/components/screens/StackScreen';
import { DisconnectRow } from '@/components/site/DisconnectRow';
import { SiteSettingsGroup } from '@/components/site/SiteSettingsGroup';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';
import { selectSite, setActiveSite } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';

import { DeleteSiteRow } from './DeleteSiteRow';
import { useLeaveDeletedSite } from './useLeaveDeletedSite';

export function SiteScreen({ route, navigation }: StackProps<'Site'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { siteId } = route.params;
  const site = useAppSelector(state => selectSite(state, siteId));
  const link = useAppSelector(state => selectSiteLink(state, siteId));
  useLeaveDeletedSite(siteId);

  function openDashboard() {
    dispatch(setActiveSite(siteId));
    navigation.popTo('Home', { screen: 'Dashboard' });
  }

  if (site === null) return null;
  return (
    <StackScreen
      title={site.name}
      footer={
        <PillButton
          variant="tonal"
          label={t('settings.sites.show')}
          onPress={openDashboard}
        />
      }
    >
      <SiteSettingsGroup site={site} />
      <ListGroup>
        {link && <DisconnectRow siteId={siteId} />}
        <DeleteSiteRow site={site} />
      </ListGroup>
    </StackScreen>
  );
}
