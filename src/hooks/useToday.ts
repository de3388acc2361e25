import { useMemo } from 'react';

import type { IsoDate } from '@/domain/entities/primitives';
import { getLocalDate } from '@/domain/time/localTime';

import { useNowMs } from './useNowMs';

export function useToday(timeZone: string): IsoDate {
  const nowMs = useNowMs();
  return useMemo(() => getLocalDate(nowMs, timeZone), [nowMs, timeZone]);
}
