import { createContext, useContext } from 'react';

import type { Formatters } from '@/translations/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null)
    throw new Error('useFormatters was called outside LocalizationProvider');
  return formatters;
}
