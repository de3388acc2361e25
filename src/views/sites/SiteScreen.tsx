import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { PillButton } from '@/components/PillButton';
import { StackScreen } from '@/components/StackScreen';
import { ActiveSiteContext } from '@/hooks/useActiveSite';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';
import { selectSite, setActiveSite } from '@/slices/sites';
import { DisconnectRow } from '@/views/inverterLink/DisconnectRow';
import { AlertsRow } from '@/views/more/AlertsRow';
import { InverterRow } from '@/views/more/InverterRow';
import { SiteDetailsRow } from '@/views/more/SiteDetailsRow';
import { TariffRow } from '@/views/more/TariffRow';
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
      {/* Scopes the rows of the More tab to this site. */}
      <ActiveSiteContext value={site}>
        <ListGroup>
          <SiteDetailsRow />
          <InverterRow />
          <TariffRow />
          <AlertsRow />
        </ListGroup>
      </ActiveSiteContext>
      {link && <DisconnectRow siteId={siteId} />}
      <ListGroup>
        <DeleteSiteRow site={site} />
      </ListGroup>
    </StackScreen>
  );
}
