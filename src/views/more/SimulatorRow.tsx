import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteScenarios } from '@/slices/scenarios';

export function SimulatorRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const site = useActiveSite();
  const scenarioCount = useAppSelector(
    state => selectSiteScenarios(state, site.id).length,
  );

  return (
    <ListRow
      icon="battery-plus-outline"
      title={t('simulator.title')}
      value={
        scenarioCount === 0
          ? t('simulator.description')
          : t('simulator.scenarios.count', { count: scenarioCount })
      }
      onPress={() => navigation.navigate('Simulator')}
    />
  );
}
