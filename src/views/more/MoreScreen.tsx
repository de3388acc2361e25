import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { TabScreen } from '@/components/TabScreen';
import { useActiveSite } from '@/hooks/useActiveSite';

import { AlertsRow } from './AlertsRow';
import { InverterRow } from './InverterRow';
import { OrientationRow } from './OrientationRow';
import { ReportsRow } from './ReportsRow';
import { SettingsRow } from './SettingsRow';
import { SimulatorRow } from './SimulatorRow';
import { SiteDetailsRow } from './SiteDetailsRow';
import { TariffRow } from './TariffRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const site = useActiveSite();

  return (
    <TabScreen title={t('navigation.more')}>
      <ListGroup title={t('more.tools')}>
        <OrientationRow />
        <SimulatorRow />
        <ReportsRow />
      </ListGroup>
      <ListGroup title={site.name}>
        <SiteDetailsRow />
        <InverterRow />
        <TariffRow />
        <AlertsRow />
      </ListGroup>
      <ListGroup title={t('settings.moreGroup')}>
        <SettingsRow />
      </ListGroup>
    </TabScreen>
  );
}
