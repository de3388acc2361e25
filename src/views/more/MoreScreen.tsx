import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/lists/ListGroup';
import { TabScreen } from '@/components/screens/TabScreen';
import { SiteSettingsGroup } from '@/components/site/SiteSettingsGroup';
import { useActiveSite } from '@/hooks/useActiveSite';

import { OrientationRow } from './OrientationRow';
import { ReportsRow } from './ReportsRow';
import { SettingsRow } from './SettingsRow';
import { SimulatorRow } from './SimulatorRow';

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
      <SiteSettingsGroup site={site} title={site.name} />
      <ListGroup title={t('settings.moreGroup')}>
        <SettingsRow />
      </ListGroup>
    </TabScreen>
  );
}
