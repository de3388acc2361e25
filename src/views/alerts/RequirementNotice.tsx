import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import type { AlertType } from '@/domain/entities/alertRule';
import type { Site } from '@/domain/entities/site';
import { useAppSelector } from '@/hooks/useStore';

import { REQUIREMENTS, selectUnmetRequirement } from './requirements';

interface RequirementNoticeProps {
  site: Site;
  type: AlertType;
}

/** Shows the unmet precondition of `type`, with a button to its route. */
export function RequirementNotice({ site, type }: RequirementNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirement = useAppSelector(state =>
    selectUnmetRequirement(state, site, type),
  );
  if (requirement === null) return null;

  const { icon, route } = REQUIREMENTS[requirement];

  function openRoute() {
    if (requirement === 'priceToken')
      navigation.navigate('Tariff', { siteId: site.id, focusToken: true });
    else navigation.navigate(route, { siteId: site.id });
  }

  return (
    <Notice
      icon={icon}
      title={t(`alerts.requirement.${requirement}.title`)}
      body={t(`alerts.requirement.${requirement}.body`)}
      action={{
        label: t(`alerts.requirement.${requirement}.action`),
        onPress: openRoute,
      }}
    />
  );
}
