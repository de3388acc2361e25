import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/StackScreen';
import type { IsoDate } from '@/domain/entities/primitives';
import { useActiveSite } from '@/hooks/useActiveSite';
import { ActiveSiteGate } from '@/views/navigation/ActiveSiteGate';
import type { StackProps } from '@/views/navigation/routes';

import { NoHistoryState } from './NoHistoryState';
import { PeriodDetails } from './PeriodDetails';
import { ShareButton } from './ShareButton';
import { PeriodStepper } from './stepper/PeriodStepper';
import { usePeriod } from './usePeriod';

function DayView({ initialDate }: { initialDate: IsoDate }) {
  const { t } = useTranslation();
  const site = useActiveSite();
  const [date, setDate] = useState(initialDate);
  const periodProps = usePeriod({ unit: 'day', date });

  return (
    <StackScreen
      title={t('history.dayTitle')}
      actions={periodProps && <ShareButton {...periodProps} />}
    >
      {periodProps ? (
        <>
          <PeriodStepper {...periodProps} onSelectDate={setDate} />
          <PeriodDetails {...periodProps} />
        </>
      ) : (
        <NoHistoryState siteId={site.id} />
      )}
    </StackScreen>
  );
}

/** History's day view as a pushed screen, so that back returns to the tab that opened it. */
export function DayScreen({ route }: StackProps<'Day'>) {
  return (
    <ActiveSiteGate>
      <DayView key={route.params.date} initialDate={route.params.date} />
    </ActiveSiteGate>
  );
}
