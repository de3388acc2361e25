import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import type { Site } from '@/domain/entities/site';
import { useSiteSummary } from '@/hooks/useSiteSummary';

export function SiteDetailsRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSiteSummary(site);

  return (
    <ListRow
      icon="home-outline"
      title={t('siteForm.editTitle')}
      value={summary}
      onPress={() => navigation.navigate('SiteSetup', { siteId: site.id })}
    />
  );
}
