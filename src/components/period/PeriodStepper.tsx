import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/pickers/Stepper';
import type { IsoDate } from '@/domain/entities/primitives';

import { PeriodPicker } from './PeriodPicker';
import type { PeriodProps } from './usePeriod';

interface PeriodStepperProps extends PeriodProps {
  onSelectDate: (date: IsoDate) => void;
}

export function PeriodStepper({
  period,
  historyRange,
  onSelectDate,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: IsoDate) {
    setIsPickerOpen(false);
    onSelectDate(date);
  }

  return (
    <>
      <Stepper
        period={period}
        bounds={historyRange}
        onStep={onSelectDate}
        titleAction={{
          label: t('common.picker.selectDate'),
          onPress: () => setIsPickerOpen(true),
        }}
      />
      {isPickerOpen && (
        <PeriodPicker
          period={period}
          historyRange={historyRange}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
