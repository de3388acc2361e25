import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { StackScreen } from '@/components/screens/StackScreen';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';

import { BackupRow } from './BackupRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { LanguageRow } from './LanguageRow';
import { RefreshIntervalRow } from './RefreshIntervalRow';
import { ThemeRow } from './ThemeRow';
import { UnitsRow } from './UnitsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const sites = useAppSelector(selectSites);

  return (
    <StackScreen title={t('settings.title')}>
      <ListGroup title={t('settings.display')}>
        <LanguageRow />
        <ThemeRow />
        <UnitsRow />
      </ListGroup>
      <ListGroup title={t('settings.data')}>
        <ListRow
          icon="home-edit-outline"
          title={t('settings.sites.title')}
          value={t('settings.sites.count', { count: sites.length })}
          onPress={() => navigation.navigate('Sites')}
        />
        <RefreshIntervalRow />
        <BackupRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          value={t('about.version', { version: device.getAppVersion() })}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <ListGroup>
        <DeleteAllDataRow />
      </ListGroup>
    </StackScreen>
  );
}
