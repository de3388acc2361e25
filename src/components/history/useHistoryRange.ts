import { useCallback, useMemo } from 'react';

import type { DatabaseReader } from '@/database/createDatabase';
import type { DateRange } from '@/domain/entities/primitives';
import type { Site } from '@/domain/entities/site';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';

import { loadHistoryRange } from './historyRange';

/** The result keeps its identity until one of its dates changes. */
export function useHistoryRange(site: Site): DateRange | null {
  const today = useToday(site.timeZone);
  const from = useDatabaseQuery(
    useCallback(
      (reader: DatabaseReader) => loadHistoryRange(reader, site, today)?.from,
      [site, today],
    ),
  );
  return useMemo(() => (from ? { from, to: today } : null), [from, today]);
}
