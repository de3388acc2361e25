import { useCallback } from 'react';

import type { DatabaseReader } from '@/database/createDatabase';
import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';

import { loadHistoryRange } from './historyRange';

export function useHistoryRange(site: Site): DateRange | null {
  const today = useToday(site.timeZone);
  return useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => loadHistoryRange(reader, site, today),
      [site, today],
    ),
  );
}
