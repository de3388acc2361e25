import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSiteRules } from '@/hooks/useSiteRules';

export function AlertsRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const navigation = useNavigation();
  const { enabledTypes, summaryTime } = useSiteRules(site);
  const { status } = useNotificationPermission();

  function describeAlerts(): string {
    if (enabledTypes.length === 0) return t('alerts.row.off');
    if (status !== null && status !== 'granted')
      return t('alerts.denied.title');
    return enabledTypes.every(type => type === 'daily_summary')
      ? t('alerts.row.summary', { time: formatClockTime(summaryTime) })
      : t('alerts.row.count', { count: enabledTypes.length });
  }

  return (
    <ListRow
      icon="bell-outline"
      title={t('alerts.title')}
      value={describeAlerts()}
      onPress={() => navigation.navigate('Alerts', { siteId: site.id })}
    />
  );
}
