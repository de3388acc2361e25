import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { useAnnouncement } from '@/components/accessibility/useAnnouncement';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import type { IsoDate } from '@/domain/entities/primitives';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { PeriodPicker } from './PeriodPicker';
import { Stepper } from './Stepper';
import type { PeriodProps } from './usePeriod';
import { usePeriodTitle } from './usePeriodTitle';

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
  const title = usePeriodTitle(period);
  useAnnouncement(title);

  return (
    <Stepper
      unit={period.unit}
      range={period.range}
      bounds={historyRange}
      onStep={onSelectDate}
    >
      <AppPressable
        label={joinLabel([title, t('common.picker.selectDate')])}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="cardTitle" align="center" style={styles.title}>
          {title}
        </AppText>
        <Icon name="menu-down" size={20} color="onSurfaceVariant" />
      </AppPressable>
      {isPickerOpen && (
        <PeriodPicker
          period={period}
          historyRange={historyRange}
          onSelect={onSelectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
