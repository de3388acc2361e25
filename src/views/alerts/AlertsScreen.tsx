import { useTranslation } from 'react-i18next';

import { ListFootnote } from '@/components/lists/ListFootnote';
import { ListGroup } from '@/components/lists/ListGroup';
import { StackScreen } from '@/components/screens/StackScreen';
import type { Site } from '@/domain/entities/site';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSiteRules } from '@/hooks/useSiteRules';
import { useAppSelector } from '@/hooks/useStore';
import { selectSite } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';

import { AlertSwitch } from './AlertSwitch';
import { PermissionNotice } from './PermissionNotice';
import { PriceThresholdRow } from './PriceThresholdRow';
import { ProductionThresholdRow } from './ProductionThresholdRow';
import { RequirementNotice } from './RequirementNotice';
import { selectUnmetRequirement } from './requirements';
import { SummaryPreview } from './SummaryPreview';
import { SummaryTimeRow } from './SummaryTimeRow';

function SiteAlerts({ site }: { site: Site }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const { enabledTypes } = useSiteRules(site);
  const hasWorkingLink = useAppSelector(
    state => selectUnmetRequirement(state, site, 'daily_summary') === null,
  );

  return (
    <StackScreen title={t('alerts.title')} subtitle={site.name}>
      <PermissionNotice
        permission={permission}
        hasEnabledAlerts={enabledTypes.length > 0}
      />
      <RequirementNotice site={site} type="daily_summary" />
      {hasWorkingLink && permission.status !== 'denied' && (
        <SummaryPreview site={site} />
      )}
      <ListGroup title={t('alerts.group.daily')}>
        <AlertSwitch site={site} type="daily_summary" permission={permission} />
        <SummaryTimeRow site={site} />
      </ListGroup>
      <ListGroup title={t('alerts.group.system')}>
        <AlertSwitch site={site} type="offline" permission={permission} />
        <AlertSwitch
          site={site}
          type="low_production"
          permission={permission}
        />
        {enabledTypes.includes('low_production') && (
          <ProductionThresholdRow site={site} />
        )}
      </ListGroup>
      <ListGroup title={t('alerts.group.prices')}>
        <AlertSwitch site={site} type="price_spike" permission={permission} />
        {enabledTypes.includes('price_spike') && (
          <PriceThresholdRow site={site} />
        )}
      </ListGroup>
      {enabledTypes.includes('price_spike') && (
        <RequirementNotice site={site} type="price_spike" />
      )}
      <ListFootnote>{t('alerts.timing')}</ListFootnote>
    </StackScreen>
  );
}

export function AlertsScreen({ route }: StackProps<'Alerts'>) {
  const site = useAppSelector(state => selectSite(state, route.params.siteId));
  return site && <SiteAlerts key={site.id} site={site} />;
}
