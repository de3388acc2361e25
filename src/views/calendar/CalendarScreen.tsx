import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoHistoryState } from '@/components/history/NoHistoryState';
import { PeriodStepper } from '@/components/period/PeriodStepper';
import { usePeriod } from '@/components/period/usePeriod';
import { TabScreen } from '@/components/screens/TabScreen';
import type { IsoDate } from '@/domain/entities/primitives';
import { useActiveSite } from '@/hooks/useActiveSite';
import { useSiteSubtitle } from '@/hooks/useSiteSubtitle';

import { MonthOverview } from './MonthOverview';

export function CalendarScreen() {
  const { t } = useTranslation();
  const site = useActiveSite();
  const subtitle = useSiteSubtitle();
  const [date, setDate] = useState<IsoDate | null>(null);
  const periodProps = usePeriod({ unit: 'month', date });

  return (
    <TabScreen title={t('navigation.calendar')} subtitle={subtitle}>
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
