import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { NotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';

interface PermissionNoticeProps {
  permission: NotificationPermission;
  /** A restored backup can enable alerts before the permission was requested. */
  hasEnabledAlerts: boolean;
}

export function PermissionNotice({
  permission,
  hasEnabledAlerts,
}: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isDenied = permission.status === 'denied';
  const needsRequest = permission.status === 'undetermined' && hasEnabledAlerts;
  const action = useAsyncAction(() =>
    isDenied ? device.openSystemSettings() : permission.requestPermission(),
  );
  if (!isDenied && !needsRequest) return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('alerts.denied.title')}
      body={t(isDenied ? 'alerts.denied.body' : 'alerts.undetermined.body')}
      action={{
        label: t(
          isDenied ? 'common.openSettings' : 'alerts.undetermined.action',
        ),
        onPress: action.start,
      }}
    />
  );
}
