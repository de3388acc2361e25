import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/buttons/PillButton';
import { StackScreen } from '@/components/screens/StackScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';

import { SiteCard } from './SiteCard';

export function SitesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sites = useAppSelector(selectSites);

  return (
    <StackScreen
      title={t('settings.sites.title')}
      footer={
        <PillButton
          icon="plus"
          label={t('siteForm.addTitle')}
          onPress={() => navigation.navigate('SiteSetup')}
        />
      }
    >
      {sites.map(site => (
        <SiteCard key={site.id} site={site} />
      ))}
    </StackScreen>
  );
}
