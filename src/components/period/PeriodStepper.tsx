import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/pickers/Stepper';
import type { IsoDate } from '@/domain/entities/primitives';
import { SPACING } from '@/theme/tokens';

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
    <View style={styles.container}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the buttons with those of the header and widens the title.
  container: { marginHorizontal: -SPACING.sm, marginVertical: -6 },
});
