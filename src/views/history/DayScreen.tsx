import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoHistoryState } from '@/components/history/NoHistoryState';
import { PeriodStepper } from '@/components/period/PeriodStepper';
import { usePeriod } from '@/components/period/usePeriod';
import { StackScreen } from '@/components/screens/StackScreen';
import { ActiveSiteGate } from '@/components/site/ActiveSiteGate';
import type { IsoDate } from '@/domain/entities/primitives';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useSiteSubtitle } from '@/hooks/useSiteSubtitle';
import type { StackProps } from '@/views/navigation/routes';

import { PeriodDetails } from './PeriodDetails';
import { ShareButton } from './ShareButton';

function DayView({ initialDate }: { initialDate: IsoDate }) {
  const { t } = useTranslation();
  const site = useActiveSite();
  const subtitle = useSiteSubtitle();
  const [date, setDate] = useState(initialDate);
  const periodProps = usePeriod({ unit: 'day', date });

  return (
    <StackScreen
      title={t('history.dayTitle')}
      subtitle={subtitle}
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
