import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/TabScreen';
import type { IsoDate } from '@/domain/entities/primitives';
import { useActiveSite } from '@/hooks/useActiveSite';
import { NoHistoryState } from '@/views/history/NoHistoryState';
import { PeriodStepper } from '@/views/history/stepper/PeriodStepper';
import { usePeriod } from '@/views/history/usePeriod';

import { MonthOverview } from './MonthOverview';

export function CalendarScreen() {
  const { t } = useTranslation();
  const site = useActiveSite();
  const [date, setDate] = useState<IsoDate | null>(null);
  const periodProps = usePeriod({ unit: 'month', date });

  return (
    <TabScreen title={t('navigation.calendar')}>
      {periodProps ? (
        <>
          <PeriodStepper {...periodProps} onSelectDate={setDate} />
          <MonthOverview {...periodProps} />
        </>
      ) : (
        <NoHistoryState siteId={site.id} illustration="calendar" />
      )}
    </TabScreen>
  );
}
