import { createContext, useContext } from 'react';

import type { Site } from '@/domain/entities/site';

export const ActiveSiteContext = createContext<Site | null>(null);

/** The site that the Dashboard title selects. Needs an `ActiveSiteGate` above it. */
export function useActiveSite(): Site {
  const site = useContext(ActiveSiteContext);
  if (site === null)
    throw new Error('useActiveSite was called outside ActiveSiteGate');
  return site;
}
