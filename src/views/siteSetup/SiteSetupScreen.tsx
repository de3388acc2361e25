import { useAppSelector } from '@/hooks/useStore';
import { selectSite } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';

import { AddSiteSteps } from './AddSiteSteps';
import { SiteEditor } from './SiteEditor';

export function SiteSetupScreen({ route }: StackProps<'SiteSetup'>) {
  const siteId = route.params?.siteId;
  const site = useAppSelector(state =>
    siteId ? selectSite(state, siteId) : null,
  );

  if (siteId === undefined) return <AddSiteSteps />;
  return site && <SiteEditor key={site.id} site={site} />;
}
