import { createContext, useContext } from 'react';

import type { Dependencies } from '@/store';

export const ServicesContext = createContext<Dependencies | null>(null);

export function useServices(): Dependencies {
  const dependencies = useContext(ServicesContext);
  if (dependencies === null)
    throw new Error('useServices was called outside ServicesContext');
  return dependencies;
}
