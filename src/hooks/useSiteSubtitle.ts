import { selectSites } from '@/slices/sites';

import { useActiveSite } from './useActiveSite';
import { useAppSelector } from './useStore';

/** The name of the active site, or undefined while it is the only site. */
export function useSiteSubtitle(): string | undefined {
  const { name } = useActiveSite();
  const siteCount = useAppSelector(state => selectSites(state).length);
  return siteCount > 1 ? name : undefined;
}
