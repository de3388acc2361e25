import { createContext } from 'react';

import type { Dependencies } from '@/store';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Dependencies | null>(null);

export function useServices(): Dependencies {
  return useRequiredContext(ServicesContext, 'AppProviders');
}
