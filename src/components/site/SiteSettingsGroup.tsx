import { ListGroup } from '@/components/lists/ListGroup';
import type { Site } from '@/domain/entities/site';

import { AlertsRow } from './AlertsRow';
import { InverterRow } from './InverterRow';
import { SiteDetailsRow } from './SiteDetailsRow';
import { TariffRow } from './TariffRow';

interface SiteSettingsGroupProps {
  site: Site;
  title?: string;
}

export function SiteSettingsGroup({ site, title }: SiteSettingsGroupProps) {
  return (
    <ListGroup title={title}>
      <SiteDetailsRow site={site} />
      <InverterRow site={site} />
      <TariffRow site={site} />
      <AlertsRow site={site} />
    </ListGroup>
  );
}
