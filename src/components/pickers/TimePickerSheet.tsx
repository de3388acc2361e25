import { range } from 'es-toolkit/math/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/buttons/PillButton';
import { Quantity } from '@/components/figures/Quantity';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/tokens';

import { OptionGrid } from './OptionGrid';
import { PickerOption } from './PickerOption';
import { PickerSheet } from './PickerSheet';

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');

const HOURS = range(24).map(formatTwoDigits);
const MINUTES = range(0, 60, 5).map(formatTwoDigits);

interface TimePickerSheetProps {
  title: string;
  /** `HH:mm` */
  value: string;
  /** A confirmation calls `onDismiss` first, then `onSelect` with `HH:mm`. */
  onSelect: (time: string) => void;
  onDismiss: () => void;
}

export function TimePickerSheet({
  title,
  value,
  onSelect,
  onDismiss,
}: TimePickerSheetProps) {
  const { t } = useTranslation();
  const { formatClockTime, formatHour, is24HourClock } = useFormatters();
  const [selectedHour, setSelectedHour] = useState(value.slice(0, 2));
  const [selectedMinute, setSelectedMinute] = useState(value.slice(3));
  const time = `${selectedHour}:${selectedMinute}`;

  function confirmTime() {
    onDismiss();
    onSelect(time);
  }

  return (
    <PickerSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <View style={styles.footer}>
          <Quantity
            value={formatClockTime(time)}

            style={styles.time}
          />
          <PillButton
            label={t('common.save')}
            onPress={confirmTime}
            style={styles.button}
          />
        </View>
      }
    >
      <AppText role="heading" variant="caption" style={styles.heading}>
        {t('common.picker.hour')}
      </AppText>
      <OptionGrid
        label={t('common.picker.hour')}
        columnCount={is24HourClock ? 6 : 4}
      >
        {HOURS.map(hour => (
          <PickerOption
            key={hour}
            text={formatHour(hour)}
            label={joinLabel([t('common.picker.hour'), formatHour(hour)])}
            checked={hour === selectedHour}
            onPress={() => setSelectedHour(hour)}
          />
        ))}
      </OptionGrid>
      <AppText role="heading" variant="caption" style={styles.heading}>
        {t('common.picker.minute')}
      </AppText>
      <OptionGrid label={t('common.picker.minute')} columnCount={6}>
        {MINUTES.map(minute => (
          <PickerOption
            key={minute}
            text={minute}
            label={joinLabel([t('common.picker.minute'), minute])}
            checked={minute === selectedMinute}
            onPress={() => setSelectedMinute(minute)}
          />
        ))}
      </OptionGrid>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    textAlign: 'center',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  time: { minWidth: '45%', paddingLeft: SPACING.xs },
  button: { flexGrow: 1 },
});
