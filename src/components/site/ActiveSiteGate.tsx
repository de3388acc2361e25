import type { PropsWithChildren } from 'react';

import { ActiveSiteContext } from '@/hooks/useActiveSite';
import { useAppSelector } from '@/hooks/useStore';
import { selectActiveSite } from '@/slices/sites';

/** Provides the active site, and resets the state of its children with each site. */
export function ActiveSiteGate({ children }: PropsWithChildren) {
  const site = useAppSelector(selectActiveSite);
  if (site === null) return null;
  return (
    <ActiveSiteContext key={site.id} value={site}>
      {children}
    </ActiveSiteContext>
  );
}
