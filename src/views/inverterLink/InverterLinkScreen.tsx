import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/feedback/Skeleton';
import { StackScreen } from '@/components/screens/StackScreen';
import { useAppSelector } from '@/hooks/useStore';
import { selectSiteLink } from '@/slices/links';
import { selectSite } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';

import { LinkEditor } from './LinkEditor';
import { useStoredCredentials } from './useStoredCredentials';

export function InverterLinkScreen({ route }: StackProps<'InverterLink'>) {
  const { t } = useTranslation();
  const { siteId } = route.params;
  const site = useAppSelector(state => selectSite(state, siteId));
  const link = useAppSelector(state => selectSiteLink(state, siteId));
  const storedCredentials = useStoredCredentials(link?.credentialRef);

  if (site === null) return null;
  if (storedCredentials === null) {
    return (
      <StackScreen title={t('inverterLink.title')} subtitle={site.name}>
        <Skeleton height={320} label={t('common.loading')} />
      </StackScreen>
    );
  }
  return (
    <LinkEditor site={site} link={link} storedCredentials={storedCredentials} />
  );
}
