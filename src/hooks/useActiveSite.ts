import { createContext } from 'react';

import type { Site } from '@/domain/entities/site';

import { useRequiredContext } from './useRequiredContext';

export const ActiveSiteContext = createContext<Site | null>(null);

/** The site that the Dashboard title selects. Needs an `ActiveSiteGate` above it. */
export function useActiveSite(): Site {
  return useRequiredContext(ActiveSiteContext, 'ActiveSiteGate');
}
