import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { SwitchRow } from '@/components/lists/ListRow';
import type { AlertType } from '@/domain/entities/alertRule';
import type { Site } from '@/domain/entities/site';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { NotificationPermission } from '@/hooks/useNotificationPermission';
import { useSiteRules } from '@/hooks/useSiteRules';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { saveAlertRule } from '@/workflows/alerts/saveAlertRule';

import { REQUIREMENTS, selectUnmetRequirement } from './requirements';

const ICONS: Record<AlertType, IconName> = {
  daily_summary: 'weather-sunset-down',
  low_production: 'trending-down',
  offline: 'cloud-off-outline',
  price_spike: 'flash-alert-outline',
};

interface AlertSwitchProps {
  site: Site;
  type: AlertType;
  permission: NotificationPermission;
}

export function AlertSwitch({ site, type, permission }: AlertSwitchProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { enabledTypes } = useSiteRules(site);
  const requirement = useAppSelector(state =>
    selectUnmetRequirement(state, site, type),
  );
  const enabling = useAsyncAction(async () => {
    if (await permission.requestPermission())
      dispatch(saveAlertRule(site, type, { enabled: true }));
  });

  function setEnabled(isEnabled: boolean) {
    if (isEnabled) enabling.start();
    else dispatch(saveAlertRule(site, type, { enabled: false }));
  }

  return (
    <SwitchRow
      icon={ICONS[type]}
      title={t(`alerts.name.${type}`)}
      value={t(
        requirement
          ? REQUIREMENTS[requirement].captionKey
          : `alerts.description.${type}`,
      )}
      checked={enabledTypes.includes(type) || enabling.isPending}
      disabled={permission.status === 'denied'}
      onChange={setEnabled}
    />
  );
}
