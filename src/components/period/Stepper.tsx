import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import type { DateRange, IsoDate } from '@/domain/entities/primitives';
import type { PeriodUnit } from '@/domain/history/period';
import { addDays } from '@/domain/time/isoDate';

interface StepperProps {
  unit: PeriodUnit;
  range: DateRange;
  bounds: DateRange;
  /** Receives the date just before or just after `range`. */
  onStep: (date: IsoDate) => void;
  children: ReactNode;
}

export function Stepper({
  unit,
  range,
  bounds,
  onStep,
  children,
}: StepperProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <LabeledIconButton
        icon="chevron-left"
        label={t(`history.previous.${unit}`)}
        disabled={range.from <= bounds.from}
        onPress={() => onStep(addDays(range.from, -1))}
      />
      <View style={styles.title}>{children}</View>
      <LabeledIconButton
        icon="chevron-right"
        label={t(`history.next.${unit}`)}
        disabled={range.to >= bounds.to}
        onPress={() => onStep(addDays(range.to, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  title: { flex: 1 },
});
