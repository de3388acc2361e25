import { DateTime } from 'luxon';

import type { IsoDateTime } from '@/domain/entities/primitives';
import { toIsoDateTime } from '@/domain/time/isoDate';
import type { Clock } from '@/services';
import { selectActiveSite } from '@/slices/sites';
import type { AppStore } from '@/store';

import { OptionChips } from './OptionChips';
import { PanelSection } from './PanelSection';
import { usePolledValue } from './usePolledValue';

const OPTIONS = ['next midday', 'next night', 'real time'] as const;
const TARGET_HOURS = { 'next midday': 13, 'next night': 23 };

interface ClockSectionProps {
  clock: Clock;
  store: AppStore;
  onSetNow: (now: IsoDateTime | null) => void;
}

export function ClockSection({ clock, store, onSetNow }: ClockSectionProps) {
  const nowMs = usePolledValue(clock.getNowMs);
  const zone = selectActiveSite(store.getState())?.timeZone;
  const now = DateTime.fromMillis(nowMs, { zone });

  function setClock(option: (typeof OPTIONS)[number]) {
    if (option === 'real time') {
      onSetNow(null);
      return;
    }
    const timeToday = now.set({ hour: TARGET_HOURS[option] }).startOf('hour');
    const nextTime = timeToday > now ? timeToday : timeToday.plus({ days: 1 });
    onSetNow(toIsoDateTime(nextTime.toMillis()));
  }

  return (
    <PanelSection
      title="Clock"
      description={now.toFormat('yyyy-MM-dd HH:mm z')}
    >
      <OptionChips options={OPTIONS} onSelect={setClock} />
    </PanelSection>
  );
}
